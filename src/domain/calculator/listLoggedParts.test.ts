import { buildWaterState } from '../../../dev/testing/buildWaterState';
import { buildDose, buildTest, getHoursAgo } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { getProduct } from '../content/catalogue';
import { listLoggedParts } from './listLoggedParts';

const dose = { product: getProduct(seedContent, 'alkalinity-up'), amount: 50 };
const loggedPart = buildDose('alkalinity-up', {
  amount: 50,
  source: 'calculator',
  addedAt: getHoursAgo(2),
});

test('lists a calculator dose of the same product and amount', () => {
  const water = buildWaterState({ doseRecords: [loggedPart] });

  expect(listLoggedParts(dose, water)).toEqual([loggedPart]);
});

test.each([
  ['has another amount', { amount: 25 }],
  ['has another product', { productId: 'calcium-up' }],
  ['belongs to a plan', { source: 'plan' }],
  ['is 24 hours old', { addedAt: getHoursAgo(24) }],
])('omits a dose that %s', (_, changes) => {
  const water = buildWaterState({ doseRecords: [{ ...loggedPart, ...changes }] });

  expect(listLoggedParts(dose, water)).toEqual([]);
});

test('omits a dose from before the current test', () => {
  const currentTest = buildTest({ testedAt: getHoursAgo(1) });
  const water = buildWaterState({ currentTest, doseRecords: [loggedPart] });

  expect(listLoggedParts(dose, water)).toEqual([]);
});
