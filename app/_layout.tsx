import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { AppStack } from '@/components/shell/AppStack';
import { useUserStore } from '@/hooks/useUserStore';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

export default function AppLayout(): ReactElement {
  const hasTeams = useUserStore('teams', ({ teams }) => teams.length > 0);
  return (
    <AppProviders>
      <AppStack>
        <Stack.Protected guard={hasTeams}>
          <Stack.Screen name="(game)" />
          <Stack.Screen name="settings" />
        </Stack.Protected>
        <Stack.Protected guard={!hasTeams}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </AppStack>
    </AppProviders>
  );
}
