import { date, object, string, type ObjectSchema, type StringSchema } from 'yup';
import { getRange, type Catalogue } from '@/domain/content/catalogue';
import { formatReading } from '@/domain/format/numbers';
import { parseNumberInput } from '@/domain/format/parseNumberInput';
import type { ParameterRange, Readings, Sanitizer, WaterTest } from '@/domain/types';
import { parseOptionalText } from '../textFields';
import { PARAMETER_LABELS } from './parameters';

const MAX_NOTES_LENGTH = 2000;

export type ReadingField = keyof Readings;

export type WaterTestForm = Record<ReadingField, string> & {
  notes: string;
  /** Undefined means the moment of saving. */
  testedAt?: Date;
};

export const READING_FIELD_LABELS: Record<ReadingField, string> = {
  ...PARAMETER_LABELS,
  totalChlorine: 'Total chlorine',
};

const READING_FIELDS: readonly ReadingField[] = [
  'totalAlkalinity',
  'ph',
  'freeChlorine',
  'bromine',
  'calciumHardness',
  'totalChlorine',
];

/** Returns the fields for this sanitizer, plus those that an edited test has from before a switch. */
export function listReadingFields(sanitizer: Sanitizer, editedTest?: Readings): ReadingField[] {
  const otherFields: ReadingField[] =
    sanitizer === 'chlorine' ? ['bromine'] : ['freeChlorine', 'totalChlorine'];
  return READING_FIELDS.filter(
    (field) => !otherFields.includes(field) || editedTest?.[field] !== undefined,
  );
}

/** Total chlorine has no range of its own and is entered on the scale of free chlorine. */
export function getFieldRange(catalogue: Catalogue, field: ReadingField): ParameterRange {
  return getRange(catalogue, field === 'totalChlorine' ? 'freeChlorine' : field);
}

/** Returns the value of `text` if the field accepts it. */
export function parseAcceptedReading(
  text: string,
  { min, max }: ParameterRange,
): number | undefined {
  const value = parseNumberInput(text);
  return value !== undefined && value >= min && value <= max ? value : undefined;
}

export function createReadingSchema(
  catalogue: Catalogue,
  field: ReadingField,
): StringSchema<string> {
  const range = getFieldRange(catalogue, field);
  const label = READING_FIELD_LABELS[field];
  const limits =
    field === 'ph'
      ? `${formatReading('ph', range.min)}–${formatReading('ph', range.max)}`
      : `${range.min}–${range.max} ${range.unit}`;
  return string()
    .defined()
    .test('reading', (text, { createError }) => {
      const value = parseNumberInput(text);
      if (value === undefined || parseAcceptedReading(text, range) !== undefined) return true;
      return createError({
        message: Number.isNaN(value)
          ? `${label} must be a number, like ${range.idealLow}`
          : `${label} must be ${limits}`,
      });
    });
}

function isTotalChlorineConsistent(totalText: string, freeText: string): boolean {
  const [total = NaN, free = NaN] = [totalText, freeText].map(parseNumberInput);
  return Number.isNaN(total) || Number.isNaN(free) || total >= free;
}

export function createWaterTestSchema(
  catalogue: Catalogue,
  getNow: () => Date,
): ObjectSchema<WaterTestForm> {
  return object({
    ph: createReadingSchema(catalogue, 'ph'),
    totalAlkalinity: createReadingSchema(catalogue, 'totalAlkalinity'),
    calciumHardness: createReadingSchema(catalogue, 'calciumHardness'),
    freeChlorine: createReadingSchema(catalogue, 'freeChlorine'),
    bromine: createReadingSchema(catalogue, 'bromine'),
    totalChlorine: createReadingSchema(catalogue, 'totalChlorine').test(
      'consistent',
      "Total chlorine can't be lower than free chlorine",
      (text, { parent }) => isTotalChlorineConsistent(text, parent.freeChlorine),
    ),
    notes: string().defined().max(MAX_NOTES_LENGTH, 'Notes can be up to 2,000 characters'),
    testedAt: date().test(
      'past',
      "The time of the test can't be in the future",
      (testedAt) => !testedAt || testedAt <= getNow(),
    ),
  });
}

export function hasAnyReading(form: Partial<WaterTestForm>): boolean {
  return READING_FIELDS.some((field) => form[field]?.trim());
}

export function haveSameReadings(first: Readings, second: Readings): boolean {
  return READING_FIELDS.every((field) => first[field] === second[field]);
}

export function createFormValues(test?: WaterTest): WaterTestForm {
  const texts = Object.fromEntries(
    READING_FIELDS.map((field) => [field, String(test?.[field] ?? '')]),
  ) as Record<ReadingField, string>;
  return { ...texts, notes: test?.notes ?? '', testedAt: test && new Date(test.testedAt) };
}

/** Converts a valid form to the fields of a water test. */
export function parseFormValues(
  form: WaterTestForm,
  now: Date,
): Readings & Pick<WaterTest, 'notes' | 'testedAt'> {
  const readings: Readings = Object.fromEntries(
    READING_FIELDS.map((field) => [field, parseNumberInput(form[field])]),
  );
  return {
    ...readings,
    notes: parseOptionalText(form.notes),
    testedAt: (form.testedAt ?? now).toISOString(),
  };
}
