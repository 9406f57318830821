import { buildTest, buildTub } from '../../dev/testing/fixtures';
import { advanceClock, setUpDevices, TestDevice } from '../../dev/testing/TestDevice';
import { setActiveTub } from './actions/tubActions';

const OTHER_CREDENTIALS = { email: 'neighbour@example.com', password: 'another password' };
const tub = buildTub();
const waterTest = buildTest({ tubId: tub.id, ph: 7 });

describe('a 401', () => {
  async function setUpExpiredSession() {
    const context = await setUpDevices({ tubs: [tub] });
    context.serverAccount.tokens.clear();
    await context.device.saveTest(waterTest);
    await advanceClock();
    return context;
  }

  test('ends the session and clears the token', async () => {
    const { device, serverAccount } = await setUpExpiredSession();

    expect(device.session).toMatchObject({ account: undefined, expiredUser: serverAccount.user });
    expect(await device.services.tokenStorage.getToken()).toBeUndefined();
  });

  test('stops the retries', async () => {
    const { api } = await setUpExpiredSession();

    await advanceClock(600_000);

    expect(api.requests).toHaveLength(1);
  });

  test('keeps the queue, across a restart, for the same user', async () => {
    const { device, serverRecords } = await setUpExpiredSession();
    await device.restart();

    await device.signIn();

    expect(serverRecords.listRecords('tests')).toMatchObject([{ id: waterTest.id }]);
  });

  test('neither shows nor sends the records to another user', async () => {
    const { api, device } = await setUpExpiredSession();
    const { email, password } = OTHER_CREDENTIALS;
    const otherAccount = api.database.createAccount(email, password);

    await device.signIn(OTHER_CREDENTIALS);

    expect(device.snapshot).toMatchObject({ tubs: [], pendingCount: 0, rejectedEntries: [] });
    expect(otherAccount.records.listRecords('tests')).toEqual([]);
  });

  test('that arrives late does not end the next session', async () => {
    const { api, device } = await setUpDevices({ tubs: [tub] });
    api.setFault({ status: 401, delayMs: 5000 });
    void device.account.refresh();
    await advanceClock();
    api.clearFault();
    await device.session.signOut();
    await device.signIn();

    await advanceClock(5000);

    expect(device.session.account).toBeDefined();
  });
});

test("another user's token ends the session and keeps the queue", async () => {
  const { api, device, serverRecords } = await setUpDevices({ tubs: [tub] });
  await device.setOnline(false);
  await device.saveTest(waterTest);
  const otherAccount = api.database.createAccount(OTHER_CREDENTIALS.email, 'unused password');
  await device.services.tokenStorage.setToken(api.database.createSession(otherAccount).token);
  await device.restart();

  await device.setOnline(true);
  expect(device.session.account).toBeUndefined();
  await device.signIn();

  expect(serverRecords.listRecords('tests')).toHaveLength(1);
});

test('a token that outlived an uninstall does not sign in', async () => {
  const { device } = await setUpDevices();
  device.services.storage.values.clear();

  await device.restart();

  expect(device.session.status).toBe('ready');
  expect(device.session.account).toBeUndefined();
});

test('a sign-in times out after 15 s', async () => {
  const { api } = await setUpDevices();
  api.setFault({ delayMs: 60_000 });
  const onFailure = jest.fn();
  new TestDevice(api).signIn().catch(onFailure);

  await advanceClock(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await advanceClock(1);

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

describe.each(['signOut', 'deleteAccount'])('%s', (operation) => {
  test('leaves no record, token or reminder on the device', async () => {
    const { device } = await setUpDevices({ tubs: [tub], tests: [waterTest] });
    await setActiveTub(device.account, tub.id);
    await device.services.notifications.schedule({ id: 'weekly' });

    await device.session[operation]();

    expect(device.listStoredKeys()).toEqual([]);
    expect(await device.services.tokenStorage.getToken()).toBeUndefined();
    expect(await device.services.notifications.getScheduledIds()).toEqual([]);
  });

  test('discards a response that arrives afterwards', async () => {
    const { api, device } = await setUpDevices({ tubs: [tub] });
    api.setFault({ path: '/sync', delayMs: 5000 });
    await device.saveTest(waterTest);
    await advanceClock();

    await device.session[operation]();
    await advanceClock(5000);

    expect(device.listStoredKeys()).toEqual([]);
  });

  test('leaves nothing of a save that is in progress', async () => {
    const { device } = await setUpDevices({ tubs: [tub] });
    const { storage } = device.services;
    const setMany = storage.setMany.bind(storage);
    jest.spyOn(storage, 'setMany').mockImplementation(async (entries) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await setMany(entries);
    });

    void device.saveTest(waterTest);
    void setActiveTub(device.account, tub.id);
    void device.session[operation]();
    await advanceClock(10_000);

    expect(device.listStoredKeys()).toEqual([]);
  });
});

test('signing out ends the session on the server', async () => {
  const { device, serverAccount } = await setUpDevices();
  const token = await device.services.tokenStorage.getToken();

  await device.session.signOut();
  await advanceClock();

  expect(serverAccount.tokens).not.toContain(token);
});

test('signing out works offline', async () => {
  const { device } = await setUpDevices();
  await device.setOnline(false);

  await device.session.signOut();

  expect(device.session.account).toBeUndefined();
});

describe('a deletion without a response', () => {
  async function setUpUnansweredDeletion(drop: 'request' | 'response') {
    const context = await setUpDevices({ tubs: [tub] });
    context.api.setFault({ path: '/account', drop });
    await expect(context.device.session.deleteAccount()).rejects.toMatchObject({
      code: 'unreachable',
    });
    return context;
  }

  test('is completed on the device by the next 401, also after a restart', async () => {
    const { device } = await setUpUnansweredDeletion('response');

    await device.restart();

    expect(device.listStoredKeys()).toEqual([]);
  });

  test('does not let a later 401 remove the queue once a sync has succeeded', async () => {
    const { device, serverAccount } = await setUpUnansweredDeletion('request');
    await device.sync();
    serverAccount.tokens.clear();

    await device.saveTest(waterTest);
    await advanceClock();

    expect(device.listStoredKeys()).toContainEqual(expect.stringContaining('/queue/'));
  });
});

test('a deletion that the server does not confirm removes nothing', async () => {
  const { api, device } = await setUpDevices({ tubs: [tub] });
  const storedKeys = device.listStoredKeys();
  api.setFault({ status: 500 });

  await expect(device.session.deleteAccount()).rejects.toMatchObject({ status: 500 });

  expect(device.listStoredKeys()).toEqual(storedKeys);
  expect(device.session.account).toBeDefined();
});
