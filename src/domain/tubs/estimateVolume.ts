import { parseNumberInput } from '@/domain/format/parseNumberInput';
import type { Units } from '@/domain/types';
import { describeVolumeLimits, isVolumeAccepted } from './volumeInput';

export type TubShape = 'rectangular' | 'round';
export type Dimension = 'length' | 'width' | 'depth';

export interface Measurements extends Record<Dimension, string> {
  shape: TubShape;
}

export const LENGTH_UNIT_LABELS: Record<Units, string> = { metric: 'cm', imperial: 'in' };
export const LENGTH_UNIT_NAMES: Record<Units, string> = {
  metric: 'centimetres',
  imperial: 'inches',
};

const DIMENSION_LABELS: Record<Dimension, string> = {
  length: 'Length',
  width: 'Width',
  depth: 'Depth',
};
const CENTIMETRES_PER_UNIT: Record<Units, number> = { metric: 1, imperial: 2.54 };
const CUBIC_CENTIMETRES_PER_LITRE = 1000;
const ROUNDING_STEP_LITRES = 10;

/** The length of a round tub is its diameter, which is also its width. */
export function listDimensions(shape: TubShape): Dimension[] {
  return shape === 'round' ? ['length', 'depth'] : ['length', 'width', 'depth'];
}

export function getDimensionLabel(dimension: Dimension, shape: TubShape): string {
  return shape === 'round' && dimension === 'length' ? 'Across' : DIMENSION_LABELS[dimension];
}

/** Returns litres to the nearest 10, or NaN while a dimension is empty or not a number. */
export function estimateVolume(measurements: Measurements, units: Units): number {
  function getCentimetres(dimension: Dimension): number {
    return (parseNumberInput(measurements[dimension]) ?? NaN) * CENTIMETRES_PER_UNIT[units];
  }

  const area =
    measurements.shape === 'round'
      ? (getCentimetres('length') ** 2 * Math.PI) / 4
      : getCentimetres('length') * getCentimetres('width');
  const litres = (area * getCentimetres('depth')) / CUBIC_CENTIMETRES_PER_LITRE;
  return Math.round(litres / ROUNDING_STEP_LITRES) * ROUNDING_STEP_LITRES;
}

/** An empty dimension is not an error. */
export function findEstimateError(measurements: Measurements, units: Units): string | undefined {
  const invalidDimension = listDimensions(measurements.shape).find((dimension) =>
    Number.isNaN(parseNumberInput(measurements[dimension])),
  );
  if (invalidDimension) {
    return `${getDimensionLabel(invalidDimension, measurements.shape)} must be a number`;
  }

  const litres = estimateVolume(measurements, units);
  if (Number.isNaN(litres) || isVolumeAccepted(litres)) return undefined;
  return `${describeVolumeLimits(units)}. Are all measurements in ${LENGTH_UNIT_NAMES[units]}?`;
}
