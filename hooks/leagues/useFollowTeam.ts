import { useMutation } from '@tanstack/react-query';

import { useGame } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';
import { getConnectionProblem, type ConnectionProblem } from '@/lib/api/connectionProblem';
import { followEntry, lookUpEntry } from '@/lib/teams/teamActions';
import { selectTeamByEntry } from '@/lib/teams/teamSelectors';

interface FollowTeamState {
  isFollowed: boolean;
  isLoading: boolean;
  problem: ConnectionProblem | null;
  follow: () => void;
}

/** Adds a rival to the followed teams. The active team stays the same. */
export function useFollowTeam(entryId: number): FollowTeamState {
  const runtime = useRuntime();
  const { season } = useGame();
  const team = useUserStore('teams', (state) => selectTeamByEntry(state, season, entryId));
  const mutation = useMutation({
    mutationFn: async () => followEntry(runtime, await lookUpEntry(runtime, entryId)),
  });
  return {
    isFollowed: team !== null,
    isLoading: mutation.isPending,
    problem: mutation.error && getConnectionProblem(mutation.error),
    follow: () => mutation.mutate(),
  };
}
