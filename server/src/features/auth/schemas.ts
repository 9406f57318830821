import { z } from 'zod';
import { unitsSchema, userSchema } from '../account/schemas';

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const passwordSchema = z.string().min(8).max(128);

export const registerRequestSchema = z
  .object({ email: emailSchema, password: passwordSchema, units: unitsSchema.optional() })
  .meta({ id: 'RegisterRequest' });

export const loginRequestSchema = z
  .object({ email: emailSchema, password: z.string().min(1).max(128) })
  .meta({ id: 'LoginRequest' });

export const resetRequestSchema = z.object({ email: emailSchema }).meta({ id: 'ResetRequest' });

export const resetConfirmRequestSchema = z
  .object({ email: emailSchema, code: z.string().regex(/^\d{6}$/), password: passwordSchema })
  .meta({ id: 'ResetConfirmRequest' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
