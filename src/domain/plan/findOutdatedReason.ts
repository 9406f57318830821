import { differenceInHours } from 'date-fns/differenceInHours';
import { findProduct, isProductForSanitizer, type Catalogue } from '@/domain/content/catalogue';
import { describeLoggedDose } from '@/domain/doses/doseGuards';
import { outdatesTest } from '@/domain/doses/doseLog';
import { listDosesSinceTest } from '@/domain/doses/waterState';
import { TEST_VALIDITY_HOURS } from '@/domain/readings/limits';
import { listParameters } from '@/domain/readings/parameters';
import { listDosesSinceRefill } from '@/domain/tubs/refill';
import type { DoseRecord, PlanStep, Tub, WaterTest } from '@/domain/types';
import { buildActionPlan } from './buildActionPlan';
import { getPlanDoseId, listRemainingSteps } from './planProgress';
import type { StepDraft } from './types';

interface OutdatedPlanInput {
  test: WaterTest;
  planSteps: readonly PlanStep[];
  tub: Tub;
  content: Catalogue;
  doseRecords: readonly DoseRecord[];
  now: Date;
}

/** True for a step that was planned before the tub's sanitizer was switched. */
export function isForOtherSanitizer(step: PlanStep, tub: Tub, content: Catalogue): boolean {
  const product = findProduct(content, step.productId);
  if (product && !isProductForSanitizer(product, tub.sanitizer)) return true;
  return step.parameter !== undefined && !listParameters(tub.sanitizer).includes(step.parameter);
}

function formatProductAmounts(steps: readonly StepDraft[], productId: string): string {
  return steps.flatMap((step) => (step.productId === productId ? [step.amount] : [])).join();
}

/** A plan does not store the volume that it was built for, so this builds it again to compare. */
function hasChangedAmounts(input: OutdatedPlanInput): boolean {
  const doseRecords = listDosesSinceRefill(input.doseRecords, input.tub);
  const rebuiltSteps = buildActionPlan({ ...input, doseRecords }).steps;
  return listRemainingSteps(input.planSteps).some(({ productId }) => {
    if (!productId) return false;
    const rebuiltAmounts = formatProductAmounts(rebuiltSteps, productId);
    return (
      rebuiltAmounts !== '' && rebuiltAmounts !== formatProductAmounts(input.planSteps, productId)
    );
  });
}

/** Describes a dose since the test that the plan's remaining steps were not calculated for. */
function describeUnplannedDose(input: OutdatedPlanInput): string | undefined {
  const { test, planSteps, content } = input;
  const remainingSteps = listRemainingSteps(planSteps);
  const relevantDoses = listDosesSinceTest({ ...input, currentTest: test }).filter(
    (dose) =>
      outdatesTest(dose, content) ||
      remainingSteps.some((step) => step.productId === dose.productId),
  );

  for (const dose of relevantDoses) {
    const step = planSteps.find(({ id }) => getPlanDoseId(id) === dose.id);
    if (!step) return `${describeLoggedDose(dose, input)} This plan doesn't allow for that dose.`;
    if (dose.amount > (step.amount ?? Infinity)) {
      return `You added more ${step.title} than this plan allows for.`;
    }
  }
  return undefined;
}

/** Returns why the remaining steps need a new test first, or undefined while they still hold. */
export function findOutdatedReason(input: OutdatedPlanInput): string | undefined {
  const { test, planSteps, tub, content, now } = input;
  if (listRemainingSteps(planSteps).some((step) => isForOtherSanitizer(step, tub, content))) {
    return `This plan is from before you switched to ${tub.sanitizer}. The two sanitizers must never be mixed.`;
  }
  if (differenceInHours(now, new Date(test.testedAt)) >= TEST_VALIDITY_HOURS) {
    return 'This plan comes from a test over 24 hours old, and the water has changed since.';
  }
  if (hasChangedAmounts(input)) {
    return "Your tub's volume or a product's dose has changed since this plan was made, so its amounts no longer fit.";
  }
  return describeUnplannedDose(input);
}
