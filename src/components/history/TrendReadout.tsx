import type { ReactElement } from 'react';
import { StatusBadge } from '@/components/readings/StatusBadge';
import { AppText, Column, Quantity, Row } from '@/components/ui';
import { formatDayAndTime } from '@/domain/format/dates';
import { formatReading } from '@/domain/format/numbers';
import type { TrendPoint } from '@/domain/history/trendSeries';
import { assessValue } from '@/domain/readings/assessReading';
import type { ParameterRange } from '@/domain/types';

interface TrendReadoutProps {
  point: TrendPoint;
  range: ParameterRange;
  now: Date;
}

/** Its height does not depend on `point`, so the chart stays still under the finger. */
export function TrendReadout({ point, range, now }: TrendReadoutProps): ReactElement {
  return (
    <Row accessible align="flex-start" testID="trend-readout">
      <Column fill>
        <Quantity
          value={formatReading(range.parameter, point.value)}
          unit={range.unit}
          size="display26"
        />
        <AppText variant="small" color="secondary" numberOfLines={1}>
          {formatDayAndTime(new Date(point.timeMs), now)}
        </AppText>
      </Column>
      <StatusBadge reading={assessValue(point.value, range)} />
    </Row>
  );
}
