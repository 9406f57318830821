import { startOfDay } from 'date-fns/startOfDay';
import { subMonths } from 'date-fns/subMonths';

export type TrendPeriod = 'month' | 'quarter' | 'year' | 'all';

interface TrendPeriodDefinition {
  label: string;
  /** Completes a sentence such as "No pH readings …". */
  phrase: string;
  /** Absent for an unbounded period. */
  monthCount?: number;
}

export const TREND_PERIODS: Record<TrendPeriod, TrendPeriodDefinition> = {
  month: { label: 'Month', phrase: 'in the last month', monthCount: 1 },
  quarter: { label: '3 months', phrase: 'in the last 3 months', monthCount: 3 },
  year: { label: 'Year', phrase: 'in the last year', monthCount: 12 },
  all: { label: 'All', phrase: 'so far' },
};

/** The replica loads these months at start, so the chart opens without a storage read. */
export const DEFAULT_TREND_PERIOD: TrendPeriod = 'quarter';

/** Returns undefined for an unbounded period. */
export function getPeriodStart(period: TrendPeriod, now: Date): Date | undefined {
  const { monthCount } = TREND_PERIODS[period];
  return monthCount === undefined ? undefined : startOfDay(subMonths(now, monthCount));
}
