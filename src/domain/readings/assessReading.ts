import { getRange, type Catalogue } from '@/domain/content/catalogue';
import type { Parameter, ParameterRange, Readings } from '@/domain/types';
import { convertToTenths, getReading, PARAMETERS } from './parameters';

const AMBER_MARGIN_PERCENT = 20;

export type ReadingLevel = 'low' | 'ideal' | 'high';
export type ReadingStatus = 'green' | 'amber' | 'red';

export interface AssessedReading {
  parameter: Parameter;
  value: number;
  range: ParameterRange;
  level: ReadingLevel;
  status: ReadingStatus;
}

export const LEVEL_LABELS: Record<ReadingLevel, string> = {
  low: 'Low',
  ideal: 'Ideal',
  high: 'High',
};

export function getIdealMiddle(range: ParameterRange): number {
  return (range.idealLow + range.idealHigh) / 2;
}

/** The bounds of the ideal range and of the amber margin are inclusive. */
export function assessValue(value: number, range: ParameterRange): AssessedReading {
  const reading = { parameter: range.parameter, value, range };
  const valueTenths = convertToTenths(value);
  const lowTenths = convertToTenths(range.idealLow);
  const highTenths = convertToTenths(range.idealHigh);
  const distanceTenths = Math.max(lowTenths - valueTenths, valueTenths - highTenths);
  if (distanceTenths <= 0) return { ...reading, level: 'ideal', status: 'green' };

  const isWithinMargin = distanceTenths * 100 <= (highTenths - lowTenths) * AMBER_MARGIN_PERCENT;
  return {
    ...reading,
    level: valueTenths < lowTenths ? 'low' : 'high',
    status: isWithinMargin ? 'amber' : 'red',
  };
}

/** Returns undefined when `parameter` was not tested. */
export function assessReading(
  readings: Readings,
  parameter: Parameter,
  catalogue: Catalogue,
): AssessedReading | undefined {
  const value = getReading(readings, parameter);
  return value === undefined ? undefined : assessValue(value, getRange(catalogue, parameter));
}

/** Assesses every tested parameter, in display order. */
export function assessReadings(readings: Readings, catalogue: Catalogue): AssessedReading[] {
  return PARAMETERS.flatMap((parameter) => assessReading(readings, parameter, catalogue) ?? []);
}
