import { addMinutes } from 'date-fns/addMinutes';
import { deriveId } from '@/domain/deriveId';
import { MIN_SAFE_SANITIZER_PPM } from '@/domain/readings/limits';
import { isSanitizerParameter } from '@/domain/readings/parameters';
import type { DoseRecord, PlanStep } from '@/domain/types';

export interface Wait {
  start: Date;
  end: Date;
}

/** A step owns one dose record, so ticking it on two phones logs the dose once. */
export function getPlanDoseId(stepId: string): string {
  return deriveId('plan-step', stepId);
}

/** Returns the ticked step that logged `dose`. The product check avoids most id derivations. */
export function findTickedStep(steps: readonly PlanStep[], dose: DoseRecord): PlanStep | undefined {
  return steps.find(
    ({ id, done, productId }) =>
      done && productId === dose.productId && getPlanDoseId(id) === dose.id,
  );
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
