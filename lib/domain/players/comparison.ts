import { listPlayers } from '@/lib/domain/game/gameIndex';
import { toggleId } from '@/lib/domain/toggleId';
import type { GameIndex } from '@/types/game';
import type { Player } from '@/types/player';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

/** Resolves comma-separated ids. Unknown, repeated and surplus ids are dropped. */
export function parseComparedPlayers(game: GameIndex, idsText: string): Player[] {
  const playerIds = [...new Set(idsText.split(',').map(Number))];
  return listPlayers(game, playerIds).slice(0, MAX_COMPARED_COUNT);
}

/** Removes `playerId` if it is present; otherwise adds it, unless the comparison is full. */
export function toggleComparedId(playerIds: readonly number[], playerId: number): number[] {
  return toggleId(playerIds, playerId).slice(0, MAX_COMPARED_COUNT);
}
