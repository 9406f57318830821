import { object, string, type ObjectSchema, type StringSchema } from 'yup';
import { getRange, type Catalogue } from '@/domain/content/catalogue';
import { estimateFreeChlorine, type WaterState } from '@/domain/doses/waterState';
import { formatReading } from '@/domain/format/numbers';
import { parseNumberInput } from '@/domain/format/parseNumberInput';
import { assessReading, type AssessedReading } from '@/domain/readings/assessReading';
import { createReadingSchema } from '@/domain/readings/waterTestForm';
import type { ParameterRange, Product, Readings } from '@/domain/types';
import { getIdealMiddle } from '../readings/assessReading';
import { SHOCK_TARGET_PPM } from '../readings/limits';
import { getSubjectParameter, isLoweringProduct } from './subjects';
import type { AdjustableParameter, CalculatorInput, CalculatorSubject } from './types';

const MIN_CHANGE = 0.1;

export type CalculatorForm = Record<keyof CalculatorInput, string>;

function createChangeSchema({ min, max, unit }: ParameterRange): StringSchema<string> {
  return string()
    .defined()
    .test('change', (text, { createError }) => {
      const change = parseNumberInput(text);
      if (change === undefined || (change >= MIN_CHANGE && change <= max - min)) return true;
      const limits = `${MIN_CHANGE}–${max - min} ${unit}`.trim();
      return createError({ message: `The change must be a number in the range ${limits}` });
    });
}

/** A product without an effect shows no fields, so any parameter serves for it. */
export function createCalculatorSchema(
  catalogue: Catalogue,
  parameter: AdjustableParameter = 'ph',
): ObjectSchema<CalculatorForm> {
  return object({
    currentValue: createReadingSchema(catalogue, parameter),
    targetValue: createReadingSchema(catalogue, parameter),
    change: createChangeSchema(getRange(catalogue, parameter)),
    ph: createReadingSchema(catalogue, 'ph'),
  });
}

/** Returns the change that corrects `reading`, or else the effect of one catalogue dose. */
function getDefaultChange(product: Product, reading: AssessedReading | undefined): number {
  if (product.kind === 'shock') {
    return Math.max(SHOCK_TARGET_PPM - (reading?.value ?? 0), MIN_CHANGE);
  }
  if (reading?.level === (isLoweringProduct(product) ? 'high' : 'low')) {
    return Math.abs(getIdealMiddle(reading.range) - reading.value);
  }
  return Math.abs(product.effectPerDose ?? 0);
}

/** Free chlorine includes the doses since the test, so that a shock cannot exceed its target. */
function getDefaultReadings(subject: CalculatorSubject, water: WaterState): Readings {
  const readings: Readings = water.currentTest ?? {};
  if (subject.mode === 'reading' || subject.product.kind !== 'shock') return readings;
  return { ...readings, freeChlorine: estimateFreeChlorine(water) ?? readings.freeChlorine };
}

/** Prefills the form from the current test. An ideal reading is its own target. */
export function createDefaultForm(subject: CalculatorSubject, water: WaterState): CalculatorForm {
  const form = { currentValue: '', targetValue: '', change: '', ph: '' };
  const parameter = getSubjectParameter(subject);
  if (!parameter) return form;

  const readings = getDefaultReadings(subject, water);
  const reading = assessReading(readings, parameter, water.content);
  if (reading) form.currentValue = formatReading(parameter, reading.value);
  if (readings.ph !== undefined) form.ph = formatReading('ph', readings.ph);

  if (subject.mode === 'product') {
    form.change = formatReading(parameter, getDefaultChange(subject.product, reading));
  } else {
    const middle = getIdealMiddle(getRange(water.content, parameter));
    form.targetValue = formatReading(
      parameter,
      reading?.level === 'ideal' ? reading.value : middle,
    );
  }
  return form;
}

export function parseCalculatorForm(form: Partial<CalculatorForm>): CalculatorInput {
  return {
    currentValue: parseNumberInput(form.currentValue ?? ''),
    targetValue: parseNumberInput(form.targetValue ?? ''),
    change: parseNumberInput(form.change ?? ''),
    ph: parseNumberInput(form.ph ?? ''),
  };
}

/** Acid for alkalinity is only safe at a high enough pH, so the form then asks for it. */
export function isLoweringAlkalinity(
  subject: CalculatorSubject,
  { currentValue = NaN, targetValue = NaN }: CalculatorInput,
): boolean {
  if (getSubjectParameter(subject) !== 'totalAlkalinity') return false;
  return subject.mode === 'reading'
    ? targetValue < currentValue
    : isLoweringProduct(subject.product);
}
