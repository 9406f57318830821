import { createTub, setActiveTub } from '@/stores/actions/tubActions';
import { buildTest, buildTub, getHoursAgo } from '../../../dev/testing/fixtures';
import { advanceClock, setUpDevices, TestDevice } from '../../../dev/testing/TestDevice';

const tub = buildTub();
const buildLowPhTest = (overrides = {}) => buildTest({ tubId: tub.id, ph: 7, ...overrides });
const buildTestDaysAgo = (days) => buildLowPhTest({ testedAt: getHoursAgo(24 * days) });

describe('a crash or a failed write', () => {
  test('a confirmed save survives a restart without a connection', async () => {
    const { device } = await setUpDevices({ tubs: [tub] });
    await device.setOnline(false);
    await device.saveTest(buildLowPhTest());
    const savedRecords = device.getRecords(tub.id);

    await device.restart();

    expect(device.getRecords(tub.id)).toEqual(savedRecords);
  });

  test('a failed save rejects and changes nothing', async () => {
    const { device } = await setUpDevices({ tubs: [tub] });
    const snapshot = device.snapshot;
    device.services.storage.shouldFailWrite = () => true;

    await expect(device.saveTest(buildLowPhTest())).rejects.toThrow('fail writes');

    expect(device.snapshot).toEqual(snapshot);
  });

  test('a new test and the plan that it supersedes are one write', async () => {
    const { device } = await setUpDevices({ tubs: [tub] });
    await device.setOnline(false);
    await device.saveTest(buildTestDaysAgo(1));
    await advanceClock(1000);
    const setMany = jest.spyOn(device.services.storage, 'setMany');

    await device.saveTest(buildLowPhTest());

    const statuses = device.getRecords(tub.id).plans.map(({ status }) => status);
    expect(statuses).toEqual(['open', 'superseded']);
    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test('a tub counts as saved when only the choice of active tub cannot be stored', async () => {
    const { device } = await setUpDevices();
    device.services.storage.shouldFailWrite = (key) => key.endsWith('/device');

    await createTub(device.account, tub);

    expect(device.snapshot.tubs).toHaveLength(1);
  });

  test.each(['/records/', '/pull', '/queue/'])(
    'a crash at the write of %s during a sync loses and duplicates nothing',
    async (keyPart) => {
      const { device, otherDevice } = await setUpDevices({ tubs: [tub] });
      const [localTest, remoteTest] = [buildTestDaysAgo(1), buildTestDaysAgo(2)];
      await otherDevice.saveTest(remoteTest);
      await device.setOnline(false);
      await device.saveTest(localTest);
      device.services.storage.shouldFailWrite = (key) => key.includes(keyPart);
      await device.setOnline(true);
      device.services.storage.shouldFailWrite = () => false;

      await device.restart();

      expect(device.getRecords(tub.id).tests).toMatchObject([
        { id: localTest.id },
        { id: remoteTest.id },
      ]);
      expect(device.snapshot.pendingCount).toBe(0);
    },
  );

  test('a failed write during a sync is reported in the sync status', async () => {
    const { device } = await setUpDevices({ tubs: [tub] });
    device.services.storage.shouldFailWrite = () => true;

    await device.sync();

    expect(device.account.syncStore.getState().error.message).toContain('fail writes');
  });
});

describe('years of tests', () => {
  const tests = Array.from({ length: 36 }, (_, index) => buildTestDaysAgo(30 * index));
  const oldestTest = tests.at(-1);

  async function setUpHistory(seededTests = tests) {
    const context = await setUpDevices({ tubs: [tub], tests: seededTests });
    await context.device.restart();
    return context;
  }

  async function listAllTestsAfterRestart(device) {
    await device.restart();
    await device.account.loadRecordsSince(tub.id);
    return device.getRecords(tub.id).tests;
  }

  test('a start shows only the recent months', async () => {
    const { device } = await setUpHistory();

    expect(device.getRecords(tub.id)).toMatchObject({
      tests: tests.slice(0, 5),
      hasOlderRecords: true,
    });
  });

  test('a first pull of several pages shows only the recent months', async () => {
    const { api } = await setUpHistory([...tests].reverse());
    api.options.pageSize = 10;
    const newDevice = new TestDevice(api);

    await newDevice.signIn();

    expect(newDevice.getRecords(tub.id).tests).toEqual(tests.slice(0, 5));
  });

  test('the latest test is shown however old it is', async () => {
    const { device } = await setUpHistory([oldestTest]);

    expect(device.getRecords(tub.id).tests).toEqual([oldestTest]);
  });

  test('older months load on demand', async () => {
    const { device } = await setUpHistory();

    await device.account.loadOlderRecords(tub.id);

    expect(device.getRecords(tub.id).tests).toEqual(tests.slice(0, 8));
  });

  test('saving and syncing a test touches no older month', async () => {
    const { device } = await setUpHistory();
    const getMany = jest.spyOn(device.services.storage, 'getMany');
    const setMany = jest.spyOn(device.services.storage, 'setMany');

    await device.saveTest(buildLowPhTest());
    await advanceClock();

    const writtenKeys = setMany.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
    const writtenMonths = writtenKeys.flatMap((key) => key.match(/\d{4}-\d{2}$/) ?? []);
    expect(new Set(writtenMonths)).toEqual(new Set(['2027-01']));
    expect(getMany).not.toHaveBeenCalled();
  });

  test('an old test deleted before a restart does not return', async () => {
    const { device } = await setUpHistory();
    await device.setOnline(false);
    await device.account.loadRecordsSince(tub.id);
    await device.deleteTest(oldestTest);
    await device.restart();

    await device.setOnline(true);

    expect(await listAllTestsAfterRestart(device)).toEqual(tests.slice(0, -1));
  });

  test('an old test moved to this month before a restart is stored once', async () => {
    const { device } = await setUpHistory();
    await device.setOnline(false);
    await device.account.loadRecordsSince(tub.id);
    await device.saveTest({ ...oldestTest, testedAt: getHoursAgo(1) });
    await device.restart();

    await device.setOnline(true);

    expect(await listAllTestsAfterRestart(device)).toHaveLength(tests.length);
  });
});

test('the stored keys keep the format of the first release', async () => {
  const { device } = await setUpDevices({ tubs: [tub], tests: [buildLowPhTest()] });
  await device.setOnline(false);
  await device.deleteTest(device.getRecords(tub.id).tests[0]);
  await setActiveTub(device.account, tub.id);

  const userPrefix = `evenwater/v1/users/${device.account.user.id}`;
  expect(new Set(device.listStoredKeys())).toEqual(
    new Set([
      'evenwater/v1/user',
      'evenwater/v1/content',
      `${userPrefix}/device`,
      `${userPrefix}/pull`,
      `${userPrefix}/queue/1`,
      `${userPrefix}/records/account/settings/all`,
      `${userPrefix}/records/account/tubs/all`,
      `${userPrefix}/records/${tub.id}/tests/2027-01`,
    ]),
  );
});
