import type { ReactElement } from 'react';
import { AppText, PressableScale, Quantity, Row } from '@/components/ui';
import { formatReading } from '@/domain/format/numbers';
import { LEVEL_LABELS, type AssessedReading } from '@/domain/readings/assessReading';
import { PARAMETER_LABELS } from '@/domain/readings/parameters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { ReadingGauge } from './ReadingGauge';
import { StatusBadge } from './StatusBadge';

interface ReadingTileProps {
  reading: AssessedReading;
  onPress: () => void;
}

export function ReadingTile({ reading, onPress }: ReadingTileProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { parameter, value, range, level } = reading;
  const valueText = formatReading(parameter, value);
  const label = `${PARAMETER_LABELS[parameter]} ${`${valueText} ${range.unit}`.trim()}, ${LEVEL_LABELS[level]}`;
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.tile}>
      <AppText variant="small" color="secondary">
        {PARAMETER_LABELS[parameter]}
      </AppText>
      <Row gap="xs" justify="space-between" wrap style={[styles.value, isNarrow && styles.stacked]}>
        <Quantity value={valueText} unit={range.unit} size="display26" />
        <StatusBadge reading={reading} variant="plain" />
      </Row>
      <ReadingGauge reading={reading} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((theme) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
    backgroundColor: theme.raised,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', justifyContent: 'flex-start' },
  value: { flexGrow: 1, rowGap: 0, alignContent: 'flex-start' },
}));
