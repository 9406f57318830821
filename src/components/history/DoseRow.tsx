import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NotSyncedBadge } from '@/components/sync/NotSyncedBadge';
import { AppText, Column, IconBadge, PressableScale, Quantity } from '@/components/ui';
import { formatNumber } from '@/domain/format/numbers';
import { formatAmount, formatImperialAmount } from '@/domain/format/units';
import type { DoseRecord, Units } from '@/domain/types';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

interface DoseRowProps {
  dose: DoseRecord;
  productName: string;
  timeLabel: string;
  units: Units;
  onPress: () => void;
}

export function DoseRow({
  dose,
  productName,
  timeLabel,
  units,
  onPress,
}: DoseRowProps): ReactElement {
  return (
    <PressableScale
      aria-label={`Dose, ${timeLabel}. ${productName}, ${formatAmount(dose.amount, dose.unit, units)}`}
      onPress={onPress}
      pressedScale={0.98}
      testID="history-dose"
      style={styles.row}
    >
      <IconBadge icon="flask-outline" size={32} />
      <Column fill align="flex-start">
        <AppText variant="bodyMedium">{productName}</AppText>
        <AppText variant="small" color="secondary">
          {timeLabel}
        </AppText>
        <NotSyncedBadge recordId={dose.id} />
      </Column>
      <Column align="flex-end">
        <Quantity value={formatNumber(dose.amount)} unit={dose.unit} size="display17" />
        {units === 'imperial' && (
          <AppText variant="caption" color="secondary">
            {formatImperialAmount(dose.amount, dose.unit)}
          </AppText>
        )}
      </Column>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 15,
    marginBottom: SPACING.sm,
  },
});
