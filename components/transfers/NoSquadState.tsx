import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useActiveTeam } from '@/hooks/useGame';
import { useHistoryQuery } from '@/hooks/useGameQueries';

export function NoSquadState(): ReactElement {
  const { data: history } = useHistoryQuery(useActiveTeam().entryId);
  const hasPlayed = history !== undefined && history.gameweeks.length > 0;
  return (
    <EmptyState
      icon={hasPlayed ? 'hourglass-half' : 'user-lock'}
      title="Your squad isn’t public yet"
      message={
        hasPlayed
          ? 'Squads appear shortly after each deadline. Check again in a few minutes.'
          : 'The game shows a squad only after its first deadline. Sign in to plan and make transfers before then.'
      }
    />
  );
}
