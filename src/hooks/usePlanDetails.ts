import { findOutdatedReason } from '@/domain/plan/findOutdatedReason';
import { listPlanSteps, listRemainingSteps } from '@/domain/plan/planProgress';
import { findRunningWait, type RunningWait } from '@/domain/plan/runningWait';
import type { ActionPlan, PlanStep, WaterTest } from '@/domain/types';
import { useTubRecords } from './useActiveTub';
import { useWaterState } from './useWaterState';

export interface PlanDetails {
  plan: ActionPlan;
  test: WaterTest;
  steps: PlanStep[];
  /** Empty unless the plan is open. */
  remainingSteps: PlanStep[];
  /** Present when the remaining steps need a new test first. */
  outdatedReason: string | undefined;
  /** The tub's running wait, which a dose from another screen may have started. */
  wait: RunningWait | undefined;
}

/** Returns undefined when the plan or its test does not exist. */
export function usePlanDetails(planId: string | undefined): PlanDetails | undefined {
  const water = useWaterState();
  const tubSteps = useTubRecords('steps');
  const plan = useTubRecords('plans').find(({ id }) => id === planId);
  const test = useTubRecords('tests').find(({ id }) => id === plan?.testId);
  const steps = listPlanSteps(tubSteps, planId);
  if (!plan || !test) return undefined;

  const remainingSteps = plan.status === 'open' ? listRemainingSteps(steps) : [];
  const outdatedReason =
    remainingSteps.length > 0
      ? findOutdatedReason({ ...water, test, planSteps: steps })
      : undefined;
  const wait = findRunningWait({ ...water, steps: tubSteps });
  return { plan, test, steps, remainingSteps, outdatedReason, wait };
}
