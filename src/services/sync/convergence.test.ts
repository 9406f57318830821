import fc from 'fast-check';
import { tickStep } from '@/stores/actions/planActions';
import { createTub, deleteTub, updateTub } from '@/stores/actions/tubActions';
import { createSeededApi } from '../../../dev/testing/createSeededApi';
import { buildTest, buildTub, getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { advanceClock, TestDevice } from '../../../dev/testing/TestDevice';

const SEED = 20270113;
const RUN_COUNT = 60;
const DEVICE_COUNT = 3;
const HOUR_MS = 3_600_000;

const pickItem = (items, value) => items[value % items.length];
const sortById = (records) => [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
/** A third of the dates fall outside the months that a start loads. */
const pickTestedAt = (value) => getHoursAgo(value % 3 === 0 ? 24 * value : value % 48);

/** Each receives a signed-in device, one of its tubs, a random integer, and the expectations. */
const TUB_ACTIONS = {
  renameTub: ({ device, tub, value }) =>
    updateTub(device.account, tub.id, { name: `Tub ${value}` }),
  changeSeats: ({ device, tub, value }) =>
    updateTub(device.account, tub.id, { seats: 1 + (value % 12) }),
  async deleteTub({ device, tub, expected }) {
    await deleteTub(device.account, tub.id);
    expected.deletedIds.add(tub.id);
  },
  async saveTest({ device, tub, value, expected }) {
    const id = device.account.createId();
    const test = buildTest({ id, tubId: tub.id, ph: 7, testedAt: pickTestedAt(value) });
    await device.saveTest(test);
    expected.savedTests.push(test);
  },
  async moveTest({ device, tub, value }) {
    const test = pickItem(device.getRecords(tub.id).tests, value);
    if (test) await device.saveTest({ ...test, testedAt: pickTestedAt(value) });
  },
  async deleteTest({ device, tub, value, expected }) {
    const test = pickItem(device.getRecords(tub.id).tests, value);
    if (!test) return;
    await device.deleteTest(test);
    expected.deletedIds.add(test.id);
  },
  async tickStep({ device, tub, value }) {
    const step = pickItem(device.getRecords(tub.id).steps, value);
    if (step) await tickStep(device.account, step);
  },
  loadHistory: ({ device, tub }) => device.account.loadRecordsSince(tub.id),
};

const DEVICE_ACTIONS = {
  createTub: ({ device }) => createTub(device.account, buildTub({ fillDate: '2020-01-01' })),
  startSync: ({ device }) => void device.account.refresh(),
  toggleConnection: ({ device }) => device.setOnline(!device.services.connectivity.isOnline),
  skewClock: ({ device, value }) => (device.clockSkewMs = (value - 500) * HOUR_MS),
  restart: ({ device }) => device.restart(),
  async crashDuringSync({ device, value }) {
    let remainingKeyCount = value % 6;
    device.services.storage.shouldFailWrite = () => remainingKeyCount-- <= 0;
    void device.account.refresh();
    await advanceClock();
    await device.session.account?.close();
    device.services.storage.shouldFailWrite = () => false;
    await device.restart();
  },
  loseResponses: ({ api }) => api.setFault({ path: '/sync', drop: 'response' }),
  delayResponses: ({ api, value }) => api.setFault({ path: '/sync', delayMs: 20 * value }),
  failRequests: ({ api }) => api.setFault({ path: '/sync', status: 503 }),
  restoreServer: ({ api }) => api.clearFault(),
  expireSessions: ({ serverAccount }) => serverAccount.tokens.clear(),
  wait: ({ value }) => advanceClock(20 * value),
};

const actionArbitrary = fc.record({
  name: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(DEVICE_ACTIONS)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(TUB_ACTIONS)) },
    { weight: 2, arbitrary: fc.constantFrom('saveTest', 'moveTest', 'deleteTest') },
    { weight: 2, arbitrary: fc.constantFrom('saveTest', 'restoreServer') },
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  value: fc.nat(1000),
});

async function ensureSignedIn(device) {
  if (device.session.account) return;
  await device.setOnline(true);
  await device.signIn();
}

async function runAction({ name, value }, context) {
  const { device } = context;
  await ensureSignedIn(device);
  if (name in DEVICE_ACTIONS) {
    await DEVICE_ACTIONS[name]({ ...context, value });
  } else if (device.snapshot.tubs.length > 0) {
    await TUB_ACTIONS[name]({ ...context, value, tub: pickItem(device.snapshot.tubs, value) });
  }
  // Otherwise the next action races with the sync that this one started.
  if (value % 4 > 0 || name === 'expireSessions') await advanceClock();
}

/** Each round lets a device supersede the plans that it has just pulled. */
async function settleDevices(api, devices) {
  api.clearFault();
  await advanceClock(HOUR_MS);
  for (let round = 0; round < 3; round += 1) {
    for (const device of devices) {
      await device.setOnline(true);
      await device.restart();
      await ensureSignedIn(device);
      for (const { id } of device.snapshot.tubs) await device.account.loadRecordsSince(id);
      await device.sync();
    }
  }
}

function expectDeviceToMatchServer(device, serverRecords) {
  const { tubs, pendingCount, rejectedEntries } = device.snapshot;
  expect({ pendingCount, rejectedEntries }).toEqual({ pendingCount: 0, rejectedEntries: [] });
  expect(sortById(tubs)).toEqual(sortById(serverRecords.listRecords('tubs')));
  for (const entity of ['tests', 'plans', 'steps']) {
    const records = tubs.flatMap(({ id }) => device.getRecords(id)[entity]);
    expect(sortById(records)).toEqual(sortById(serverRecords.listRecords(entity)));
  }
}

async function runScenario(actions, pageSize) {
  const tubs = [0, 1].map((index) =>
    buildTub({ fillDate: '2020-01-01', createdAt: getHoursAgo(index + 1) }),
  );
  jest.useFakeTimers({ now: NOW });
  const { api, serverAccount } = createSeededApi({ tubs });
  const serverRecords = serverAccount.records;
  const devices = Array.from({ length: DEVICE_COUNT }, () => new TestDevice(api));
  api.options.pageSize = pageSize;
  let idCount = 0;
  for (const { services } of devices) {
    services.createId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
  }
  const expected = { savedTests: [], deletedIds: new Set() };

  for (const action of actions) {
    await runAction(action, { api, serverAccount, expected, device: devices[action.deviceIndex] });
  }
  await settleDevices(api, devices);

  const survivingTestIds = expected.savedTests
    .filter(({ id, tubId }) => !expected.deletedIds.has(id) && !expected.deletedIds.has(tubId))
    .map(({ id }) => id);
  expect(sortById(serverRecords.listRecords('tests')).map(({ id }) => id)).toEqual(
    survivingTestIds,
  );
  expect(serverRecords.listRecords('tubs').filter(({ id }) => expected.deletedIds.has(id))).toEqual(
    [],
  );
  const openPlans = serverRecords.listRecords('plans').filter(({ status }) => status === 'open');
  expect(new Set(openPlans.map(({ tubId }) => tubId)).size).toBe(openPlans.length);
  devices.forEach((settledDevice) => expectDeviceToMatchServer(settledDevice, serverRecords));
}

test('three devices converge, no saved test is lost and nothing deleted returns', async () => {
  // Fixes the jitter of retries, so that the seed alone determines a run.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { maxLength: 80, size: 'max' }),
      fc.constantFrom(3, 500),
      runScenario,
    ),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});
