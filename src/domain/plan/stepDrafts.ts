import { getProduct } from '@/domain/content/catalogue';
import { calculateEffect, getMaxChangePerDose } from '@/domain/doses/doseAmount';
import { countDoses, splitDose, type SplitDose } from '@/domain/doses/splitDose';
import type { AssessedReading } from '@/domain/readings/assessReading';
import { isSanitizerParameter, roundToTenth } from '@/domain/readings/parameters';
import type { Parameter } from '@/domain/types';
import { getIdealMiddle } from '../readings/assessReading';
import type { PlanContext, StepDraft } from './types';

export const MIN_WAIT_MINUTES = 30;

/** Returns one step for each part of `dose`, each starting where the previous one ends. */
export function createDoseSteps(
  dose: SplitDose,
  { parameter, value }: Pick<AssessedReading, 'parameter' | 'value'>,
  { tub }: Pick<PlanContext, 'tub'>,
): StepDraft[] {
  const { product, amount, doseCount, changePerDose } = dose;
  const effect = calculateEffect(product, tub, amount);
  // Rounding to 5 g moves a sanitizer visibly, so its steps show the rounded amount's effect.
  const stepChange = isSanitizerParameter(parameter) ? effect : Math.sign(effect) * changePerDose;
  return Array.from({ length: doseCount }, (_, index) => ({
    kind: 'dose',
    title: product.name,
    instruction: product.usage,
    productId: product.id,
    amount,
    unit: product.doseUnit,
    parameter,
    fromValue: roundToTenth(value + index * stepChange),
    toValue: roundToTenth(value + (index + 1) * stepChange),
    waitMinutes: Math.max(product.waitMinutes, MIN_WAIT_MINUTES),
  }));
}

/** Uses the fewest capped doses that reach the ideal range, and within them aims at its middle. */
export function createCorrectionSteps(
  productId: string,
  reading: AssessedReading,
  context: PlanContext,
  maxDoseCount = Infinity,
): StepDraft[] {
  const product = getProduct(context.content, productId);
  const { value, range, level } = reading;
  const nearestIdealValue = level === 'low' ? range.idealLow : range.idealHigh;
  const doseCount = Math.min(countDoses(product, nearestIdealValue - value), maxDoseCount);
  const change = Math.min(
    Math.abs(getIdealMiddle(range) - value),
    doseCount * getMaxChangePerDose(product),
  );
  return createDoseSteps(splitDose(product, context.tub, change, doseCount), reading, context);
}

/** Creates a step that the user carries out without a product. */
export function createActionStep(
  parameter: Parameter,
  title: string,
  instruction: string,
  waitMinutes = MIN_WAIT_MINUTES,
): StepDraft {
  return { kind: 'action', parameter, title, instruction, waitMinutes };
}

/** Creates a step that explains why a reading gets no dose in this plan. */
export function createNoteStep(
  parameter: Parameter,
  title: string,
  instruction: string,
): StepDraft {
  return { ...createActionStep(parameter, title, instruction), kind: 'note' };
}
