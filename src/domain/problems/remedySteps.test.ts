import { getProduct } from '@/domain/content/catalogue';
import type { WaterState } from '@/domain/doses/waterState';
import { buildActionPlan } from '@/domain/plan/buildActionPlan';
import { buildWaterState } from '../../../dev/testing/buildWaterState';
import { buildDose, buildTest, buildTub, getHoursAgo } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { buildRemedySteps, getRemedyDoseId } from './remedySteps';

const SHOCK_STEP = {
  id: 'shock',
  title: 'Shock',
  summary: '',
  body: '',
  productId: 'chlorine-shock',
  bromineProductId: 'non-chlorine-shock',
};

function buildShockStep(overrides: Partial<WaterState> = {}) {
  return buildRemedySteps([SHOCK_STEP], buildWaterState(overrides), 'metric')[0];
}

describe('chlorine shock', () => {
  test('has the amount that the plan gives for the same test', () => {
    const test = buildTest({ freeChlorine: 4, totalChlorine: 6 });
    const { steps } = buildActionPlan({ tub: buildTub(), test, content: seedContent });
    expect(buildShockStep({ currentTest: test }).dose).toMatchObject({
      product: { id: steps[0].productId },
      amount: steps[0].amount,
    });
  });

  test.each([
    ['no test', undefined],
    ['a test without free chlorine', buildTest({ ph: 7.4 })],
    ['a test that is 24 hours old', buildTest({ freeChlorine: 2, testedAt: getHoursAgo(24) })],
  ])('requires a test instead of a dose with %s', (_, currentTest) => {
    expect(buildShockStep({ currentTest })).toMatchObject({ requiresTest: true, dose: undefined });
  });

  test('requires a test after a zero that a shock may have bleached', () => {
    const doseRecords = [buildDose('chlorine-shock', { addedAt: getHoursAgo(2) })];
    expect(
      buildShockStep({ currentTest: buildTest({ freeChlorine: 0 }), doseRecords }).requiresTest,
    ).toBe(true);
  });

  test('subtracts the chlorine that was added since the test', () => {
    const currentTest = buildTest({ freeChlorine: 0, testedAt: getHoursAgo(2) });
    const doseRecords = [buildDose('chlorine-granules', { amount: 10.8 })];
    expect(buildShockStep({ currentTest, doseRecords }).dose?.amount).toBe(15);
  });

  test('has no dose at 10 ppm', () => {
    expect(buildShockStep({ currentTest: buildTest({ freeChlorine: 10 }) }).dose).toBeUndefined();
  });
});

test('a bromine tub gets non-chlorine shock without a test', () => {
  expect(buildShockStep({ tub: buildTub({ sanitizer: 'bromine' }) }).dose).toMatchObject({
    product: { id: 'non-chlorine-shock' },
    amount: 40,
  });
});

test('very high bromine withholds the shock', () => {
  const water = {
    tub: buildTub({ sanitizer: 'bromine' }),
    currentTest: buildTest({ bromine: 10 }),
  };
  expect(buildShockStep(water)).toMatchObject({ requiresTest: true, dose: undefined });
});

describe('logged dose', () => {
  const dose = buildDose('chlorine-shock', {
    source: 'problem',
    amount: 20,
    addedAt: getHoursAgo(23),
  });

  test('marks its step as done with the logged amount', () => {
    expect(buildShockStep({ doseRecords: [dose] })).toMatchObject({
      loggedDose: dose,
      dose: { amount: 20 },
    });
  });

  test.each([
    ['is withdrawn', { withdrawnAt: getHoursAgo(1) }],
    ['is 24 hours old', { addedAt: getHoursAgo(24) }],
    ['belongs to a plan', { source: 'plan' as const }],
  ])('does not count when it %s', (_, changes) => {
    expect(buildShockStep({ doseRecords: [{ ...dose, ...changes }] }).loggedDose).toBeUndefined();
  });

  test('does not count after a refill', () => {
    const tub = buildTub({ refilledAt: getHoursAgo(1) });
    expect(buildShockStep({ tub, doseRecords: [dose] }).loggedDose).toBeUndefined();
  });
});

test('a dose after a refill does not overwrite one from earlier that day', () => {
  const product = getProduct(seedContent, 'antifoam');
  const water = buildWaterState();
  const refilledWater = { ...water, tub: { ...water.tub, refilledAt: getHoursAgo(1) } };
  expect(getRemedyDoseId(product, refilledWater)).not.toBe(getRemedyDoseId(product, water));
});
