import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ACCENT, DARK_THEME, type Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { ThemeContext, useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** `onAccent` is the black pill of an AccentCard; `plain` has no pill. */
  variant?: 'tinted' | 'onAccent' | 'plain';
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  variant = 'tinted',
}: BadgeProps): ReactElement {
  const theme = useTheme();
  const isOnAccent = variant === 'onAccent';
  const color = isOnAccent && tone === 'neutral' ? 'primary' : tone;
  const backgroundColor = isOnAccent ? ACCENT.text : theme.tones[tone].tint;
  return (
    <ThemeContext value={isOnAccent ? DARK_THEME : theme}>
      <Row gap="xs" style={variant !== 'plain' && [styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={13} color={color} />}
        <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      </Row>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: 10, paddingVertical: SPACING.xs },
});
