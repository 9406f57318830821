import { addMinutes } from 'date-fns/addMinutes';
import { differenceInHours } from 'date-fns/differenceInHours';
import { findProduct, isProductForSanitizer, type Catalogue } from '@/domain/content/catalogue';
import { deriveId } from '@/domain/deriveId';
import { MIN_SAFE_SANITIZER_PPM, TEST_VALIDITY_HOURS } from '@/domain/readings/limits';
import { isSanitizerParameter } from '@/domain/readings/parameters';
import type { PlanStep, Tub, WaterTest } from '@/domain/types';

export interface Wait {
  start: Date;
  end: Date;
}

/** A step owns one dose record, so ticking it on two phones logs the dose once. */
export function getPlanDoseId(stepId: string): string {
  return deriveId('plan-step', stepId);
}

export function listPlanSteps(steps: readonly PlanStep[], planId: string | undefined): PlanStep[] {
  return steps
    .filter((step) => step.planId === planId)
    .sort((first, second) => first.order - second.order);
}

/** Notes and the closing retest are read, not ticked. */
export function isTickable(step: PlanStep): boolean {
  return step.kind === 'dose' || step.kind === 'action';
}

export function listRemainingSteps(planSteps: readonly PlanStep[]): PlanStep[] {
  return planSteps.filter((step) => isTickable(step) && !step.done);
}

/** True for the dose that lifts an unsafe sanitizer level, which may be done out of order. */
export function isUrgentStep({ parameter, fromValue }: PlanStep): boolean {
  return (
    isSanitizerParameter(parameter) && fromValue !== undefined && fromValue < MIN_SAFE_SANITIZER_PPM
  );
}

/** Returns the steps that add the same product as `step`, itself included. */
export function listSplitSteps(step: PlanStep, planSteps: readonly PlanStep[]): PlanStep[] {
  return planSteps.filter(
    (other) => other.productId !== undefined && other.productId === step.productId,
  );
}

/** Formats "Alkalinity Up · Dose 2 of 3", or the title alone for a dose that is not split. */
export function formatStepTitle(step: PlanStep, planSteps: readonly PlanStep[]): string {
  const splitSteps = listSplitSteps(step, planSteps);
  if (splitSteps.length < 2) return step.title;
  return `${step.title} · Dose ${splitSteps.findIndex(({ id }) => id === step.id) + 1} of ${splitSteps.length}`;
}

export function sumWaitMinutes(steps: readonly PlanStep[]): number {
  return steps.reduce((total, step) => total + step.waitMinutes, 0);
}

/** Returns the wait of a ticked step that ends last, whether or not it is over. */
export function findLastWait(planSteps: readonly PlanStep[]): Wait | undefined {
  return planSteps
    .flatMap(({ doneAt, waitMinutes }) =>
      doneAt ? { start: new Date(doneAt), end: addMinutes(new Date(doneAt), waitMinutes) } : [],
    )
    .sort((first, second) => second.end.getTime() - first.end.getTime())[0];
}

/** Returns when the water can be retested if the remaining steps follow without a break. */
export function estimateRetestTime(planSteps: readonly PlanStep[], now: Date): Date {
  const waitEnd = findLastWait(planSteps)?.end ?? now;
  return addMinutes(waitEnd > now ? waitEnd : now, sumWaitMinutes(listRemainingSteps(planSteps)));
}

interface OutdatedPlanInput {
  test: WaterTest;
  planSteps: readonly PlanStep[];
  tub: Tub;
  content: Catalogue;
  now: Date;
}

/** Returns why the remaining doses need a new test first, or undefined while they still hold. */
export function findOutdatedReason({
  test,
  planSteps,
  tub,
  content,
  now,
}: OutdatedPlanInput): string | undefined {
  const hasOtherSanitizer = listRemainingSteps(planSteps).some((step) => {
    const product = findProduct(content, step.productId);
    return product !== undefined && !isProductForSanitizer(product, tub.sanitizer);
  });
  if (hasOtherSanitizer) {
    return `This plan is from before you switched to ${tub.sanitizer}. The two sanitizers must never be mixed.`;
  }
  if (differenceInHours(now, new Date(test.testedAt)) >= TEST_VALIDITY_HOURS) {
    return 'This plan comes from a test over 24 hours old, and the water has changed since.';
  }
  return undefined;
}
