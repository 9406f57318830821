import { formatCount, formatIdealRange, formatReading } from '@/domain/format/numbers';
import { assessValue, LEVEL_LABELS } from '@/domain/readings/assessReading';
import { PARAMETER_LABELS } from '@/domain/readings/parameters';
import type { ParameterRange } from '@/domain/types';
import { TREND_PERIODS, type TrendPeriod } from './trendPeriods';
import { findExtremes, type TrendPoint } from './trendSeries';

/** Returns the text that a screen reader speaks in place of the chart. */
export function describeTrend(
  points: readonly TrendPoint[],
  range: ParameterRange,
  period: TrendPeriod,
): string {
  const { parameter } = range;
  const readingCount = formatCount(points.length, 'reading');
  const opening = `${PARAMETER_LABELS[parameter]} chart: ${readingCount} ${TREND_PERIODS[period].phrase}.`;
  const latest = points.at(-1);
  if (!latest) return opening;

  const formatPoint = (point: TrendPoint): string => formatReading(parameter, point.value);
  const { lowest, highest } = findExtremes(points);
  const latestLevel = LEVEL_LABELS[assessValue(latest.value, range).level].toLowerCase();
  const idealPoints = points.filter((point) => assessValue(point.value, range).level === 'ideal');
  return [
    opening,
    `Latest ${formatPoint(latest)}, ${latestLevel}.`,
    points.length > 1 && `Lowest ${formatPoint(lowest)}, highest ${formatPoint(highest)}.`,
    `${idealPoints.length} in the ideal range of ${formatIdealRange(range)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
