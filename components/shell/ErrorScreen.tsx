import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { useRuntime } from '@/hooks/useRuntime';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { serverData } = useRuntime();

  function reloadScreen(): void {
    // A cached record may be the cause, and would fail the screen again.
    void serverData.remove(() => true).then(retry);
  }

  return (
    <ScreenShell>
      <EmptyState
        icon="triangle-exclamation"
        tone="error"
        title="Something went wrong"
        message="Your teams and plans are safe. Reload to fetch the latest game data."
        action={{ label: 'Reload', onPress: reloadScreen }}
      />
    </ScreenShell>
  );
}
