import { listPlayers } from '@/lib/domain/game/gameIndex';
import {
  countPositions,
  getPositionIndex,
  MIN_STARTER_COUNTS,
  SQUAD_SIZE,
  STARTER_COUNT,
} from '@/lib/domain/squad/formation';
import type { SquadMember } from '@/lib/domain/squad/squadState';
import type { ChipName, GameIndex } from '@/types/game';
import type { Lineup } from '@/types/lineup';
import { POSITIONS, type Position } from '@/types/player';

export type LineupError =
  { kind: 'tooFewStarters'; position: Position } | { kind: 'unknownPlayer' | 'invalidCaptains' };

export function listStarterIds({ playerIds }: Lineup): number[] {
  return playerIds.slice(0, STARTER_COUNT);
}

export function listBenchIds({ playerIds }: Lineup): number[] {
  return playerIds.slice(STARTER_COUNT);
}

/** The players whose points count when `chip` is played. */
export function listScoringIds(lineup: Lineup, chip: ChipName | null): number[] {
  return chip === 'bboost' ? lineup.playerIds : listStarterIds(lineup);
}

export function isStarter(lineup: Lineup, playerId: number): boolean {
  return listStarterIds(lineup).includes(playerId);
}

/** Orders the starters by position, as the service expects. The order within a position stays. */
export function sortStarters(game: GameIndex, lineup: Lineup): Lineup {
  const starterIds = listStarterIds(lineup).sort(
    (first, second) => getPositionIndex(game, first) - getPositionIndex(game, second),
  );
  return { ...lineup, playerIds: [...starterIds, ...listBenchIds(lineup)] };
}

/** @param members Ordered by slot. */
export function createLineup(game: GameIndex, members: readonly SquadMember[]): Lineup {
  return sortStarters(game, {
    playerIds: members.map(({ playerId }) => playerId),
    captainId: members.find(({ isCaptain }) => isCaptain)?.playerId ?? 0,
    viceId: members.find(({ isVice }) => isVice)?.playerId ?? 0,
  });
}

export function isSameLineup(first: Lineup, second: Lineup): boolean {
  return (
    first.captainId === second.captainId &&
    first.viceId === second.viceId &&
    first.playerIds.every((playerId, index) => playerId === second.playerIds[index])
  );
}

export function hasSamePlayers(first: Lineup, second: Lineup): boolean {
  return second.playerIds.every((playerId) => first.playerIds.includes(playerId));
}

export function countStarters(game: GameIndex, lineup: Lineup): Record<Position, number> {
  return countPositions(listPlayers(game, listStarterIds(lineup)).map(({ position }) => position));
}

/** Only minimums are checked: a squad has too few outfield players to exceed a maximum. */
export function findFormationError(game: GameIndex, lineup: Lineup): LineupError | null {
  const counts = countStarters(game, lineup);
  const position = POSITIONS.find((name) => counts[name] < MIN_STARTER_COUNTS[name]);
  return position ? { kind: 'tooFewStarters', position } : null;
}

/** Why the lineup cannot be saved. The club limit is not checked: it binds transfers only. */
export function findLineupError(game: GameIndex, lineup: Lineup): LineupError | null {
  if (listPlayers(game, lineup.playerIds).length < SQUAD_SIZE) return { kind: 'unknownPlayer' };
  const { captainId, viceId } = lineup;
  const hasCaptains =
    captainId !== viceId && isStarter(lineup, captainId) && isStarter(lineup, viceId);
  return findFormationError(game, lineup) ?? (hasCaptains ? null : { kind: 'invalidCaptains' });
}
