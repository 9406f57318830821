import { z } from 'zod';
import { errorDetailSchema } from '../../http/errorSchemas';
import { idSchema, timestampSchema } from '../../http/fieldSchemas';
import { settingsSchema } from '../account/schemas';
import { taskCompletionSchema } from '../completions/schemas';
import { doseRecordSchema } from '../doses/schemas';
import { actionPlanSchema, planStepSchema } from '../plans/schemas';
import { tubFieldSchema, tubSchema } from '../tubs/schemas';
import { waterTestSchema } from '../water-tests/schemas';

export const MAX_MUTATION_COUNT = 200;

const upsertShape = { operation: z.literal('upsert') };
const settingsUpsertSchema = z.object({
  ...upsertShape,
  entity: z.literal('settings'),
  record: settingsSchema,
});
const tubUpsertSchema = z.object({ ...upsertShape, entity: z.literal('tubs'), record: tubSchema });
const testUpsertSchema = z.object({
  ...upsertShape,
  entity: z.literal('tests'),
  record: waterTestSchema,
});
const planUpsertSchema = z.object({
  ...upsertShape,
  entity: z.literal('plans'),
  record: actionPlanSchema,
});
const stepUpsertSchema = z.object({
  ...upsertShape,
  entity: z.literal('steps'),
  record: planStepSchema,
});
const completionUpsertSchema = z.object({
  ...upsertShape,
  entity: z.literal('completions'),
  record: taskCompletionSchema,
});
const doseUpsertSchema = z.object({
  ...upsertShape,
  entity: z.literal('doses'),
  record: doseRecordSchema,
});

const deletionSchema = z.object({
  operation: z.literal('delete'),
  entity: z.enum(['tubs', 'tests', 'plans', 'steps', 'completions', 'doses']),
  id: idSchema,
  tubId: idSchema.meta({ description: 'The tub that owned the record. Equals id for a tub.' }),
});

const mutationShape = { mutationId: idSchema };

export const mutationSchema = z
  .discriminatedUnion('operation', [
    z.discriminatedUnion('entity', [
      settingsUpsertSchema.extend(mutationShape),
      tubUpsertSchema.extend({
        ...mutationShape,
        changedFields: z
          .array(tubFieldSchema)
          .max(tubFieldSchema.options.length)
          .optional()
          .meta({ description: 'The fields that this edit changed. Absent means all.' }),
      }),
      testUpsertSchema.extend(mutationShape),
      planUpsertSchema.extend(mutationShape),
      stepUpsertSchema.extend(mutationShape),
      completionUpsertSchema.extend(mutationShape),
      doseUpsertSchema.extend(mutationShape),
    ]),
    deletionSchema.extend(mutationShape),
  ])
  .meta({ id: 'Mutation' });

const changeSchema = z
  .union([
    settingsUpsertSchema,
    tubUpsertSchema,
    testUpsertSchema,
    planUpsertSchema,
    stepUpsertSchema,
    completionUpsertSchema,
    doseUpsertSchema,
    deletionSchema,
  ])
  .meta({ id: 'Change' });

const mutationResultSchema = z
  .object({
    mutationId: z.string(),
    status: z.int().meta({
      description:
        '200: applied, replayed or older than the stored record. 410: the record or its parent is deleted. Any other 4xx: rejected.',
    }),
    error: errorDetailSchema.optional(),
  })
  .meta({ id: 'MutationResult' });

export const syncRequestSchema = z
  .object({
    userId: idSchema,
    cursor: z.int().min(0),
    mutations: z.array(mutationSchema).max(MAX_MUTATION_COUNT),
  })
  .meta({ id: 'SyncRequest' });

/** Leaves each mutation unvalidated, so that an invalid one fails alone. */
export const syncEnvelopeSchema = syncRequestSchema.extend({
  mutations: z
    .array(z.unknown())
    .max(MAX_MUTATION_COUNT)
    .pipe(z.array(z.looseObject({ mutationId: z.string() }))),
});

export const syncResponseSchema = z
  .object({
    results: z.array(mutationResultSchema),
    changes: z.array(changeSchema),
    cursor: z.int(),
    hasMore: z.boolean(),
    serverTime: timestampSchema,
  })
  .meta({ id: 'SyncResponse' });

export type Mutation = z.infer<typeof mutationSchema>;
export type UpsertMutation = Extract<Mutation, { operation: 'upsert' }>;
export type MutationResult = z.infer<typeof mutationResultSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
export type Entity = Mutation['entity'];
