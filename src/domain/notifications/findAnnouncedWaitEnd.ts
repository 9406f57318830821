import { max } from 'date-fns/max';
import type { Catalogue } from '@/domain/content/catalogue';
import { findWaitingDose, getWaitEnd, listActiveDoses } from '@/domain/doses/doseLog';
import { findLastWait, findTickedStep, listPlanSteps } from '@/domain/plan/planProgress';
import { listDosesSinceRefill } from '@/domain/tubs/refill';
import type { DoseRecord } from '@/domain/types';
import type { TubHistory } from './types';

/** A plan's dose is announced only while its step is ticked and its plan is not superseded. */
function isAnnounced(dose: DoseRecord, { plans, steps }: TubHistory): boolean {
  if (dose.source !== 'plan') return true;
  const step = findTickedStep(steps, dose);
  return plans.some((plan) => plan.id === step?.planId && plan.status !== 'superseded');
}

function findDoseWaitEnd(history: TubHistory, catalogue: Catalogue, now: Date): Date | undefined {
  const doses = listDosesSinceRefill(listActiveDoses(history.doses), history.tub);
  const waitingDose = findWaitingDose(doses, catalogue, now);
  if (!waitingDose) return undefined;
  // A dose with a shorter wait that was added meanwhile is announced when the longer wait ends.
  const hasAnnouncedDose = doses.some(
    (dose) => dose.addedAt >= waitingDose.addedAt && isAnnounced(dose, history),
  );
  return hasAnnouncedDose ? getWaitEnd(waitingDose) : undefined;
}

/** A step such as running the jets has a wait but logs no dose. */
function findActionWaitEnd({ plans, steps }: TubHistory, now: Date): Date | undefined {
  const openPlan = plans.find((plan) => plan.status === 'open');
  const actionSteps = listPlanSteps(steps, openPlan?.id).filter((step) => step.kind === 'action');
  const waitEnd = findLastWait(actionSteps)?.end;
  return waitEnd && waitEnd > now ? waitEnd : undefined;
}

/** Returns when the tub's running wait ends, or undefined when no notification is due for it. */
export function findAnnouncedWaitEnd(
  history: TubHistory,
  catalogue: Catalogue,
  now: Date,
): Date | undefined {
  const waitEnds = [findDoseWaitEnd(history, catalogue, now), findActionWaitEnd(history, now)];
  const runningWaitEnds = waitEnds.filter((waitEnd) => waitEnd !== undefined);
  return runningWaitEnds.length > 0 ? max(runningWaitEnds) : undefined;
}
