import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import type { Catalogue } from '@/domain/content/catalogue';
import { findWaitingDose, getWaitEnd } from '@/domain/doses/doseLog';
import { listDosesSinceRefill } from '@/domain/tubs/refill';
import type { DoseRecord, PlanStep, Tub, WaterTest } from '@/domain/types';
import { findLastWait, sumWaitMinutes, type Wait } from './planProgress';

export interface RunningWait extends Wait {
  /** Absent when a step without a product started the wait. */
  dose?: DoseRecord;
}

interface RunningWaitInput {
  tub: Tub;
  content: Catalogue;
  currentTest: WaterTest | undefined;
  doseRecords: readonly DoseRecord[];
  /** The steps of all of the tub's plans. */
  steps: readonly PlanStep[];
  now: Date;
}

/** Returns the steps without a product, such as replacing water, that were done since `test`. */
export function listActionsSinceTest(
  steps: readonly PlanStep[],
  test: WaterTest | undefined,
): PlanStep[] {
  return steps.filter(
    ({ kind, doneAt }) => kind === 'action' && test && doneAt && doneAt >= test.testedAt,
  );
}

/** Returns the tub's wait that ends last, whichever screen started it, if that is after `now`. */
export function findRunningWait(input: RunningWaitInput): RunningWait | undefined {
  const { tub, content, currentTest, doseRecords, steps, now } = input;
  const dose = findWaitingDose(listDosesSinceRefill(doseRecords, tub), content, now);
  const doseWait = dose && { start: new Date(dose.addedAt), end: getWaitEnd(dose), dose };
  const actionWait = findLastWait(listActionsSinceTest(steps, currentTest));
  return actionWait && actionWait.end > (doseWait?.end ?? now) ? actionWait : doseWait;
}

/** A step without a product adds nothing that could react, so the wait of a dose does not hold it. */
export function isHeldByWait(step: PlanStep | undefined, wait: RunningWait): boolean {
  return !(wait.dose && step?.kind === 'action');
}

/** Returns when the water can be retested if `remainingSteps` follow without a break. */
export function estimateRetestTime(
  remainingSteps: readonly PlanStep[],
  wait: RunningWait | undefined,
  now: Date,
): Date {
  const start = wait && isHeldByWait(remainingSteps[0], wait) ? wait.end : now;
  return max([addMinutes(start, sumWaitMinutes(remainingSteps)), wait?.end ?? now]);
}
