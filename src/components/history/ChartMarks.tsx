import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Polyline } from 'react-native-svg';
import type { TrendPoint } from '@/domain/history/trendSeries';
import { assessValue } from '@/domain/readings/assessReading';
import type { ParameterRange } from '@/domain/types';
import { useTheme } from '@/theme/useTheme';
import type { ChartLayout } from './chartLayout';

/** Above these counts the dots would hide the line, and the refill lines would hide both. */
const MAX_DOT_COUNT = 40;
const MAX_REFILL_LINE_COUNT = 8;

const DOT_RADIUS = 4.5;
const SELECTED_DOT_RADIUS = 7;

/** A drop, 7 wide and 10 high, drawn down from its tip. */
const DROP_PATH = 'c2 2.6 3.5 4.4 3.5 6.5a3.5 3.5 0 0 1 -7 0c0 -2.1 1.5 -3.9 3.5 -6.5z';

interface PointProps {
  layout: ChartLayout;
  range: ParameterRange;
  point: TrendPoint;
}

function Dot({ layout, range, point, radius }: PointProps & { radius: number }): ReactElement {
  const theme = useTheme();
  return (
    <Circle
      cx={layout.getX(point.timeMs)}
      cy={layout.getY(point.value)}
      r={radius}
      fill={theme.tones[assessValue(point.value, range).status].mark}
      stroke={theme.card}
      strokeWidth={1.5}
    />
  );
}

interface TrendLineProps extends Omit<PointProps, 'point'> {
  points: readonly TrendPoint[];
}

export function TrendLine({ layout, range, points }: TrendLineProps): ReactElement {
  const theme = useTheme();
  const hasDots = points.length <= MAX_DOT_COUNT;
  return (
    <G>
      <Polyline
        points={points
          .map((point) => `${layout.getX(point.timeMs)},${layout.getY(point.value)}`)
          .join(' ')}
        fill="none"
        stroke={theme.tones.accent.mark}
        strokeWidth={hasDots ? 2.25 : 1.5}
        strokeLinejoin="round"
      />
      {hasDots &&
        points.map((point) => (
          <Dot key={point.testId} layout={layout} range={range} point={point} radius={DOT_RADIUS} />
        ))}
    </G>
  );
}

export function ChartCursor({ layout, range, point }: PointProps): ReactElement {
  const theme = useTheme();
  const x = layout.getX(point.timeMs);
  return (
    <G>
      <Line
        x1={x}
        x2={x}
        y1={layout.plot.top}
        y2={layout.plot.bottom}
        stroke={theme.secondaryText}
        strokeDasharray="3 3"
      />
      <Dot layout={layout} range={range} point={point} radius={SELECTED_DOT_RADIUS} />
    </G>
  );
}

interface RefillMarksProps {
  layout: ChartLayout;
  refillTimes: readonly Date[];
}

export function RefillMarks({ layout, refillTimes }: RefillMarksProps): ReactElement {
  const theme = useTheme();
  const xPositions = refillTimes.map((time) => layout.getX(time.getTime()));
  const { top, bottom } = layout.plot;
  return (
    <G>
      {xPositions.length <= MAX_REFILL_LINE_COUNT && (
        <Path
          d={xPositions.map((x) => `M${x} ${top}V${bottom}`).join('')}
          stroke={theme.strongBorder}
        />
      )}
      <Path
        d={xPositions.map((x) => `M${x} 0${DROP_PATH}`).join('')}
        fill={theme.tones.accent.mark}
      />
    </G>
  );
}
