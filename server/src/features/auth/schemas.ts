import { z } from 'zod';
import { unitsSchema, userSchema } from '../account/schemas';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./, 'Expected a dot in the domain'))
  .meta({ format: 'email' });

// The minimum counts UTF-16 code units, as the app does. Zod's min() counts code points.
const passwordSchema = z
  .string()
  .max(128)
  .refine((password) => password.length >= 8, 'Expected at least 8 characters')
  .meta({ minLength: 8 });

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

export type RegisterRequest = z.infer<typeof registerRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type ResetConfirmRequest = z.infer<typeof resetConfirmRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
