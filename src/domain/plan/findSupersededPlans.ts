import { findCurrentTest } from '@/domain/tubs/refill';
import type { ActionPlan, Tub, WaterTest } from '@/domain/types';

interface SupersedeInput {
  tub: Tub;
  /** Sorted newest first. */
  tests: readonly WaterTest[];
  /** Sorted newest first. */
  plans: readonly ActionPlan[];
}

/** Returns the newest plan of a test. `plans` is sorted newest first. */
export function findPlanForTest(
  plans: readonly ActionPlan[],
  testId: string | undefined,
): ActionPlan | undefined {
  return plans.find((plan) => plan.testId === testId);
}

/** Returns every open plan except the newest plan of the newest test in the current water. */
export function findSupersededPlans({ tub, tests, plans }: SupersedeInput): ActionPlan[] {
  const currentPlan = findPlanForTest(plans, findCurrentTest(tests, tub)?.id);
  return plans.filter((plan) => plan.status === 'open' && plan !== currentPlan);
}
