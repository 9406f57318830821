import { findOutdatedReason, listPlanSteps, listRemainingSteps } from '@/domain/plan/planProgress';
import type { ActionPlan, PlanStep, WaterTest } from '@/domain/types';
import { useContent } from './useAccount';
import { useActiveTub, useTubRecords } from './useActiveTub';
import { useNow } from './useRuntime';

export interface PlanDetails {
  plan: ActionPlan;
  test: WaterTest;
  steps: PlanStep[];
  /** Empty unless the plan is open. */
  remainingSteps: PlanStep[];
  /** Present when the remaining steps need a new test first. */
  outdatedReason: string | undefined;
}

/** Returns undefined when the plan or its test does not exist. */
export function usePlanDetails(planId: string | undefined): PlanDetails | undefined {
  const tub = useActiveTub();
  const content = useContent();
  const now = useNow();
  const plan = useTubRecords('plans').find(({ id }) => id === planId);
  const test = useTubRecords('tests').find(({ id }) => id === plan?.testId);
  const steps = listPlanSteps(useTubRecords('steps'), planId);
  if (!plan || !test) return undefined;

  const remainingSteps = plan.status === 'open' ? listRemainingSteps(steps) : [];
  const outdatedReason =
    remainingSteps.length > 0
      ? findOutdatedReason({ test, planSteps: steps, tub, content, now })
      : undefined;
  return { plan, test, steps, remainingSteps, outdatedReason };
}
