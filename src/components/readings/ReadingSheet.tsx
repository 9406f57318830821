import type { ReactElement } from 'react';
import { AppText, Button, Column, Quantity, Row, Sheet } from '@/components/ui';
import { formatIdealRange, formatReading } from '@/domain/format/numbers';
import type { AssessedReading } from '@/domain/readings/assessReading';
import { PARAMETER_LABELS } from '@/domain/readings/parameters';
import { ReadingGauge } from './ReadingGauge';
import { StatusBadge } from './StatusBadge';

interface ReadingSheetProps {
  reading: AssessedReading;
  isVisible: boolean;
  onOpenTrend: () => void;
  onClose: () => void;
}

export function ReadingSheet({
  reading,
  isVisible,
  onOpenTrend,
  onClose,
}: ReadingSheetProps): ReactElement {
  const { parameter, value, range } = reading;
  return (
    <Sheet title={PARAMETER_LABELS[parameter]} isVisible={isVisible} onClose={onClose}>
      <Row justify="space-between">
        <Quantity value={formatReading(parameter, value)} unit={range.unit} size="display38" />
        <StatusBadge reading={reading} />
      </Row>
      <Column gap="xs">
        <ReadingGauge reading={reading} />
        <AppText variant="small" color="secondary">
          {`Ideal ${formatIdealRange(range)}${range.unit === 'ppm' ? ' ppm (parts per million)' : ''}`}
        </AppText>
      </Column>
      <AppText>{range.description}</AppText>
      <Button
        label="See the trend"
        variant="secondary"
        icon="stats-chart-outline"
        onPress={onOpenTrend}
      />
    </Sheet>
  );
}
