import type { TransferChip } from '@/lib/domain/squad/chips';
import type { Squad, SquadState } from '@/lib/domain/squad/squadState';
import type { GameIndex } from '@/types/game';
import type { Projections } from '@/types/projection';

import { createCandidate, createPool, type CandidatePool, type CandidateSquad } from './candidates';

export interface SuggestionRequest {
  game: GameIndex;
  projections: Projections;
  state: SquadState;
  /** An available chip to play for the next deadline. */
  chip: TransferChip | null;
  /** Members who are never sold. */
  retainedIds: readonly number[];
  /** Players who are never bought. */
  excludedIds: readonly number[];
}

export interface PlanSearch {
  state: SquadState;
  /** `state` and `state.openingSquad` as candidates. */
  squad: CandidateSquad;
  openingSquad: CandidateSquad;
  pool: CandidatePool;
  retainedIds: ReadonlySet<number>;
  gameweekCount: number;
}

export function createPlanSearch(request: SuggestionRequest): PlanSearch {
  const { game, projections, state } = request;
  const createSquad = ({ members, bankTenths }: Squad): CandidateSquad => ({
    players: members.map(({ playerId, sellPriceTenths }) => {
      const player = game.playersById.get(playerId);
      if (!player) throw new Error(`Invalid squad: playerId=${playerId} is not in the game`);
      return { ...createCandidate(player, projections), priceTenths: sellPriceTenths };
    }),
    bankTenths,
  });
  const candidates = game.players
    .filter(({ id, isSelectable }) => isSelectable && !request.excludedIds.includes(id))
    .map((player) => createCandidate(player, projections));

  return {
    state,
    squad: createSquad(state),
    openingSquad: createSquad(state.openingSquad),
    pool: createPool(candidates),
    retainedIds: new Set(request.retainedIds),
    gameweekCount: projections.gameweekIds.length,
  };
}
