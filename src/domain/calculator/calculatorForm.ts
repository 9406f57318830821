import { object, string, type ObjectSchema, type StringSchema } from 'yup';
import { getRange, type Catalogue } from '@/domain/content/catalogue';
import { estimateFreeChlorine, type WaterState } from '@/domain/doses/waterState';
import { formatReading } from '@/domain/format/numbers';
import { parseNumberInput } from '@/domain/format/parseNumberInput';
import { SHOCK_TARGET_PPM } from '@/domain/plan/sanitizerSteps';
import { getIdealMiddle } from '@/domain/plan/stepDrafts';
import { assessReading } from '@/domain/readings/assessReading';
import { createReadingSchema } from '@/domain/readings/waterTestForm';
import type { ParameterRange, Product } from '@/domain/types';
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

/** Returns the change that corrects the current test, or else the effect of one catalogue dose. */
function getDefaultChange(
  product: Product,
  parameter: AdjustableParameter,
  water: WaterState,
): number {
  const reading = assessReading(water.currentTest ?? {}, parameter, water.content);
  if (product.kind === 'shock') {
    return Math.max(SHOCK_TARGET_PPM - (estimateFreeChlorine(water) ?? 0), MIN_CHANGE);
  }
  if (reading?.level === (isLoweringProduct(product) ? 'high' : 'low')) {
    return Math.abs(getIdealMiddle(reading.range) - reading.value);
  }
  return Math.abs(product.effectPerDose ?? 0);
}

/** Prefills the form from the current test. An ideal reading is its own target. */
export function createDefaultForm(subject: CalculatorSubject, water: WaterState): CalculatorForm {
  const form = { currentValue: '', targetValue: '', change: '', ph: '' };
  const parameter = getSubjectParameter(subject);
  if (!parameter) return form;

  const { currentTest, content } = water;
  const reading = assessReading(currentTest ?? {}, parameter, content);
  if (reading) form.currentValue = formatReading(parameter, reading.value);
  if (currentTest?.ph !== undefined) form.ph = formatReading('ph', currentTest.ph);

  if (subject.mode === 'product') {
    form.change = formatReading(parameter, getDefaultChange(subject.product, parameter, water));
  } else {
    const middle = getIdealMiddle(getRange(content, parameter));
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
