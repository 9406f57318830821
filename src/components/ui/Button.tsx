import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { ACCENT, DARK_THEME } from '@/theme/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, ThemeContext, useTheme } from '@/theme/useTheme';
import { AppText, resolveTextColor, type TextColor } from './AppText';
import { Gloss } from './Gloss';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type ButtonVariant = 'primary' | 'secondary' | 'onAccent' | 'destructive' | 'link';

/** Above this, a footer's button wraps and covers the focused field. */
const MAX_LABEL_FONT_SCALE = 1.5;

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onAccent',
  secondary: 'primary',
  onAccent: 'primary',
  destructive: 'red',
  link: 'accent',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `onAccent` is the black button of an AccentCard. */
  variant?: ButtonVariant;
  isCompact?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  /** Show the reason beside a disabled button, as with the `hint` of Footer. */
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const isSmall = isCompact ?? variant === 'link';
  const screenTheme = useTheme();
  const labelTheme = variant === 'onAccent' && !isDisabled ? DARK_THEME : screenTheme;
  const color = isDisabled ? 'secondary' : LABEL_COLORS[variant];

  return (
    <PressableScale
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      style={[
        styles.button,
        isSmall && styles.compact,
        styles[variant],
        isDisabled && variant !== 'link' && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && !isDisabled && <Gloss />}
      <ThemeContext value={labelTheme}>
        <View style={[styles.content, isLoading && styles.hidden]}>
          {icon && <Icon name={icon} color={color} size={isSmall ? 18 : 20} />}
          <AppText
            variant={isSmall ? 'bodyStrong' : 'heading'}
            color={color}
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
          {trailingIcon && <Icon name={trailingIcon} color={color} size={18} />}
        </View>
      </ThemeContext>
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={resolveTextColor(labelTheme, color)}
          style={styles.spinner}
        />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    // On Android, a `borderWidth` that is removed becomes NaN, which clips the whole view.
    borderWidth: 0,
    overflow: 'hidden',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  primary: { backgroundColor: ACCENT.fill },
  secondary: { borderWidth: 1, borderColor: theme.strongBorder },
  onAccent: { backgroundColor: ACCENT.text },
  destructive: { backgroundColor: theme.tones.red.tint },
  link: { paddingHorizontal: SPACING.xs, borderRadius: 0 },
  disabled: { backgroundColor: theme.track, borderWidth: 0 },
  content: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute' },
}));
