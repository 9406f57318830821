import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../http/fieldSchemas';

export const unitsSchema = z.enum(['metric', 'imperial']).meta({ id: 'Units' });

export const userSchema = z
  .object({ id: idSchema, email: z.string(), createdAt: timestampSchema })
  .meta({ id: 'User' });

export const settingsSchema = z
  .object({
    id: idSchema.meta({ description: 'Equals the id of the user.' }),
    displayName: createTextSchema(60).optional(),
    region: createTextSchema(60).optional(),
    units: unitsSchema,
    remindersOn: z.boolean(),
    reminderDay: z.int().min(0).max(6).meta({ description: '0 is Sunday.' }),
    reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Settings' });
