import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';
import { isSignedInTeam } from '@/lib/auth/account';
import { selectTeamByEntry } from '@/lib/teams/teamSelectors';
import type { FollowedTeam } from '@/types/team';

export interface AccountStatus {
  /** Null for a follower, also after the session has expired. */
  signedInTeam: FollowedTeam | null;
  isExpired: boolean;
}

export function useAccount(): AccountStatus {
  const { session, isExpired } = useStore(useRuntime().account.state);
  const signedInTeam = useUserStore('teams', (state) =>
    session && !isExpired ? selectTeamByEntry(state, session.season, session.entryId) : null,
  );
  return { signedInTeam, isExpired };
}

export function useIsSignedInTeam(team: FollowedTeam): boolean {
  return useStore(useRuntime().account.state, (state) => isSignedInTeam(state, team));
}
