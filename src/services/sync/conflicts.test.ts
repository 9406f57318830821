import { getCompletionId } from '@/domain/weekly/completions';
import { tickStep } from '@/stores/actions/planActions';
import { updateSettings } from '@/stores/actions/settingsActions';
import { deleteTub, updateTub } from '@/stores/actions/tubActions';
import { buildTest, buildTub, getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { advanceClock, setUpDevices } from '../../../dev/testing/TestDevice';
import { createUpsert } from './edits';

const DAY_MS = 86_400_000;
const tub = buildTub();
const storedTest = buildTest({ tubId: tub.id, ph: 7.4, testedAt: getHoursAgo(5) });

async function setUpOfflineDevices() {
  const context = await setUpDevices({ tubs: [tub], tests: [storedTest] });
  await context.device.setOnline(false);
  await context.otherDevice.setOnline(false);
  return context;
}

async function reconnectInOrder(first, second) {
  await first.setOnline(true);
  await second.setOnline(true);
  await first.sync();
}

describe('two devices edit one record', () => {
  test('the later edit wins although it arrives first', async () => {
    const { device, otherDevice } = await setUpOfflineDevices();
    await device.saveTest({ ...storedTest, notes: 'earlier' });
    await advanceClock(1000);
    await otherDevice.saveTest({ ...storedTest, notes: 'later' });

    await reconnectInOrder(otherDevice, device);

    expect(device.getRecords(tub.id).tests[0].notes).toBe('later');
    expect(otherDevice.getRecords(tub.id).tests[0].notes).toBe('later');
  });

  test('a tie goes to the later arrival', async () => {
    const { device, otherDevice } = await setUpOfflineDevices();
    await advanceClock(1000);
    await updateSettings(device.account, { reminderDay: 1 });
    await updateSettings(otherDevice.account, { reminderDay: 2 });

    await reconnectInOrder(device, otherDevice);

    expect(device.snapshot.settings.reminderDay).toBe(2);
  });

  test('a rename and a drain of one tub both survive', async () => {
    const { device, otherDevice } = await setUpOfflineDevices();
    await updateTub(device.account, tub.id, { fillDate: '2027-01-13' });
    await advanceClock(1000);
    await updateTub(otherDevice.account, tub.id, { name: 'Deck tub' });

    await reconnectInOrder(device, otherDevice);

    expect(device.snapshot.tubs).toMatchObject([{ name: 'Deck tub', fillDate: '2027-01-13' }]);
  });

  test('a later fill date also replaces the time of an earlier refill', async () => {
    const { device, otherDevice } = await setUpOfflineDevices();
    await updateTub(device.account, tub.id, { fillDate: '2027-01-13' });
    await advanceClock(1000);
    await updateTub(otherDevice.account, tub.id, { fillDate: '2027-01-10' });

    await reconnectInOrder(device, otherDevice);

    const [{ fillDate, refilledAt }] = device.snapshot.tubs;
    expect({ fillDate, refilledAt }).toEqual({ fillDate: '2027-01-10', refilledAt: undefined });
  });
});

describe('plans and ticks', () => {
  test('ticks of different steps both survive', async () => {
    const { device, otherDevice } = await setUpDevices({ tubs: [tub] });
    await device.saveTest(buildTest({ tubId: tub.id, ph: 7, totalAlkalinity: 60 }));
    await device.sync();
    await otherDevice.sync();
    await device.setOnline(false);
    const [firstStep, secondStep] = device.getRecords(tub.id).steps;
    await advanceClock(1000);
    await tickStep(device.account, firstStep);
    await tickStep(otherDevice.account, secondStep);

    await reconnectInOrder(device, otherDevice);

    const doneIds = device.getRecords(tub.id).steps.flatMap(({ id, done }) => (done ? id : []));
    expect(doneIds.sort()).toEqual([firstStep.id, secondStep.id].sort());
  });

  test('tick, untick and tick within one millisecond leave one ticked completion', async () => {
    const { device, serverRecords } = await setUpOfflineDevices();
    const key = { tubId: tub.id, taskId: 'wipe-waterline', weekStart: '2027-01-11' };
    for (const completedAt of [NOW.toISOString(), undefined, NOW.toISOString()]) {
      await device.account.commit(() => [
        createUpsert('completions', { ...key, id: getCompletionId(key), completedAt }),
      ]);
    }

    await device.setOnline(true);

    expect(serverRecords.listRecords('completions')).toMatchObject([
      { completedAt: NOW.toISOString() },
    ]);
  });

  test('of two plans opened offline, only that of the newer test stays open', async () => {
    const { device, otherDevice, serverRecords } = await setUpOfflineDevices();
    const newerTest = buildTest({ tubId: tub.id, ph: 7 });
    await device.saveTest(buildTest({ tubId: tub.id, ph: 7, testedAt: getHoursAgo(1) }));
    await otherDevice.saveTest(newerTest);
    await advanceClock(1000);

    await reconnectInOrder(device, otherDevice);

    const openPlans = serverRecords.listRecords('plans').filter(({ status }) => status === 'open');
    expect(openPlans).toMatchObject([{ testId: newerTest.id }]);
  });
});

describe('a wrong clock', () => {
  test('the later edit wins on a device that is a day slow', async () => {
    const { device, otherDevice, serverRecords } = await setUpDevices({ tubs: [tub] });
    device.clockSkewMs = -DAY_MS;
    await device.sync();
    await device.setOnline(false);
    await updateTub(otherDevice.account, tub.id, { name: 'Earlier' });
    await advanceClock(1000);
    await updateTub(device.account, tub.id, { name: 'Later' });

    await device.setOnline(true);

    expect(serverRecords.listRecords('tubs')[0].name).toBe('Later');
  });

  test('an edit made after the clock jumps back still replaces the previous one', async () => {
    const { device, serverRecords } = await setUpOfflineDevices();
    await updateTub(device.account, tub.id, { name: 'First' });
    device.clockSkewMs = -DAY_MS;
    await updateTub(device.account, tub.id, { name: 'Second' });

    await device.setOnline(true);

    expect(serverRecords.listRecords('tubs')[0].name).toBe('Second');
  });

  test('an edit stamped in the future does not block the next one', async () => {
    const { device, otherDevice } = await setUpDevices({ tubs: [tub] });
    device.clockSkewMs = DAY_MS;
    await updateTub(device.account, tub.id, { name: 'From the future' });
    await advanceClock(1000);
    await updateTub(otherDevice.account, tub.id, { name: 'Later' });

    await reconnectInOrder(device, otherDevice);

    expect(device.snapshot.tubs[0].name).toBe('Later');
  });
});

describe('deletion', () => {
  test('a test saved under a deleted tub disappears without a rejection', async () => {
    const { device, otherDevice, serverRecords } = await setUpOfflineDevices();
    await deleteTub(otherDevice.account, tub.id);
    await device.saveTest(buildTest({ tubId: tub.id, ph: 7 }));

    await reconnectInOrder(otherDevice, device);

    expect(device.snapshot).toMatchObject({ tubs: [], pendingCount: 0, rejectedEntries: [] });
    expect(serverRecords.listRecords('tests')).toEqual([]);
  });

  test("a deleted tub's records leave the storage of the other device", async () => {
    const { device, otherDevice } = await setUpOfflineDevices();
    await deleteTub(device.account, tub.id);

    await reconnectInOrder(device, otherDevice);

    expect(otherDevice.listStoredKeys().filter((key) => key.includes(tub.id))).toEqual([]);
  });

  test('deleting a test offline hides its plan and steps at once', async () => {
    const { device } = await setUpOfflineDevices();
    const test = buildTest({ tubId: tub.id, ph: 7 });
    await device.saveTest(test);

    await device.deleteTest(test);

    expect(device.getRecords(tub.id)).toMatchObject({ tests: [storedTest], plans: [], steps: [] });
  });
});
