import { useActiveTeam } from '@/hooks/useGame';
import { useUserStore } from '@/hooks/useUserStore';

/** The count that the user entered for the active team and `gameweek`; null when there is none. */
export function useFreeTransferCorrection(gameweek: number | null): number | null {
  const team = useActiveTeam();
  return useUserStore(
    'plans',
    ({ freeTransferCorrections }) =>
      freeTransferCorrections.find(
        (row) => row.teamId === team.id && row.season === team.season && row.gameweek === gameweek,
      )?.freeTransferCount ?? null,
  );
}
