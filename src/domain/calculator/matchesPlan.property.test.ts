import fc from 'fast-check';
import { getProduct, getRange } from '@/domain/content/catalogue';
import { buildActionPlan } from '@/domain/plan/buildActionPlan';
import { getSanitizerParameter } from '@/domain/readings/parameters';
import type { Readings, Tub } from '@/domain/types';
import {
  PROPERTY_OPTIONS,
  readingsArbitrary,
  tubArbitrary,
} from '../../../dev/testing/arbitraries';
import { buildWaterState } from '../../../dev/testing/buildWaterState';
import { buildTest } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { getIdealMiddle } from '../readings/assessReading';
import { calculateProductDose } from './calculateProductDose';
import { calculateReadingDose } from './calculateReadingDose';
import type { CalculatorResult } from './types';

function listPlanSteps(tub: Tub, readings: Readings, productIdPattern: RegExp) {
  const { steps } = buildActionPlan({ tub, test: buildTest(readings), content: seedContent });
  return steps.filter((step) => productIdPattern.test(step.productId ?? ''));
}

function expectSameDoses(result: CalculatorResult, steps: ReturnType<typeof listPlanSteps>) {
  const [{ productId, amount }] = steps;
  expect(result).toMatchObject({
    dose: { product: { id: productId }, amount, doseCount: steps.length },
  });
}

function checkTests(assertTest: (tub: Tub, readings: Readings) => void) {
  fc.assert(fc.property(tubArbitrary, readingsArbitrary, assertTest), {
    ...PROPERTY_OPTIONS,
    numRuns: 300,
  });
}

test.each([
  ['totalAlkalinity', /^alkalinity-up$/],
  ['ph', /^ph-/],
  ['calciumHardness', /^calcium-up$/],
] as const)(
  '%s gets the doses of the plan for the change of the plan',
  (parameter, productIdPattern) => {
    checkTests((tub, readings) => {
      const steps = listPlanSteps(tub, readings, productIdPattern);
      fc.pre(steps.length > 0);
      const input = { currentValue: readings[parameter], targetValue: steps.at(-1)?.toValue };
      expectSameDoses(calculateReadingDose(parameter, input, buildWaterState({ tub })), steps);
    });
  },
);

test('high alkalinity gets the acid dose of the plan', () => {
  checkTests((tub, readings) => {
    const steps = listPlanSteps(tub, readings, /^alkalinity-down$/);
    fc.pre(steps.length > 0);
    const input = { currentValue: readings.totalAlkalinity, targetValue: 100, ph: readings.ph };
    expectSameDoses(
      calculateReadingDose('totalAlkalinity', input, buildWaterState({ tub })),
      steps,
    );
  });
});

test('low sanitizer gets the granule doses of the plan', () => {
  checkTests((tub, readings) => {
    const steps = listPlanSteps(tub, readings, /-granules$/);
    fc.pre(steps.length > 0);
    const parameter = getSanitizerParameter(tub.sanitizer);
    const input = {
      currentValue: readings[parameter],
      targetValue: getIdealMiddle(getRange(seedContent, parameter)),
    };
    expectSameDoses(calculateReadingDose(parameter, input, buildWaterState({ tub })), steps);
  });
});

test('chlorine shock gets the dose of the plan', () => {
  const shock = getProduct(seedContent, 'chlorine-shock');
  checkTests((tub, readings) => {
    const steps = listPlanSteps(tub, readings, /^chlorine-shock$/);
    fc.pre(steps.length > 0);
    const input = { currentValue: readings.freeChlorine, change: 10 };
    expectSameDoses(calculateProductDose(shock, input, buildWaterState({ tub })), steps);
  });
});
