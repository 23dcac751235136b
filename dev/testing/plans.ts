import { derivePublicSquadState } from '@/lib/domain/squad/publicSquadState';
import type { SquadState } from '@/lib/domain/squad/squadState';
import type { ChipName, GameIndex } from '@/types/game';
import type { PlanStep, TransferPlan } from '@/types/plan';
import type { Player } from '@/types/player';

import { createGame, createPicks, createPlayer, createSquadPlayers } from './records';
import { createStoreEntry } from './storedData';

type MovePair = [outId: number, inId: number | null];

/** The moves record no prices, so none of them reports a price change. */
export function createStep(
  gameweek: number,
  pairs: MovePair[],
  chip: ChipName | null = null,
): PlanStep {
  return {
    gameweek,
    chip,
    moves: pairs.map(([outId, inId]) => ({ outId, inId, outPriceTenths: 0, inPriceTenths: null })),
  };
}

export function listMovePairs({ moves }: Pick<PlanStep, 'moves'>): MovePair[] {
  return moves.map(({ outId, inId }) => [outId, inId]);
}

/** A plan of the followed team of entry 1001. */
export function createTransferPlan(overrides: Partial<TransferPlan> = {}): TransferPlan {
  return {
    id: 'plan-a',
    teamId: '2026-1001',
    season: 2026,
    name: 'Plan A',
    createdAtMs: 0,
    steps: [],
    ...overrides,
  };
}

/** The storage entry of a device whose only plan has `steps`. */
export function createStoredPlan(...steps: PlanStep[]): Record<string, string> {
  return createStoreEntry('plans', { plans: [createTransferPlan({ steps })] });
}

/**
 * Players 1 to 15 of `createSquadPlayers` (6 to 9 and 13 are MID) and the unowned MID players 101 to
 * 120, of clubs 1 to 20. All cost 50 unless `changesById` says otherwise.
 */
export function createMarket(
  changesById: Record<number, Partial<Player>> = {},
  currentGameweekId = 9,
): GameIndex {
  const unownedPlayers = Array.from({ length: 20 }, (_, index) =>
    createPlayer({ id: 101 + index, clubId: index + 1 }),
  );
  const players = [...createSquadPlayers(), ...unownedPlayers].map((player) =>
    player.id in changesById
      ? createPlayer({
          id: player.id,
          clubId: player.clubId,
          position: player.position,
          ...changesById[player.id],
        })
      : player,
  );
  return createGame({ players }, currentGameweekId);
}

/** Players 1 to 15 at their start prices, with no money, 1 free transfer and every chip unused. */
export function createSquadState(
  game: GameIndex,
  { bankTenths = 0, ...overrides }: Partial<SquadState> = {},
): SquadState {
  const gameweek = game.currentGameweek?.id ?? 1;
  const picks = createPicks({ gameweek, summary: { bankTenths } });
  const history = { gameweeks: [{ ...picks.summary, gameweek: 1 }], playedChips: [] };
  const records = { latestPicks: picks, squadPicks: picks, history, transfers: [] };
  const state = derivePublicSquadState(game, records, new Map());
  if (!state) throw new Error('game must contain players 1 to 15');
  return { ...state, freeTransferCount: 1, ...overrides };
}
