import { string, type StringSchema } from 'yup';

const MAX_REGION_LENGTH = 60;

/** Trims the text and accepts an empty string. `label` starts the error message. */
export function createTextSchema(label: string, maxLength: number): StringSchema<string> {
  return string().trim().defined().max(maxLength, `${label} can be up to ${maxLength} characters`);
}

export const regionSchema = createTextSchema('Postcode or region', MAX_REGION_LENGTH);

/** A record omits an optional text field instead of storing an empty string. */
export function parseOptionalText(text: string): string | undefined {
  return text.trim() || undefined;
}
