import { createContext, use } from 'react';

import type { GameIndex } from '@/types/game';
import type { FollowedTeam } from '@/types/team';

export const GameContext = createContext<GameIndex | null>(null);
export const ActiveTeamContext = createContext<FollowedTeam | null>(null);

/** The season's players, clubs and gameweeks. Available on every route under `app/(game)/`. */
export function useGame(): GameIndex {
  const game = use(GameContext);
  if (!game) throw new Error('useGame requires a route under app/(game)/');
  return game;
}

/** The team that the screens show. It always belongs to the season of `useGame`. */
export function useActiveTeam(): FollowedTeam {
  const team = use(ActiveTeamContext);
  if (!team) throw new Error('useActiveTeam requires a route under app/(game)/');
  return team;
}
