import type { DoseRecord, Readings, Tub } from '@/domain/types';
import { buildDose, buildTest, buildTub, getHoursAgo } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { buildActionPlan } from './buildActionPlan';

function buildPlan(readings: Readings, tub: Partial<Tub> = {}, doseRecords: DoseRecord[] = []) {
  return buildActionPlan({
    tub: buildTub(tub),
    test: buildTest(readings),
    content: seedContent,
    doseRecords,
  });
}

function summarizeSteps(...parameters: Parameters<typeof buildPlan>) {
  return buildPlan(...parameters).steps.map((step) =>
    step.productId ? `${step.productId} ${step.amount} ${step.unit}` : step.title,
  );
}

describe('worked cases', () => {
  test.each<[number, Partial<Tub>, Readings, string[]]>([
    [1, {}, { totalAlkalinity: 60, ph: 7 }, ['alkalinity-up 50 g', 'ph-up 10 g']],
    [2, {}, { totalAlkalinity: 75 }, ['alkalinity-up 50 g']],
    [
      3,
      {},
      { totalAlkalinity: 40, ph: 6.8 },
      ['alkalinity-up 50 g', 'alkalinity-up 50 g', 'Leave pH for now', 'Retest'],
    ],
    [4, {}, { totalAlkalinity: 100, ph: 8.4 }, [...Array(3).fill('ph-down 10 g'), 'Retest']],
    [5, {}, { totalAlkalinity: 100, ph: 6.4 }, [...Array(3).fill('ph-up 10 g'), 'Retest']],
    [6, {}, { calciumHardness: 100 }, [...Array(3).fill('calcium-up 45 g'), 'Retest']],
    [7, {}, { calciumHardness: 400 }, ['Replace half the water', 'Retest']],
    [
      8,
      { volumeLitres: 530 },
      { totalAlkalinity: 200, ph: 7.5 },
      ['alkalinity-down 25 g', 'Retest'],
    ],
    [9, {}, { totalAlkalinity: 200, ph: 7.2 }, ['Run the jets and air', 'Retest']],
    [10, {}, { freeChlorine: 2.8 }, ['chlorine-granules 3.2 g']],
    [11, { volumeLitres: 800 }, { freeChlorine: 0 }, ['chlorine-granules 5 g']],
    [
      12,
      { volumeLitres: 1000 },
      { freeChlorine: 0 },
      ['chlorine-granules 3.6 g', 'chlorine-granules 3.6 g', 'Retest'],
    ],
    [13, {}, { freeChlorine: 2, totalChlorine: 3 }, ['chlorine-shock 20 g']],
    [14, {}, { freeChlorine: 3.9, totalChlorine: 4.4 }, []],
    [
      15,
      {},
      { freeChlorine: 11.2, totalChlorine: 13.6, ph: 8.2 },
      ['Leave pH for now', 'Let chlorine fall', 'Retest'],
    ],
    [16, { sanitizer: 'bromine' }, { bromine: 0 }, ['bromine-granules 5 g']],
    [17, {}, { ph: 7.5 }, []],
  ])('case %d: tub %j with readings %j', (_, tub, readings, expectedSteps) => {
    expect(summarizeSteps(readings, tub)).toEqual(expectedSteps);
  });
});

test('ideal readings with a sanitizer reading are balanced', () => {
  expect(buildPlan({ freeChlorine: 3.9, totalChlorine: 4.4 }).outcome).toBe('balanced');
});

test('ideal readings without a sanitizer reading are balanced so far', () => {
  expect(buildPlan({ ph: 7.5 }).outcome).toBe('balancedSoFar');
});

test('a dose aims at the middle of the range within the cap', () => {
  expect(buildPlan({ totalAlkalinity: 75 }).steps[0]).toMatchObject({ fromValue: 75, toValue: 95 });
});

test('each part of a split dose starts where the previous one ends', () => {
  const doses = buildPlan({ ph: 8.4 }).steps.filter((step) => step.kind === 'dose');
  expect(doses.map((step) => [step.fromValue, step.toValue])).toEqual([
    [8.4, 8.2],
    [8.2, 8],
    [8, 7.8],
  ]);
});

test('a sanitizer step shows the effect of the rounded amount', () => {
  expect(buildPlan({ freeChlorine: 0 }, { volumeLitres: 800 }).steps[0].toValue).toBe(3.5);
});

test('acid for high alkalinity is followed by 120 minutes of aeration', () => {
  expect(buildPlan({ totalAlkalinity: 200, ph: 7.5 }).steps[0].waitMinutes).toBe(120);
});

test('acid lowers alkalinity by a tenth of the reading', () => {
  expect(buildPlan({ totalAlkalinity: 140, ph: 7.6 }).steps[0].toValue).toBe(126);
});

test('high alkalinity without a pH reading gets aeration only', () => {
  expect(summarizeSteps({ totalAlkalinity: 200 })).toEqual(['Run the jets and air', 'Retest']);
});

test('high alkalinity defers a high pH', () => {
  expect(summarizeSteps({ totalAlkalinity: 200, ph: 8.2 })).toEqual([
    'alkalinity-down 75 g',
    'Leave pH for now',
    'Retest',
  ]);
});

test('very high sanitizer withholds acid for high alkalinity', () => {
  expect(summarizeSteps({ totalAlkalinity: 200, ph: 7.6, freeChlorine: 10 })).toEqual([
    'Leave alkalinity for now',
    'Let chlorine fall',
    'Retest',
  ]);
});

test('the replaced share of the water rounds up to a tenth', () => {
  expect(summarizeSteps({ calciumHardness: 300 })[0]).toBe('Replace 30% of the water');
});

test('combined chlorine within 48 hours of non-chlorine shock is explained and not shocked', () => {
  const doses = [buildDose('non-chlorine-shock', { addedAt: getHoursAgo(47) })];
  expect(summarizeSteps({ freeChlorine: 4, totalChlorine: 6 }, {}, doses)).toEqual([
    'No shock needed',
    'Retest',
  ]);
});

test('combined chlorine 48 hours after non-chlorine shock is shocked', () => {
  const doses = [buildDose('non-chlorine-shock', { addedAt: getHoursAgo(48) })];
  expect(summarizeSteps({ freeChlorine: 4, totalChlorine: 6 }, {}, doses)).toEqual([
    'chlorine-shock 15 g',
  ]);
});

test('low chlorine is still dosed when combined chlorine is false', () => {
  const doses = [buildDose('non-chlorine-shock', { addedAt: getHoursAgo(10) })];
  expect(summarizeSteps({ freeChlorine: 2, totalChlorine: 4 }, {}, doses)[0]).toBe(
    'chlorine-granules 5 g',
  );
});

test('a zero within 6 hours of a shock asks for a diluted test instead of a dose', () => {
  const doses = [buildDose('chlorine-shock', { addedAt: getHoursAgo(5) })];
  expect(summarizeSteps({ freeChlorine: 0 }, {}, doses)).toEqual([
    'Check that zero with a diluted test',
    'Retest',
  ]);
});

test('an edited catalogue dose changes the amount', () => {
  const products = seedContent.products.map((product) => ({
    ...product,
    doseAmount: product.doseAmount * 2,
  }));
  const { steps } = buildActionPlan({
    tub: buildTub(),
    test: buildTest({ totalAlkalinity: 60 }),
    content: { ...seedContent, products },
  });
  expect(steps[0].amount).toBe(100);
});
