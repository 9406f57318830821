import type { ReactElement } from 'react';
import { G, Rect, Text } from 'react-native-svg';
import { formatReading } from '@/domain/format/numbers';
import { formatTimeTick, listValueTicks } from '@/domain/history/trendAxes';
import type { ParameterRange } from '@/domain/types';
import { FONTS } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import { CHART_HEIGHT, type ChartLayout } from './chartLayout';

const LABEL_FONT = { fontFamily: FONTS.regular, fontSize: 12 };

/** The distance from the vertical centre of a label to its baseline. */
const BASELINE_OFFSET = 4;

const BAND_RADIUS = 8;

interface ChartAxesProps {
  layout: ChartLayout;
  range: ParameterRange;
}

/** The ideal band and the tick labels of both axes. */
export function ChartAxes({ layout, range }: ChartAxesProps): ReactElement {
  const theme = useTheme();
  const { plot, timeDomain, valueDomain, getY } = layout;
  const [startMs, endMs] = timeDomain;
  const timeTicks = [
    { anchor: 'start', x: plot.left, timeMs: startMs },
    { anchor: 'middle', x: (plot.left + plot.right) / 2, timeMs: (startMs + endMs) / 2 },
    { anchor: 'end', x: plot.right, timeMs: endMs },
  ] as const;

  return (
    <G fill={theme.secondaryText}>
      <Rect
        x={plot.left}
        y={getY(range.idealHigh)}
        width={plot.right - plot.left}
        height={getY(range.idealLow) - getY(range.idealHigh)}
        rx={BAND_RADIUS}
        fill={theme.tones.green.tint}
      />
      {listValueTicks(valueDomain, range).map((value) => (
        <Text key={value} {...LABEL_FONT} y={getY(value) + BASELINE_OFFSET}>
          {formatReading(range.parameter, value)}
        </Text>
      ))}
      {timeTicks.map(({ anchor, x, timeMs }) => (
        <Text
          key={anchor}
          {...LABEL_FONT}
          x={x}
          y={CHART_HEIGHT - BASELINE_OFFSET}
          textAnchor={anchor}
        >
          {formatTimeTick(timeMs, timeDomain)}
        </Text>
      ))}
    </G>
  );
}
