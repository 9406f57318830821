import { assessValue } from '@/domain/readings/assessReading';
import type { ParameterRange, Product } from '@/domain/types';
import { calculateEffect, type DosedTub } from './doseAmount';
import { splitDose, type SplitDose } from './splitDose';

/**
 * Raises a sanitizer from `fromValue` to `toValue`. Rounding to 5 g can miss a narrow ideal range;
 * two half doses round more finely, so they are used when one dose would miss it.
 */
export function calculateSanitizerDose(
  product: Product,
  tub: DosedTub,
  range: ParameterRange,
  fromValue: number,
  toValue: number,
): SplitDose {
  const singleDose = splitDose(product, tub, toValue - fromValue);
  const reachedValue = fromValue + calculateEffect(product, tub, singleDose.amount);
  const missesRange =
    assessValue(toValue, range).level === 'ideal' &&
    assessValue(reachedValue, range).level !== 'ideal';
  return missesRange ? splitDose(product, tub, toValue - fromValue, 2) : singleDose;
}
