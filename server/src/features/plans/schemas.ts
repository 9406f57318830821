import { z } from 'zod';
import {
  contentIdSchema,
  createTextSchema,
  doseUnitSchema,
  idSchema,
  parameterSchema,
  timestampSchema,
  waitMinutesSchema,
} from '../../http/fieldSchemas';

/** With its plan, a request holds as many writes as a full sync batch. */
const MAX_STEP_COUNT = 199;

export const actionPlanSchema = z
  .object({
    id: idSchema,
    tubId: idSchema,
    testId: idSchema,
    status: z.enum(['open', 'completed', 'superseded']),
    outcome: z.enum(['balanced', 'balancedSoFar', 'needsBalancing']),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'ActionPlan' });

export const planStepSchema = z
  .object({
    id: idSchema,
    tubId: idSchema,
    planId: idSchema,
    order: z.int().min(1).max(1000),
    kind: z.enum(['dose', 'action', 'note', 'retest']),
    title: createTextSchema(200),
    instruction: createTextSchema(2000),
    productId: contentIdSchema.optional(),
    amount: z.number().positive().max(100_000).optional(),
    unit: doseUnitSchema.optional(),
    parameter: parameterSchema.optional(),
    fromValue: z.number().min(0).max(2000).optional(),
    toValue: z.number().min(0).max(2000).optional(),
    waitMinutes: waitMinutesSchema,
    done: z.boolean(),
    doneAt: timestampSchema.optional(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'PlanStep' });

export const planWithStepsSchema = z
  .object({ ...actionPlanSchema.shape, steps: z.array(planStepSchema).max(MAX_STEP_COUNT) })
  .refine((plan) => plan.steps.every((step) => step.planId === plan.id), {
    path: ['steps'],
    error: 'Expected the planId of every step to equal id',
  })
  .meta({ id: 'PlanWithSteps' });
