import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { COLOR_THEMES } from '@/constants/colorThemes';
import { useColorSchemeName } from '@/hooks/useColorSchemeName';
import { ThemeContext } from '@/hooks/useColorTheme';

/**
 * Provides the chosen theme. It also colours the window and the navigators, which show at the edges
 * of a screen during a transition.
 */
export function AppTheme({ children }: PropsWithChildren): ReactElement {
  const theme = COLOR_THEMES[useColorSchemeName()];
  const isDark = theme.name === 'dark';
  const systemBarStyle = isDark ? 'light' : 'dark';
  const { background } = theme.colors;
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [isDark, background]);

  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={systemBarStyle} />
      <NavigationBar style={systemBarStyle} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
