import { buildDose, buildTest, buildTub, getHoursAgo } from '../../../dev/testing/fixtures';
import { advanceClock, setUpDevices } from '../../../dev/testing/TestDevice';

const tub = buildTub();
const olderTest = buildTest({ tubId: tub.id, ph: 7, testedAt: getHoursAgo(5) });
const newestTest = buildTest({ tubId: tub.id, ph: 7, testedAt: getHoursAgo(1) });

async function setUpSavedTests() {
  const { device } = await setUpDevices({ tubs: [tub] });
  await device.saveTest(olderTest);
  await device.saveTest(newestTest);
  await advanceClock(1000);
  return device;
}

test('a changed reading of the newest test builds a new plan', async () => {
  const device = await setUpSavedTests();

  const planId = await device.saveTest({ ...newestTest, ph: 8.2 });

  const openPlans = device.getRecords(tub.id).plans.filter(({ status }) => status === 'open');
  expect(openPlans).toMatchObject([{ id: planId, testId: newestTest.id }]);
});

test('changed notes build no new plan', async () => {
  const device = await setUpSavedTests();

  expect(await device.saveTest({ ...newestTest, notes: 'New strips' })).toBeUndefined();
});

test('a changed reading of an older test builds no new plan', async () => {
  const device = await setUpSavedTests();

  expect(await device.saveTest({ ...olderTest, ph: 8.2 })).toBeUndefined();
});

test('a zero after a logged shock gets a plan without a dose', async () => {
  const doses = [buildDose('chlorine-shock', { tubId: tub.id, addedAt: getHoursAgo(1) })];
  const { device } = await setUpDevices({ tubs: [tub], doses });

  await device.saveTest(buildTest({ tubId: tub.id, freeChlorine: 0 }));

  expect(device.getRecords(tub.id).steps.map(({ kind }) => kind)).toEqual(['action', 'retest']);
});
