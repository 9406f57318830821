import { createTub, deleteTub, updateTub } from '@/stores/actions/tubActions';
import { buildTest, buildTub, getHoursAgo } from '../../../dev/testing/fixtures';
import { advanceClock, setUpDevices } from '../../../dev/testing/TestDevice';

const tub = buildTub();
const invalidTest = buildTest({ tubId: tub.id, ph: 7, notes: 'NUL \0' });
const correctedTest = { ...invalidTest, notes: 'Corrected' };

async function setUpRejectedTest() {
  const context = await setUpDevices({ tubs: [tub] });
  await context.device.saveTest(invalidTest);
  await advanceClock();
  return context;
}

test.each([
  ['a NUL', { notes: 'NUL \0' }],
  ['a lone surrogate', { notes: 'Surrogate \ud83d' }],
  ['year 0000', { testedAt: '0000-01-01T00:00:00.000Z' }],
])('a test with %s fails alone', async (_description, invalidFields) => {
  const { device, serverRecords } = await setUpDevices({ tubs: [tub] });
  const validTest = buildTest({ tubId: tub.id, ph: 7.4 });
  await device.setOnline(false);
  await device.saveTest(buildTest({ tubId: tub.id, ph: 7, ...invalidFields }));
  await device.saveTest(validTest);

  await device.setOnline(true);

  expect(serverRecords.listRecords('tests')).toMatchObject([{ id: validTest.id }]);
  expect(device.snapshot.pendingCount).toBe(0);
});

test('a rejected test is reported once, without its plan and steps', async () => {
  const { device } = await setUpRejectedTest();

  await device.sync();

  expect(device.onRejected.mock.calls).toEqual([[1]]);
  expect(device.snapshot.rejectedEntries).toMatchObject([
    { mutation: { record: { id: invalidTest.id } }, rejection: { field: 'record.notes' } },
  ]);
});

test('a rejected test is still visible after a restart', async () => {
  const { device } = await setUpRejectedTest();

  await device.restart();

  expect(device.getRecords(tub.id).tests).toMatchObject([{ id: invalidTest.id }]);
  expect(device.snapshot.rejectedEntries).toHaveLength(1);
});

test('correcting a test also syncs its plan and steps', async () => {
  const { device, serverRecords } = await setUpRejectedTest();
  const stepCount = device.getRecords(tub.id).steps.length;

  await device.saveTest(correctedTest);
  await advanceClock();

  expect(serverRecords.listRecords('tests')).toMatchObject([{ notes: 'Corrected' }]);
  expect(serverRecords.listRecords('steps')).toHaveLength(stepCount);
  expect(device.listStoredKeys().filter((key) => key.includes('/queue/'))).toEqual([]);
});

test('a correction made offline clears the rejection at once', async () => {
  const { device } = await setUpRejectedTest();
  await device.setOnline(false);

  await device.saveTest(correctedTest);

  expect(device.snapshot).toMatchObject({ rejectedEntries: [], pendingCount: 1 });
});

test('a correction queued before the rejection arrives replaces the invalid version', async () => {
  const { device, serverRecords } = await setUpDevices({ tubs: [tub] });
  await device.setOnline(false);
  await device.saveTest(invalidTest);
  await device.saveTest(correctedTest);

  await device.setOnline(true);

  expect(device.getRecords(tub.id).tests).toMatchObject([{ notes: 'Corrected' }]);
  expect(serverRecords.listRecords('plans')).toHaveLength(1);
  expect(device.onRejected).not.toHaveBeenCalled();
});

test('correcting a new tub also syncs the tests logged for it', async () => {
  const { device, serverRecords } = await setUpDevices();
  await createTub(device.account, buildTub({ name: 'NUL \0' }));
  const tubId = device.snapshot.tubs[0].id;
  await device.saveTest(buildTest({ tubId, ph: 7 }));
  await advanceClock();

  await updateTub(device.account, tubId, { name: 'Corrected' });
  await advanceClock();

  expect(serverRecords.listRecords('tests')).toHaveLength(1);
  expect(device.snapshot).toMatchObject({ rejectedEntries: [], pendingCount: 0 });
});

test('discarding a new test removes its plan and steps', async () => {
  const { device } = await setUpRejectedTest();

  await device.account.discardRejected(invalidTest.id);

  expect(device.getRecords(tub.id)).toMatchObject({ tests: [], plans: [], steps: [] });
});

test("discarding an edit restores the server's version", async () => {
  const storedTest = buildTest({ tubId: tub.id, ph: 7.4, testedAt: getHoursAgo(1) });
  const { device } = await setUpDevices({ tubs: [tub], tests: [storedTest] });
  await device.saveTest({ ...storedTest, notes: 'NUL \0' });
  await advanceClock();

  await device.account.discardRejected(storedTest.id);

  expect(device.getRecords(tub.id).tests).toEqual([storedTest]);
});

test("discarding a tub's edit keeps a test that was rejected for its own reason", async () => {
  const { device } = await setUpDevices({ tubs: [tub] });
  await updateTub(device.account, tub.id, { name: 'NUL \0' });
  await device.saveTest(invalidTest);
  await advanceClock();

  await device.account.discardRejected(tub.id);

  expect(device.snapshot.rejectedEntries).toMatchObject([{ mutation: { entity: 'tests' } }]);
});

test('deleting the tub on another device drops its rejections', async () => {
  const { device, otherDevice } = await setUpRejectedTest();
  await deleteTub(otherDevice.account, tub.id);
  await advanceClock();

  await device.sync();

  expect(device.listStoredKeys().filter((key) => key.includes('/queue/'))).toEqual([]);
});
