import { findTickedStep, getPlanDoseId } from '@/domain/plan/planProgress';
import type { ActionPlan, DoseRecord, PlanStep } from '@/domain/types';
import { createUpsert } from '@/services/sync/edits';
import type { Edit } from '@/services/sync/types';
import type { Account } from '@/stores/account';
import { selectTubRecords } from '@/stores/selectors';
import { withdrawDose } from './doseActions';

export function createTickEdit(step: PlanStep, doneAt: Date): Edit {
  return createUpsert('steps', { ...step, done: true, doneAt: doneAt.toISOString() });
}

function createUntickEdit(step: PlanStep): Edit {
  return createUpsert('steps', { ...step, done: false, doneAt: undefined });
}

/** Ticks a step that has no dose to log. */
export function tickStep(account: Account, step: PlanStep): Promise<void> {
  return account.commit(() => [createTickEdit(step, account.getNow())]);
}

export function untickStep(account: Account, step: PlanStep): Promise<void> {
  return withdrawDose(account, { id: getPlanDoseId(step.id), tubId: step.tubId }, () => [
    createUntickEdit(step),
  ]);
}

/** Withdraws a dose, and unticks the plan step that logged it. */
export function removeDose(account: Account, dose: DoseRecord): Promise<void> {
  return withdrawDose(account, dose, (snapshot) => {
    const step = findTickedStep(selectTubRecords(snapshot, dose.tubId).steps, dose);
    return step ? [createUntickEdit(step)] : [];
  });
}

export function completePlan(account: Account, plan: ActionPlan): Promise<void> {
  return account.commit(() => [createUpsert('plans', { ...plan, status: 'completed' })]);
}
