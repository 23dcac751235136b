import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { SheetProvider } from '@/components/ui/SheetLayers';
import { FONT_SOURCES } from '@/constants/fonts';
import { useRuntime } from '@/hooks/useRuntime';
import { useStartup } from '@/hooks/useStartup';

import { AppTheme } from './AppTheme';
import { SaveFailureNotice } from './SaveFailureNotice';

/** Keeps the splash screen up until fonts and stored data have loaded. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  const { queryClient } = useRuntime();
  const { phase, retry } = useStartup();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isLoading = phase === 'restoring' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <AppTheme>
          {phase === 'ready' ? (
            <SheetProvider>{children}</SheetProvider>
          ) : (
            <ScreenShell>
              <EmptyState
                icon="triangle-exclamation"
                tone="error"
                title="Couldn’t open your saved teams"
                message="This phone’s storage didn’t respond. Nothing has been deleted."
                action={{ label: 'Try again', onPress: retry }}
              />
            </ScreenShell>
          )}
          <SaveFailureNotice />
        </AppTheme>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
