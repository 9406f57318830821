import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';
import { Column } from '@/components/ui';
import { downsamplePoints, findNearestPoint, type TrendPoint } from '@/domain/history/trendSeries';
import type { ParameterRange } from '@/domain/types';
import { PAGE_MARGIN } from '@/theme/metrics';
import { ChartAxes } from './ChartAxes';
import { buildChartLayout, CHART_HEIGHT } from './chartLayout';
import { ChartLegend } from './ChartLegend';
import { ChartCursor, RefillMarks, TrendLine } from './ChartMarks';
import { ScrubArea } from './ScrubArea';
import { TrendReadout } from './TrendReadout';

/** About one point for every two pixels of a phone's plot. */
const MAX_PLOTTED_POINT_COUNT = 150;

/** More refill marks than this would merge into one bar, so none is drawn. */
const MAX_REFILL_MARK_COUNT = 30;

/** The page margin, and the border and padding of the card. */
const ESTIMATED_SIDE_INSET = PAGE_MARGIN + 15;

interface TrendChartProps {
  /** Sorted oldest first, and not empty. */
  points: readonly TrendPoint[];
  range: ParameterRange;
  refillTimes: readonly Date[];
  /** Spoken in place of the drawing. */
  summary: string;
  now: Date;
}

/** The readout shows the latest reading until the user touches another. */
export function TrendChart({
  points,
  range,
  refillTimes,
  summary,
  now,
}: TrendChartProps): ReactElement {
  // Starting from an estimate draws the chart in the first frame, before it is measured.
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * ESTIMATED_SIDE_INSET);
  const [selectedTestId, setSelectedTestId] = useState<string>();

  const plottedPoints = downsamplePoints(points, MAX_PLOTTED_POINT_COUNT);
  const layout = buildChartLayout(plottedPoints, range, now, width);
  const [startMs, endMs] = layout.timeDomain;
  const plottedRefillTimes = refillTimes.filter((time) => time.getTime() >= startMs);
  const hasRefillMarks =
    plottedRefillTimes.length > 0 && plottedRefillTimes.length <= MAX_REFILL_MARK_COUNT;
  const selectedPoint =
    plottedPoints.find((point) => point.testId === selectedTestId) ??
    findNearestPoint(plottedPoints, endMs);

  return (
    <Column gap="sm">
      <TrendReadout point={selectedPoint} range={range} now={now} />
      <ScrubArea
        accessible
        role="img"
        aria-label={summary}
        style={styles.chart}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onScrub={(x) =>
          setSelectedTestId(findNearestPoint(plottedPoints, layout.getTimeMs(x)).testId)
        }
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <ChartAxes layout={layout} range={range} />
            {hasRefillMarks && <RefillMarks layout={layout} refillTimes={plottedRefillTimes} />}
            <TrendLine layout={layout} range={range} points={plottedPoints} />
            <ChartCursor layout={layout} range={range} point={selectedPoint} />
          </Svg>
        )}
      </ScrubArea>
      <ChartLegend range={range} hasRefills={hasRefillMarks} />
    </Column>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
