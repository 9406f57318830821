import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { joinNumbersToUnits } from '@/domain/format/joinNumbersToUnits';
import { ACCENT, type Theme, type Tone } from '@/theme/colors';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

/** Display type is large already, and would leave the screen at 200%. */
const MAX_DISPLAY_FONT_SCALE = 1.3;
const MAX_FONT_SCALE = 2;

export type TextColor =
  Tone | 'primary' | 'secondary' | 'inverse' | 'onAccent' | 'onAccentSecondary';

export function resolveTextColor(theme: Theme, color: TextColor): string {
  switch (color) {
    case 'primary':
      return theme.text;
    case 'secondary':
      return theme.secondaryText;
    case 'inverse':
      return theme.background;
    case 'onAccent':
      return ACCENT.text;
    case 'onAccentSecondary':
      return ACCENT.secondaryText;
    default:
      return theme.tones[color].text;
  }
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'primary',
  align,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        variant.startsWith('display') ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        TEXT_STYLES[variant],
        { color: resolveTextColor(theme, color), textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? joinNumbersToUnits(children) : children}
    </Text>
  );
}
