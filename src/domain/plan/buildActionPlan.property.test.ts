import fc from 'fast-check';
import { getProduct } from '@/domain/content/catalogue';
import { assessReading } from '@/domain/readings/assessReading';
import { listParameters } from '@/domain/readings/parameters';
import {
  dosesArbitrary,
  PROPERTY_OPTIONS,
  readingsArbitrary,
  tubArbitrary,
} from '../../../dev/testing/arbitraries';
import { buildTest } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { buildActionPlan } from './buildActionPlan';

const PARAMETER_ORDER = [
  'totalAlkalinity',
  'ph',
  'calciumHardness',
  'freeChlorine',
  'bromine',
  'combinedChlorine',
  undefined,
];

const planArbitrary = fc
  .tuple(tubArbitrary, readingsArbitrary, dosesArbitrary)
  .map(([tub, readings, doseRecords]) => {
    const plan = buildActionPlan({
      tub,
      test: buildTest(readings),
      content: seedContent,
      doseRecords,
    });
    return { tub, readings, ...plan, doses: plan.steps.filter((step) => step.productId) };
  });

function checkPlans(
  assertPlan: (plan: typeof planArbitrary extends fc.Arbitrary<infer Plan> ? Plan : never) => void,
) {
  fc.assert(fc.property(planArbitrary, assertPlan), PROPERTY_OPTIONS);
}

test('steps follow the order alkalinity, pH, calcium, sanitizer, retest', () => {
  checkPlans(({ steps }) => {
    const ranks = steps.map((step) => PARAMETER_ORDER.indexOf(step.parameter));
    expect(ranks).toEqual([...ranks].sort());
  });
});

test('no dose exceeds the rounded dose for 0.2 pH or 20 ppm', () => {
  checkPlans(({ tub, doses }) => {
    for (const step of doses) {
      const { doseAmount, effectPerDose, effectParameter } = getProduct(
        seedContent,
        step.productId,
      );
      const exactCap =
        doseAmount *
          (tub.volumeLitres / 1000) *
          ((effectParameter === 'ph' ? 0.2 : 20) / Math.abs(effectPerDose)) +
        1e-9;
      const cap = exactCap < 5 ? Math.round(exactCap * 10) / 10 : Math.round(exactCap / 5) * 5;
      expect(step.amount).toBeLessThanOrEqual(cap);
    }
  });
});

test('every dose is a positive number', () => {
  checkPlans(({ doses }) => {
    expect(doses.filter((step) => !(step.amount > 0 && Number.isFinite(step.amount)))).toEqual([]);
  });
});

test('every step waits at least 30 minutes', () => {
  checkPlans(({ steps }) => {
    expect(steps.filter((step) => step.waitMinutes < 30)).toEqual([]);
  });
});

test('no plan uses a product of the other sanitizer', () => {
  checkPlans(({ tub, doses }) => {
    const otherSanitizer = tub.sanitizer === 'chlorine' ? 'bromine' : 'chlorine';
    expect(doses.filter((step) => step.productId.startsWith(otherSanitizer))).toEqual([]);
  });
});

test('a plan has steps exactly when a reading is out of range', () => {
  checkPlans(({ tub, readings, outcome }) => {
    const levels = listParameters(tub.sanitizer).map(
      (parameter) => assessReading(readings, parameter, seedContent)?.level ?? 'ideal',
    );
    expect(outcome === 'needsBalancing').toBe(levels.some((level) => level !== 'ideal'));
  });
});

test('the last dose of sanitizer granules lands inside the ideal range', () => {
  checkPlans(({ doses }) => {
    const reachedValue =
      doses.findLast((step) => step.productId.endsWith('granules'))?.toValue ?? 4;
    expect(Math.abs(reachedValue - 4)).toBeLessThanOrEqual(1);
  });
});

test('pH gets at most three doses', () => {
  checkPlans(({ doses }) => {
    expect(doses.filter((step) => step.parameter === 'ph').length).toBeLessThanOrEqual(3);
  });
});
