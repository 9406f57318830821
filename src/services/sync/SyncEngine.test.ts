import { updateTub } from '@/stores/actions/tubActions';
import { buildTest, buildTub, getHoursAgo } from '../../../dev/testing/fixtures';
import { advanceClock, setUpDevices, TestDevice } from '../../../dev/testing/TestDevice';

const tub = buildTub();
const buildLowPhTest = (overrides = {}) => buildTest({ tubId: tub.id, ph: 7, ...overrides });
const listSyncRequests = (api) => api.requests.filter(({ path }) => path === '/sync');

/** Lets `successCount` sync requests through and drops the later ones. */
function dropSyncAfter(api, successCount) {
  const sendRequest = api.sendRequest.bind(api);
  let remainingCount = successCount;
  return jest
    .spyOn(api, 'sendRequest')
    .mockImplementation(async (request) =>
      request.path === '/sync' && remainingCount-- <= 0 ? undefined : sendRequest(request),
    );
}

afterEach(() => jest.restoreAllMocks());

describe('sending', () => {
  test('a save resolves while the server has not answered', async () => {
    const { api, device } = await setUpDevices({ tubs: [tub] });
    api.setFault({ delayMs: 10_000 });

    await device.saveTest(buildLowPhTest());

    expect(device.getRecords(tub.id).tests).toHaveLength(1);
  });

  test('a test with its plan and steps counts as one pending change', async () => {
    const { device } = await setUpDevices({ tubs: [tub] });
    await device.setOnline(false);

    await device.saveTest(buildLowPhTest());

    expect(device.snapshot.pendingCount).toBe(1);
  });

  test('reconnecting sends the queue', async () => {
    const { device, serverRecords } = await setUpDevices({ tubs: [tub] });
    await device.setOnline(false);
    await device.saveTest(buildLowPhTest());

    await device.setOnline(true);

    expect(serverRecords.listRecords('tests')).toHaveLength(1);
    expect(device.snapshot.pendingCount).toBe(0);
  });

  test('a retry after a lost response repeats the mutation ids', async () => {
    const { api, device } = await setUpDevices({ tubs: [tub] });
    api.setFault({ drop: 'response' });
    await device.saveTest(buildLowPhTest());

    await advanceClock(2000);

    const [firstRequest, retryRequest] = listSyncRequests(api);
    expect(retryRequest.body.mutations).toEqual(firstRequest.body.mutations);
  });

  test('only one request is in flight', async () => {
    const { api, device } = await setUpDevices({ tubs: [tub] });
    api.setFault({ delayMs: 5000 });

    await device.saveTest(buildLowPhTest());
    await device.saveTest(buildLowPhTest());
    void device.account.refresh();
    await advanceClock(4999);

    expect(listSyncRequests(api)).toHaveLength(1);
  });

  test('a save made during a request is sent right after it', async () => {
    const { api, device, serverRecords } = await setUpDevices({ tubs: [tub] });
    api.setFault({ delayMs: 5000 });
    await device.saveTest(buildLowPhTest());
    await device.saveTest(buildLowPhTest());

    await advanceClock(5000);

    expect(serverRecords.listRecords('tests')).toHaveLength(2);
  });

  test('a 413 halves the batch until it fits', async () => {
    const { api, device } = await setUpDevices({ tubs: [tub] });
    await device.setOnline(false);
    for (let index = 0; index < 8; index += 1) {
      await updateTub(device.account, tub.id, { name: `Name ${index}` });
    }
    api.options.maxMutationCount = 3;

    await device.setOnline(true);

    const batchSizes = listSyncRequests(api).map(({ body }) => body.mutations.length);
    expect(batchSizes).toEqual([8, 4, 2, 2, 2, 2]);
  });
});

describe('a failed request', () => {
  test.each([408, 413, 429, 500, 503])('status %i keeps the queue', async (status) => {
    const { api, device } = await setUpDevices({ tubs: [tub] });
    api.setFault({ status });

    await device.saveTest(buildLowPhTest());
    await advanceClock();

    expect(device.account.syncStore.getState().error).toMatchObject({ status });
    expect(device.snapshot).toMatchObject({ pendingCount: 1, rejectedEntries: [] });
  });

  test('times out after 15 s and keeps the queue', async () => {
    const { api, device } = await setUpDevices({ tubs: [tub] });
    api.setFault({ delayMs: 60_000 });
    await device.saveTest(buildLowPhTest());

    await advanceClock(14_999);
    expect(device.account.syncStore.getState().phase).toBe('syncing');
    await advanceClock(1);

    expect(device.account.syncStore.getState().error).toMatchObject({ code: 'timeout' });
    expect(device.snapshot.pendingCount).toBe(1);
  });

  test("a captive portal's 200 counts as unreachable", async () => {
    const { api, device } = await setUpDevices({ tubs: [tub] });
    jest.spyOn(api, 'sendRequest').mockResolvedValue({ status: 200, body: '<html></html>' });

    await device.sync();

    expect(device.account.syncStore.getState().error).toMatchObject({ code: 'unreachable' });
  });

  test.each([
    [0, [1000, 2000, 4000]],
    [0.5, [1500, 3000, 6000]],
  ])('with jitter %d the retries wait %j ms', async (randomValue, expectedDelaysMs) => {
    const { api, device } = await setUpDevices({ tubs: [tub] });
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    api.setFault({ status: 500 });
    await device.sync();

    const delaysMs = [];
    while (delaysMs.length < expectedDelaysMs.length) {
      const startMs = Date.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysMs.push(Date.now() - startMs);
    }

    expect(delaysMs).toEqual(expectedDelaysMs);
  });

  test('is retried at least every 5 minutes during a long outage', async () => {
    const { api, device } = await setUpDevices({ tubs: [tub] });
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    api.setFault({ status: 500 });
    await device.sync();
    await advanceClock(3_600_000);
    api.requests.length = 0;

    await advanceClock(300_000);

    expect(listSyncRequests(api)).not.toEqual([]);
  });

  test('restarts the backoff when a sync was requested while it was in flight', async () => {
    const { api, device } = await setUpDevices({ tubs: [tub] });
    api.setFault({ status: 500 });
    await device.sync();
    await advanceClock(3_600_000);
    api.setFault({ status: 500, delayMs: 1000 });
    void device.account.refresh();
    await advanceClock();

    void device.account.refresh();
    api.clearFault();
    await advanceClock(1000 + 2000);

    expect(device.account.syncStore.getState().error).toBeUndefined();
  });

  test('is retried without any action of the user', async () => {
    const { api, device, serverRecords } = await setUpDevices({ tubs: [tub] });
    api.setFault({ status: 503 });
    await device.saveTest(buildLowPhTest());
    await advanceClock();
    api.clearFault();

    await advanceClock(2000);

    expect(serverRecords.listRecords('tests')).toHaveLength(1);
    expect(device.account.syncStore.getState().error).toBeUndefined();
  });
});

describe('pulling', () => {
  test('the first pull is incomplete until its last page', async () => {
    const { api } = await setUpDevices({ tubs: [tub] });
    api.options.pageSize = 1;
    dropSyncAfter(api, 1);
    const newDevice = new TestDevice(api);

    await newDevice.signIn();

    expect(newDevice.snapshot.settings).toBeDefined();
    expect(newDevice.snapshot.hasCompletedFirstPull).toBe(false);
  });

  test('a queued edit stays on top of a pulled version', async () => {
    const { api, device, otherDevice } = await setUpDevices({ tubs: [tub] });
    await updateTub(otherDevice.account, tub.id, { name: 'Remote', seats: 6 });
    await advanceClock(1000);
    api.setFault({ delayMs: 1000 });
    void device.account.refresh();
    await updateTub(device.account, tub.id, { name: 'Local' });

    await advanceClock(1000);

    expect(device.snapshot).toMatchObject({ tubs: [{ name: 'Local', seats: 6 }], pendingCount: 1 });
  });

  test('an acknowledged edit stays visible until the last page', async () => {
    const { api, device, otherDevice } = await setUpDevices({ tubs: [tub] });
    await otherDevice.saveTest(buildLowPhTest());
    await advanceClock();
    api.options.pageSize = 1;
    dropSyncAfter(api, 1);

    await updateTub(device.account, tub.id, { name: 'Local' });
    await advanceClock();

    expect(device.snapshot).toMatchObject({ tubs: [{ name: 'Local' }], pendingCount: 0 });
  });

  test('a test that arrives before its tub is kept', async () => {
    const test = buildLowPhTest();
    const { api } = await setUpDevices({ tests: [test], tubs: [tub] });
    api.options.pageSize = 1;
    const newDevice = new TestDevice(api);

    await newDevice.signIn();

    expect(newDevice.getRecords(tub.id).tests).toEqual([test]);
  });

  test('a save during a pull does not supersede a plan whose test has yet to arrive', async () => {
    const olderTest = buildLowPhTest({ testedAt: getHoursAgo(5) });
    const { api, device, otherDevice } = await setUpDevices({ tubs: [tub], tests: [olderTest] });
    const test = buildLowPhTest();
    await otherDevice.saveTest(test);
    await otherDevice.saveTest({ ...test, notes: 'Edited, so it follows its plan' });
    await advanceClock();
    api.options.pageSize = 1;
    dropSyncAfter(api, 1);
    await device.sync();

    await updateTub(device.account, tub.id, { name: 'Deck tub' });

    expect(device.getRecords(tub.id).plans).toMatchObject([{ testId: test.id, status: 'open' }]);
  });
});
