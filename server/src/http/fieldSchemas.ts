import { z } from 'zod';

const YEAR_MESSAGE = 'Expected a year from 1900 to 2999';

function hasSupportedYear(isoDate: string): boolean {
  return isoDate >= '1900' && isoDate < '3000';
}

export const idSchema = z.uuid().toLowerCase();
export const contentIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);
export const timestampSchema = z.iso
  .datetime({ abort: true })
  .refine(hasSupportedYear, YEAR_MESSAGE)
  .overwrite((timestamp) => new Date(timestamp).toISOString());
export const dateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, YEAR_MESSAGE);
export const sanitizerSchema = z.enum(['chlorine', 'bromine']).meta({ id: 'Sanitizer' });
export const doseUnitSchema = z.enum(['g', 'ml']).meta({ id: 'DoseUnit' });
export const waitMinutesSchema = z.int().min(0).max(10_080);
export const parameterSchema = z
  .enum(['ph', 'totalAlkalinity', 'calciumHardness', 'freeChlorine', 'combinedChlorine', 'bromine'])
  .meta({ id: 'Parameter' });

/** `maxLength` counts code points, so it admits every text that fits the app's UTF-16 limit. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .refine((text) => text.trim() !== '', 'Expected a character other than whitespace')
    .refine((text) => !text.includes('\0'), 'Contains a NUL character')
    .refine((text) => text.isWellFormed(), 'Contains a lone surrogate');
}
