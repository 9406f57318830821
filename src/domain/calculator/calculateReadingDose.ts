import { getProduct, PRODUCT_IDS, RAISING_PRODUCT_IDS } from '@/domain/content/catalogue';
import type { WaterState } from '@/domain/doses/waterState';
import {
  buildReplaceWaterStep,
  buildHighSanitizerStep,
  TAP_WATER_HARDNESS_PPM,
} from '@/domain/plan/highReadings';
import { roundToTenth } from '@/domain/readings/parameters';
import {
  createAdvice,
  createIncompleteResult,
  ON_TARGET_ADVICE,
  UNREACHABLE_HARDNESS_ADVICE,
} from './advice';
import { calculateProductDose } from './calculateProductDose';
import type { AdjustableParameter, CalculatorInput, CalculatorResult } from './types';

const LOWERING_PRODUCT_IDS: Partial<Record<AdjustableParameter, string>> = {
  totalAlkalinity: PRODUCT_IDS.alkalinityDown,
  ph: PRODUCT_IDS.phDown,
};

/** Chooses the product that moves `parameter` to the target, or explains what to do without one. */
export function calculateReadingDose(
  parameter: AdjustableParameter,
  { currentValue, targetValue, ph }: CalculatorInput,
  water: WaterState,
): CalculatorResult {
  if (currentValue === undefined)
    return createIncompleteResult('Enter the reading from your test.');
  if (targetValue === undefined) return createIncompleteResult('Enter the reading that you want.');

  const change = roundToTenth(targetValue - currentValue);
  if (change === 0) return ON_TARGET_ADVICE;

  const productId = (change > 0 ? RAISING_PRODUCT_IDS : LOWERING_PRODUCT_IDS)[parameter];
  if (productId) {
    const input = { change: Math.abs(change), currentValue, ph };
    return calculateProductDose(getProduct(water.content, productId), input, water);
  }

  if (parameter !== 'calciumHardness') {
    const { title, instruction } = buildHighSanitizerStep({ parameter }, water.tub);
    return createAdvice(title, instruction);
  }
  if (targetValue <= TAP_WATER_HARDNESS_PPM) return UNREACHABLE_HARDNESS_ADVICE;
  const { title, instruction, toValue = 0 } = buildReplaceWaterStep(currentValue, targetValue);
  return createAdvice(title, `${instruction} Expect about ${toValue} ppm afterwards.`);
}
