import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES, type Theme } from '@/constants/themes';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. Each sheet is created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
