import type { WaterState } from '@/domain/doses/waterState';
import { createIncompleteResult } from './advice';
import { calculateProductDose } from './calculateProductDose';
import { calculateReadingDose } from './calculateReadingDose';
import {
  createCalculatorSchema,
  isLoweringAlkalinity,
  parseCalculatorForm,
  type CalculatorForm,
} from './calculatorForm';
import { getSubjectParameter } from './subjects';
import type { CalculatorResult, CalculatorSubject } from './types';

/** Returns no dose while a visible field of `form` is invalid. */
export function calculateResult(
  subject: CalculatorSubject,
  form: Partial<CalculatorForm>,
  water: WaterState,
): CalculatorResult {
  const input = parseCalculatorForm(form);
  const visibleForm = isLoweringAlkalinity(subject, input) ? form : { ...form, ph: '' };
  const schema = createCalculatorSchema(water.content, getSubjectParameter(subject));
  if (!schema.isValidSync(visibleForm)) return createIncompleteResult('Check the numbers above.');

  return subject.mode === 'reading'
    ? calculateReadingDose(subject.parameter, input, water)
    : calculateProductDose(subject.product, input, water);
}
