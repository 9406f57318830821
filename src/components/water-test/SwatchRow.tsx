import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, PressableScale, Row } from '@/components/ui';
import { useServices } from '@/hooks/useRuntime';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const RING_OFFSET = 4;

interface SwatchRowProps {
  label: string;
  values: readonly number[];
  colors: readonly string[];
  selectedValue: number | undefined;
  /** Receives undefined when the selected swatch is tapped again. */
  onSelect: (value: number | undefined) => void;
}

export function SwatchRow({
  label,
  values,
  colors,
  selectedValue,
  onSelect,
}: SwatchRowProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Row role="radiogroup" aria-label={`Strip values for ${label}`} style={styles.row}>
      {values.map((value, index) => {
        const isSelected = value === selectedValue;
        const backgroundColor = colors[Math.floor((index * colors.length) / values.length)];
        return (
          <PressableScale
            key={value}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label} ${value}`}
            onPress={() => {
              haptics.playSelection();
              onSelect(isSelected ? undefined : value);
            }}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor }]}>
              {isSelected && <View style={styles.ring} />}
              <AppText variant="smallStrong" color="onAccent" maxFontSizeMultiplier={1.3}>
                {value}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((theme) => ({
  // The gap is padding inside each target, so six targets stay 44 wide on a narrow phone.
  row: { gap: 0, marginHorizontal: -3 },
  target: { flex: 1, paddingHorizontal: 3 },
  swatch: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderRadius: RADIUS.sm + RING_OFFSET,
    borderWidth: 2,
    borderColor: theme.text,
  },
}));
