import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { COLOR_THEMES, type ColorTheme } from '@/constants/colorThemes';

export const ThemeContext = createContext<ColorTheme>(COLOR_THEMES.dark);

export function useColorTheme(): ColorTheme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. Each sheet is created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: ColorTheme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<ColorTheme, Styles>();

  function getStyles(theme: ColorTheme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useThemedStyles(): Styles {
    return getStyles(useColorTheme());
  };
}
