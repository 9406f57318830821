import { addMinutes } from 'date-fns/addMinutes';
import type { Catalogue } from '@/domain/content/catalogue';
import { deriveId } from '@/domain/deriveId';
import { buildActionPlan } from '@/domain/plan/buildActionPlan';
import { getPlanDoseId, isTickable } from '@/domain/plan/planProgress';
import type { ActionPlan, DoseRecord, PlanStep, Tub, WaterTest } from '@/domain/types';

const MINUTES_BEFORE_FIRST_STEP = 4;

export interface PlanRecords {
  plan: ActionPlan;
  steps: PlanStep[];
  doses: DoseRecord[];
}

/** Returns the records that saving `test` in the app creates. */
export function buildPlanRecords(tub: Tub, test: WaterTest, content: Catalogue): PlanRecords {
  const { outcome, steps } = buildActionPlan({ tub, test, content });
  const planId = deriveId(test.id, 'plan');
  const sharedFields = { tubId: tub.id, createdAt: test.testedAt, updatedAt: test.testedAt };
  const status = steps.length > 0 ? 'open' : 'completed';
  return {
    plan: { ...sharedFields, id: planId, testId: test.id, status, outcome },
    steps: steps.map((step) => ({
      ...step,
      ...sharedFields,
      id: deriveId(planId, String(step.order)),
      planId,
    })),
    doses: [],
  };
}

function listStepDoses(step: PlanStep): DoseRecord[] {
  const { id, tubId, productId, amount, unit, waitMinutes, doneAt } = step;
  if (!productId || !amount || !unit || !doneAt) return [];
  const dose = { tubId, productId, amount, unit, waitMinutes, addedAt: doneAt, updatedAt: doneAt };
  return [{ ...dose, id: getPlanDoseId(id), source: 'plan' }];
}

/** Ticks each step when the previous wait ends, logs its dose and completes the plan. */
export function followPlan({ plan, steps }: PlanRecords): PlanRecords {
  let tickTime = addMinutes(new Date(plan.createdAt), MINUTES_BEFORE_FIRST_STEP);
  const tickedSteps = steps.map((step) => {
    if (!isTickable(step)) return step;
    const doneAt = tickTime.toISOString();
    tickTime = addMinutes(tickTime, step.waitMinutes);
    return { ...step, done: true, doneAt, updatedAt: doneAt };
  });
  return {
    plan: { ...plan, status: 'completed' },
    steps: tickedSteps,
    doses: tickedSteps.flatMap(listStepDoses),
  };
}
