import { useMemo } from 'react';

import { useMyTeamQuery } from '@/hooks/account/useMyTeamQuery';
import { useActiveTeam, useGame } from '@/hooks/useGame';
import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import { deriveManagerSquadState } from '@/lib/domain/squad/managerSquadState';

import { useFreeTransferCorrection } from './useFreeTransferCorrection';
import { usePublicSquadState, type SquadStateResult } from './usePublicSquadState';

/** The active team's state for the next deadline: the manager's own when signed in, else public. */
export function useSquadState(): SquadStateResult {
  const gameweek = findNextGameweek(useGame())?.id ?? null;
  const { state: publicState, transfers, results } = usePublicSquadState(useActiveTeam().entryId);
  const myTeamResult = useMyTeamQuery();
  const { isEnabled: isSignedIn, data: myTeam } = myTeamResult;
  const correctedCount = useFreeTransferCorrection(gameweek);

  const state = useMemo(() => {
    if (publicState === undefined) return undefined;
    if (isSignedIn && gameweek !== null)
      return myTeam && deriveManagerSquadState(myTeam, gameweek, publicState);
    if (publicState === null || correctedCount === null) return publicState;
    return { ...publicState, freeTransferCount: correctedCount };
  }, [publicState, isSignedIn, myTeam, gameweek, correctedCount]);

  return { state, transfers, results: [myTeamResult, ...results] };
}
