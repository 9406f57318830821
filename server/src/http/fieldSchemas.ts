import { z } from 'zod';

export const idSchema = z.uuid();
export const contentIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);
export const timestampSchema = z.iso.datetime();
export const dateSchema = z.iso.date();
export const sanitizerSchema = z.enum(['chlorine', 'bromine']).meta({ id: 'Sanitizer' });
export const doseUnitSchema = z.enum(['g', 'ml']).meta({ id: 'DoseUnit' });
export const waitMinutesSchema = z.int().min(0).max(10_080);
export const parameterSchema = z
  .enum(['ph', 'totalAlkalinity', 'calciumHardness', 'freeChlorine', 'combinedChlorine', 'bromine'])
  .meta({ id: 'Parameter' });

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().min(minLength).max(maxLength);
}
