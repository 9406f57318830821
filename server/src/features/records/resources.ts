import type { z } from 'zod';
import { taskCompletionSchema } from '../completions/schemas';
import { doseRecordSchema } from '../doses/schemas';
import { planWithStepsSchema } from '../plans/schemas';
import type { Entity } from '../sync/schemas';
import { tubSchema } from '../tubs/schemas';
import { waterTestSchema } from '../water-tests/schemas';

export interface ResourceBody {
  id: string;
  /** Only a plan has steps. */
  steps?: object[];
}

/** An entity with REST routes under `/<entity>`. */
export interface Resource {
  entity: Exclude<Entity, 'settings' | 'steps'>;
  schema: z.ZodType<ResourceBody>;
  /** Lists are sorted by this field, newest first. */
  sortField: string;
}

export const RESOURCES: readonly Resource[] = [
  { entity: 'tubs', schema: tubSchema, sortField: 'createdAt' },
  { entity: 'tests', schema: waterTestSchema, sortField: 'testedAt' },
  { entity: 'plans', schema: planWithStepsSchema, sortField: 'createdAt' },
  { entity: 'completions', schema: taskCompletionSchema, sortField: 'weekStart' },
  { entity: 'doses', schema: doseRecordSchema, sortField: 'addedAt' },
];
