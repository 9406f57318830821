import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import type { TextStyle } from 'react-native';

/** One family per weight: on Android a custom font with `fontWeight` loses its face. */
export const FONT_ASSETS = {
  BricolageGrotesque_700Bold,
  Geist_400Regular,
  Geist_500Medium,
  Geist_600SemiBold,
};

export const FONTS = {
  display: 'BricolageGrotesque_700Bold',
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
} as const;

/** Bricolage clips below a line height of 1.08. */
function createDisplayStyle(fontSize: number): TextStyle {
  return {
    fontFamily: FONTS.display,
    fontSize,
    lineHeight: Math.ceil(fontSize * 1.12),
    letterSpacing: fontSize * -0.02,
  };
}

function createTextStyle(fontFamily: string, fontSize: number): TextStyle {
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.36) };
}

export const TEXT_STYLES = {
  display64: createDisplayStyle(64),
  display38: createDisplayStyle(38),
  display26: createDisplayStyle(26),
  display22: createDisplayStyle(22),
  display17: createDisplayStyle(17),
  heading: createTextStyle(FONTS.semibold, 17),
  lead: createTextStyle(FONTS.regular, 17),
  bodyStrong: createTextStyle(FONTS.semibold, 15),
  bodyMedium: createTextStyle(FONTS.medium, 15),
  body: createTextStyle(FONTS.regular, 15),
  smallStrong: createTextStyle(FONTS.semibold, 13),
  small: createTextStyle(FONTS.regular, 13),
  captionStrong: createTextStyle(FONTS.semibold, 12),
  caption: createTextStyle(FONTS.regular, 12),
  overline: {
    ...createTextStyle(FONTS.semibold, 12),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
