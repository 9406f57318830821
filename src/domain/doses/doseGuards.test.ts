import { getProduct } from '@/domain/content/catalogue';
import { buildDose, buildTest, buildTub, getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { listDoseWarnings, type DoseGuardInput } from './doseGuards';

function listWarningCodes(productId: string, input: Partial<DoseGuardInput>) {
  const product = getProduct(seedContent, productId);
  return listDoseWarnings({
    product,
    tub: buildTub(),
    content: seedContent,
    doseRecords: [],
    currentTest: undefined,
    now: NOW,
    ...input,
  }).map(({ code }) => code);
}

function logDose(productId: string, hoursAgo: number) {
  return [buildDose(productId, { addedAt: getHoursAgo(hoursAgo) })];
}

test.each([
  [23.9, ['addedRecently']],
  [24, []],
])('the same product %d hours earlier gives %j', (hours, expectedCodes) => {
  expect(listWarningCodes('clarifier', { doseRecords: logDose('clarifier', hours) })).toEqual(
    expectedCodes,
  );
});

test('an earlier part of a split dose is not a repeat', () => {
  const doseRecords = logDose('ph-up', 1);
  expect(listWarningCodes('ph-up', { doseRecords, splitDoseIds: [doseRecords[0].id] })).toEqual([]);
});

test.each([
  [47.9, ['secondShock']],
  [48, []],
])('another kind of shock %d hours earlier gives %j', (hours, expectedCodes) => {
  expect(
    listWarningCodes('non-chlorine-shock', { doseRecords: logDose('chlorine-shock', hours) }),
  ).toEqual(expectedCodes);
});

test.each([
  [0.4, ['waitInProgress']],
  [0.5, []],
])('another product %d hours earlier gives %j', (hours, expectedCodes) => {
  expect(listWarningCodes('ph-up', { doseRecords: logDose('alkalinity-up', hours) })).toEqual(
    expectedCodes,
  );
});

test('filter cleaner need not wait for another product, because it stays out of the tub', () => {
  expect(listWarningCodes('filter-cleaner', { doseRecords: logDose('ph-up', 0.1) })).toEqual([]);
});

test('a withdrawn dose gives no warning', () => {
  expect(
    listWarningCodes('clarifier', {
      doseRecords: [buildDose('clarifier', { withdrawnAt: getHoursAgo(0) })],
    }),
  ).toEqual([]);
});

test('a dose from before the refill gives no warning', () => {
  const tub = buildTub({ fillDate: '2027-01-13', refilledAt: getHoursAgo(1) });
  expect(
    listWarningCodes('scale-stain-control', {
      tub,
      doseRecords: logDose('scale-stain-control', 2),
    }),
  ).toEqual([]);
});

test.each(['ph-up', 'alkalinity-down', 'non-chlorine-shock'])(
  'very high chlorine warns against %s',
  (productId) => {
    expect(listWarningCodes(productId, { currentTest: buildTest({ freeChlorine: 10 }) })).toEqual([
      'sanitizerVeryHigh',
    ]);
  },
);

test.each([
  [5.9, ['bleachedZero']],
  [6, []],
])('a zero reading %d hours after a shock gives %j', (hours, expectedCodes) => {
  const input = {
    currentTest: buildTest({ freeChlorine: 0 }),
    doseRecords: logDose('non-chlorine-shock', hours),
  };
  expect(listWarningCodes('chlorine-granules', input)).toEqual(expectedCodes);
});

test('combined chlorine after non-chlorine shock warns against shocking it', () => {
  const input = {
    currentTest: buildTest({ freeChlorine: 3, totalChlorine: 5 }),
    doseRecords: logDose('non-chlorine-shock', 30),
  };
  expect(listWarningCodes('chlorine-shock', input)).toContain('falseCombinedChlorine');
});

test('a bleached zero warns against acid', () => {
  const input = {
    currentTest: buildTest({ freeChlorine: 0 }),
    doseRecords: logDose('non-chlorine-shock', 1),
  };
  expect(listWarningCodes('ph-down', input)).toEqual(['bleachedZero']);
});

test('chlorine in the current water warns against bromine', () => {
  const input = {
    tub: buildTub({ sanitizer: 'bromine' }),
    doseRecords: logDose('chlorine-granules', 72),
  };
  expect(listWarningCodes('bromine-granules', input)).toEqual(['otherSanitizer']);
});
