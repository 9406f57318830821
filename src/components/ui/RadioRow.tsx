import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/hooks/useRuntime';
import { CONTROL_HEIGHT, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { PressableScale } from './PressableScale';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One choice of a vertical list. Its parent has the `radiogroup` role. */
export function RadioRow({ title, subtitle, isSelected, onSelect }: RadioRowProps): ReactElement {
  const { haptics } = useServices();
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      pressedScale={0.98}
      onPress={() => {
        haptics.playSelection();
        onSelect();
      }}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'accent' : 'secondary'}
        size={28}
      />
      <Column fill>
        <AppText variant="heading">{title}</AppText>
        {subtitle && (
          <AppText variant="small" color="secondary">
            {subtitle}
          </AppText>
        )}
      </Column>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
