import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from './colors';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that selects the style sheet of the current theme. Each sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
