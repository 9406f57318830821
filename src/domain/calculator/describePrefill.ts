import { findValidTest, sumEffectsSinceTest, type WaterState } from '@/domain/doses/waterState';
import { formatReading } from '@/domain/format/numbers';
import { formatTestAge } from '@/domain/readings/formatTestAge';
import type { AdjustableParameter } from './types';

interface PrefillDescription {
  message: string;
  isOutdated: boolean;
}

/** Says where the prefilled reading comes from. Returns undefined when there is none. */
export function describePrefill(
  parameter: AdjustableParameter,
  water: WaterState,
): PrefillDescription | undefined {
  const { currentTest, now } = water;
  const value = currentTest?.[parameter];
  if (!currentTest || value === undefined) return undefined;

  const source = `Latest test: ${formatReading(parameter, value)} · ${formatTestAge(currentTest, now)}`;
  if (!findValidTest(water)) {
    return { message: `${source}. That is over a day old, so retest first.`, isOutdated: true };
  }
  if (sumEffectsSinceTest(water, parameter) !== 0) {
    return { message: `${source}. A dose has changed it since.`, isOutdated: true };
  }
  return { message: source, isOutdated: false };
}
