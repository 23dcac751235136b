import type { ReactElement } from 'react';

import { AppStack } from '@/components/shell/AppStack';
import { GameBoundary } from '@/components/shell/GameBoundary';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

/** Puts the tabs below a screen that a link opens on a cold start. */
export const unstable_settings = { anchor: '(tabs)' };

export default function GameLayout(): ReactElement {
  return (
    <GameBoundary>
      <AppStack />
    </GameBoundary>
  );
}
