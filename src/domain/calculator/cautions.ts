import { getRange } from '@/domain/content/catalogue';
import { findValidTest, type WaterState } from '@/domain/doses/waterState';
import { formatIdealRange, formatReading } from '@/domain/format/numbers';
import { assessReading, assessValue } from '@/domain/readings/assessReading';
import type { Product } from '@/domain/types';
import { isLoweringProduct } from './subjects';
import type { AdjustableParameter } from './types';

export const LINE_CLEANER_CAUTION = 'Add this only when you are about to drain the tub.';

/** Warns when `endValue` lies beyond the ideal range in the direction that the product works. */
export function listOvershootCautions(
  product: Product,
  parameter: AdjustableParameter,
  endValue: number | undefined,
  { content }: WaterState,
): string[] {
  if (endValue === undefined || product.kind === 'shock') return [];
  const range = getRange(content, parameter);
  const isLowering = isLoweringProduct(product);
  if (assessValue(endValue, range).level !== (isLowering ? 'low' : 'high')) return [];
  return [
    `This ends at ${formatReading(parameter, endValue)}, ${isLowering ? 'below' : 'above'} the ideal ${formatIdealRange(range)}.`,
  ];
}

export function listOrderCautions(parameter: AdjustableParameter, water: WaterState): string[] {
  const alkalinity = assessReading(findValidTest(water) ?? {}, 'totalAlkalinity', water.content);
  if (parameter !== 'ph' || !alkalinity || alkalinity.level === 'ideal') return [];
  return [`Your alkalinity is ${alkalinity.level}. Fix that first, because it moves pH too.`];
}
