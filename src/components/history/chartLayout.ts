import {
  getTimeDomain,
  getValueDomain,
  scaleLinearly,
  type Interval,
} from '@/domain/history/trendAxes';
import type { TrendPoint } from '@/domain/history/trendSeries';
import type { ParameterRange } from '@/domain/types';

export const CHART_HEIGHT = 188;

/** The space around the plot, for the tick labels and the refill marks. */
const PLOT_MARGIN = { top: 14, bottom: 30, left: 34 };

/** Keeps the first and last dots inside the ideal band. */
const PLOT_INSET = 10;

export interface ChartLayout {
  plot: { left: number; right: number; top: number; bottom: number };
  timeDomain: Interval;
  valueDomain: Interval;
  getX: (timeMs: number) => number;
  getY: (value: number) => number;
  getTimeMs: (x: number) => number;
}

export function buildChartLayout(
  points: readonly TrendPoint[],
  range: ParameterRange,
  now: Date,
  width: number,
): ChartLayout {
  const plot = { ...PLOT_MARGIN, right: width, bottom: CHART_HEIGHT - PLOT_MARGIN.bottom };
  const timeDomain = getTimeDomain(points, now);
  const valueDomain = getValueDomain(points, range);
  const xInterval: Interval = [plot.left + PLOT_INSET, plot.right - PLOT_INSET];
  return {
    plot,
    timeDomain,
    valueDomain,
    getX: (timeMs) => scaleLinearly(timeMs, timeDomain, xInterval),
    getY: (value) => scaleLinearly(value, valueDomain, [plot.bottom, plot.top]),
    getTimeMs: (x) => scaleLinearly(x, xInterval, timeDomain),
  };
}
