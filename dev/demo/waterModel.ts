import type { PlanStep, Readings, Sanitizer } from '@/domain/types';
import type { DrawNumber } from './random';

/** The simulated state of the water, before a test rounds it. */
interface Water {
  ph: number;
  totalAlkalinity: number;
  calciumHardness: number;
  sanitizer: number;
  combinedChlorine: number;
}

const RESTING_PH = 7.6;

export const FRESH_WATER: Water = {
  ph: 7.6,
  totalAlkalinity: 75,
  calciumHardness: 140,
  sanitizer: 2.6,
  combinedChlorine: 0,
};

/** Returns the water a day later. Heavy use consumes the sanitizer and leaves chloramines. */
export function driftWater(water: Water, isHeavyUse: boolean, drawNumber: DrawNumber): Water {
  return {
    ph: water.ph + (RESTING_PH - water.ph) * 0.1 + drawNumber(-0.14, 0.14),
    totalAlkalinity: water.totalAlkalinity - drawNumber(0, 2.4),
    calciumHardness: water.calciumHardness + drawNumber(-3, 2),
    sanitizer: water.sanitizer * (isHeavyUse ? drawNumber(0.3, 0.45) : drawNumber(0.8, 0.95)),
    combinedChlorine: isHeavyUse ? drawNumber(0.7, 1) : drawNumber(0, 0.3),
  };
}

/** Moves the pH part of the way to `targetPh`, so that the newest test continues a trend. */
export function approachPh(water: Water, targetPh = water.ph): Water {
  return { ...water, ph: water.ph + (targetPh - water.ph) * 0.2 };
}

/** Returns the water after the wait of `step`. */
export function applyStep(water: Water, { parameter, toValue, waitMinutes }: PlanStep): Water {
  if (parameter === undefined || toValue === undefined) return water;
  if (parameter !== 'freeChlorine' && parameter !== 'bromine') {
    return { ...water, [parameter]: toValue };
  }
  // Most of a shock dose is consumed during its wait of a day.
  const isShock = waitMinutes >= 24 * 60;
  return { ...water, sanitizer: isShock ? toValue * 0.55 : toValue };
}

function roundTo(value: number, precision: number): number {
  return Number((Math.round(value / precision) * precision).toFixed(1));
}

/** Returns what a drop kit reads. */
export function measureWater(water: Water, sanitizer: Sanitizer): Readings {
  const sanitizerReadings =
    sanitizer === 'bromine'
      ? { bromine: roundTo(water.sanitizer, 0.1) }
      : {
          freeChlorine: roundTo(water.sanitizer, 0.1),
          totalChlorine: roundTo(water.sanitizer + water.combinedChlorine, 0.1),
        };
  return {
    ph: roundTo(water.ph, 0.1),
    totalAlkalinity: roundTo(water.totalAlkalinity, 5),
    calciumHardness: roundTo(water.calciumHardness, 10),
    ...sanitizerReadings,
  };
}
