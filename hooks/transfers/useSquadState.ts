import { useMemo } from 'react';

import { useActiveTeam } from '@/hooks/useGame';
import { useUserStore } from '@/hooks/useUserStore';

import { usePublicSquadState, type SquadStateResult } from './usePublicSquadState';

/** The active team's state for the next deadline. */
export function useSquadState(): SquadStateResult {
  const team = useActiveTeam();
  const publicResult = usePublicSquadState(team.entryId);
  const publicState = publicResult.state;
  const correctedCount = useUserStore(
    'plans',
    ({ freeTransferCorrections }) =>
      freeTransferCorrections.find(
        ({ teamId, season, gameweek }) =>
          teamId === team.id && season === team.season && gameweek === publicState?.gameweek,
      )?.freeTransferCount,
  );
  const state = useMemo(
    () =>
      publicState && correctedCount !== undefined
        ? { ...publicState, freeTransferCount: correctedCount }
        : publicState,
    [publicState, correctedCount],
  );
  return { ...publicResult, state };
}
