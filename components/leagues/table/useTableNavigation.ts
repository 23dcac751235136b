import { useCallback } from 'react';

import { useTeamSelection, type TeamSelection } from '@/hooks/leagues/useTeamSelection';

import { openLeagueTeam, openTeamCompare } from '../navigation';

/** Opens a table's teams. In a comparison the user's team comes first. */
export function useTableNavigation(
  leagueId: number,
  pageCount: number,
  ownEntryId: number,
): TeamSelection {
  const openTeam = useCallback(
    (entryId: number) => openLeagueTeam({ leagueId, pageCount }, entryId),
    [leagueId, pageCount],
  );
  const compareTeams = useCallback(
    (firstId: number, secondId: number) =>
      secondId === ownEntryId
        ? openTeamCompare({ leagueId, pageCount }, secondId, firstId)
        : openTeamCompare({ leagueId, pageCount }, firstId, secondId),
    [leagueId, pageCount, ownEntryId],
  );
  return useTeamSelection(openTeam, compareTeams);
}
