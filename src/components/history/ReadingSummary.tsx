import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LEVEL_ICONS } from '@/components/readings/StatusBadge';
import { AppText, Icon, Row } from '@/components/ui';
import { formatReading } from '@/domain/format/numbers';
import type { SummaryCell } from '@/domain/history/testSummary';
import { PARAMETER_LABELS, SHORT_PARAMETER_LABELS } from '@/domain/readings/parameters';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** Four cells fit in one row of a 320-point screen at the default text size. */
const MIN_CELL_WIDTH = 61;

function ReadingValue({ reading }: Pick<SummaryCell, 'reading'>): ReactElement {
  return (
    <Row style={useStyles().value}>
      <AppText variant="display17" color={reading?.status ?? 'secondary'}>
        {reading ? formatReading(reading.parameter, reading.value) : '–'}
      </AppText>
      {reading && reading.level !== 'ideal' && (
        <Icon name={LEVEL_ICONS[reading.level]} size={13} color={reading.status} />
      )}
    </Row>
  );
}

/** The readings of a test as small tiles, with combined chlorine on a line of its own. */
export function ReadingSummary({ cells }: { cells: readonly SummaryCell[] }): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="xs" align="stretch">
      {cells.map(({ parameter, reading }) => {
        const isWide = parameter === 'combinedChlorine';
        return (
          <View key={parameter} style={[styles.cell, isWide ? styles.wideCell : { flexBasis }]}>
            <AppText variant="caption" color="secondary">
              {(isWide ? PARAMETER_LABELS : SHORT_PARAMETER_LABELS)[parameter]}
            </AppText>
            <ReadingValue reading={reading} />
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((theme) => ({
  cell: {
    flexGrow: 1,
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: theme.raised,
  },
  wideCell: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACING.sm,
    paddingVertical: 6,
  },
  value: { gap: 2 },
}));
