import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';

/** A stack whose screens draw their own headers. The keyboard closes when a screen loses focus. */
export function AppStack({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenListeners={{ blur: () => Keyboard.dismiss() }}
    >
      {children}
    </Stack>
  );
}
