import { millisecondsInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { convertToTenths, roundToTenth } from '@/domain/readings/parameters';
import type { Parameter, ParameterRange } from '@/domain/types';
import { findExtremes, type TrendPoint } from './trendSeries';

export type Interval = readonly [start: number, end: number];

/** The value axis ends on a multiple of this step. */
const VALUE_STEPS: Record<Parameter, number> = {
  ph: 0.2,
  totalAlkalinity: 10,
  calciumHardness: 25,
  freeChlorine: 1,
  combinedChlorine: 0.5,
  bromine: 1,
};

/** A tick label nearer to another than this fraction of the axis would overlap it. */
const MIN_TICK_GAP_FRACTION = 0.1;

const MIN_TIME_SPAN_MS = millisecondsInWeek;
const MAX_DAY_LABEL_SPAN_MS = 26 * millisecondsInWeek;

/** Maps `value` linearly from the `source` interval to the `target` interval. */
export function scaleLinearly(value: number, source: Interval, target: Interval): number {
  const fraction = (value - source[0]) / (source[1] - source[0]);
  return target[0] + fraction * (target[1] - target[0]);
}

/** Covers the ideal range and every point, with a margin, and is not extended to zero. */
export function getValueDomain(points: readonly TrendPoint[], range: ParameterRange): Interval {
  const step = VALUE_STEPS[range.parameter];
  const { lowest, highest } = findExtremes(points);
  const lowStepCount =
    Math.ceil(convertToTenths(Math.min(lowest.value, range.idealLow)) / convertToTenths(step)) - 1;
  const highStepCount = Math.round(Math.max(highest.value, range.idealHigh) / step) + 1;
  return [roundToTenth(Math.max(lowStepCount, 0) * step), roundToTenth(highStepCount * step)];
}

/** Returns the bounds of the ideal range and of the axis, without those that would overlap. */
export function listValueTicks(domain: Interval, range: ParameterRange): number[] {
  const minGap = (domain[1] - domain[0]) * MIN_TICK_GAP_FRACTION;
  const ticks: number[] = [];
  for (const candidate of [range.idealHigh, range.idealLow, ...domain]) {
    if (ticks.every((tick) => Math.abs(tick - candidate) >= minGap)) ticks.push(candidate);
  }
  return ticks.sort((first, second) => first - second);
}

/** Runs from the oldest point to `now`, and for at least a week. `points` is sorted oldest first. */
export function getTimeDomain(points: readonly TrendPoint[], now: Date): Interval {
  const endMs = Math.max(now.getTime(), points.at(-1)?.timeMs ?? -Infinity);
  return [Math.min(points[0]?.timeMs ?? Infinity, endMs - MIN_TIME_SPAN_MS), endMs];
}

/** Formats "8 Nov" or, on an axis longer than half a year, "Nov 2026". */
export function formatTimeTick(timeMs: number, domain: Interval): string {
  return format(timeMs, domain[1] - domain[0] > MAX_DAY_LABEL_SPAN_MS ? 'MMM yyyy' : 'd MMM');
}
