import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoSquadState(): ReactElement {
  return (
    <EmptyState
      icon="user-lock"
      title="Your squad isn’t public yet"
      message="The game shows a squad only after its first deadline. Sign in to plan and make transfers before then."
    />
  );
}
