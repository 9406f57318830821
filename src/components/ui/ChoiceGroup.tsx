import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useServices } from '@/hooks/useRuntime';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Row } from './Layout';
import { PressableScale } from './PressableScale';

export interface Choice<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /**
   * `segmented` shares one track equally. `chips` scrolls sideways across the page margins.
   * `inline` takes only the width of its labels.
   */
  variant?: 'segmented' | 'chips' | 'inline';
}

/** A single choice among pills. */
export function ChoiceGroup<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  variant = 'segmented',
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  const group = (
    <Row role="radiogroup" aria-label={label} style={styles[`${variant}Group`]}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <PressableScale
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.accessibilityLabel ?? choice.label}
            onPress={() => {
              haptics.playSelection();
              onChange(choice.value);
            }}
            style={[styles.choice, styles[`${variant}Choice`], isSelected && styles.selected]}
          >
            <AppText
              variant="smallStrong"
              color={isSelected ? 'inverse' : 'primary'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {choice.label}
            </AppText>
          </PressableScale>
        );
      })}
    </Row>
  );

  if (variant !== 'chips') return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  scroll: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN },
  segmentedGroup: {
    gap: 0,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.isDark ? theme.raised : theme.track,
  },
  chipsGroup: { paddingHorizontal: PAGE_MARGIN },
  inlineGroup: { gap: 0 },
  choice: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  segmentedChoice: { flex: 1, minWidth: 0 },
  chipsChoice: {
    paddingHorizontal: SPACING.lg,
    backgroundColor: theme.isDark ? theme.raised : theme.card,
  },
  inlineChoice: { paddingHorizontal: SPACING.md },
  selected: { backgroundColor: theme.text },
}));
