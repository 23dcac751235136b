import { MINUTE_MS } from '@/constants/time';
import type { GameweekFixtures } from '@/types/fixture';
import type { Game, Gameweek, GameweekStatus } from '@/types/game';
import type { LiveGameweek, LiveRecord } from '@/types/live';

/** From a deadline to the first kick-off. Maintenance has ended by then. */
export const DEADLINE_TO_KICKOFF_MS = 90 * MINUTE_MS;

export function findGameweek(game: Game, gameweekId: number): Gameweek | null {
  return game.gameweeks.find(({ id }) => id === gameweekId) ?? null;
}

/** The gameweeks whose deadline is still ahead, in order. The first is the one open for changes. */
export function listUpcomingGameweeks(game: Game, nowMs: number): Gameweek[] {
  const currentId = game.gameweeks.find(({ isCurrent }) => isCurrent)?.id ?? 0;
  return game.gameweeks.filter(({ id, deadlineMs }) => id > currentId && deadlineMs > nowMs);
}

/** The gameweek after the current one, whether or not its deadline has passed. */
export function findNextGameweek(game: Game): Gameweek | null {
  return listUpcomingGameweeks(game, -Infinity)[0] ?? null;
}

/** True from a deadline until the bootstrap names the new gameweek as current. */
export function hasNextDeadlinePassed(game: Game, nowMs: number): boolean {
  return (findNextGameweek(game)?.deadlineMs ?? Infinity) <= nowMs;
}

/** Up to `maxCount` ids from `firstId`, ascending. */
export function listGameweekIds(game: Game, firstId: number, maxCount: number): number[] {
  return game.gameweeks
    .map(({ id }) => id)
    .filter((id) => id >= firstId)
    .slice(0, maxCount);
}

/** Whether the gameweek's figures are final. A non-zero bonus is not confirmation. */
export function isGameweekConfirmed(
  gameweek: Gameweek,
  status: GameweekStatus | undefined,
): boolean {
  return gameweek.isBonusConfirmed || (status?.gameweek === gameweek.id && status.isBonusConfirmed);
}

/** Whether these copies hold the final figures. A cached copy can predate the confirmation. */
export function areScoresConfirmed(
  live: LiveRecord | undefined,
  gameweekFixtures: GameweekFixtures | undefined,
): boolean {
  if (!live || !gameweekFixtures) return false;
  return live.isConfirmed && gameweekFixtures.fixtures.every(({ isConfirmed }) => isConfirmed);
}

/** A live response can be empty before the first kick-off. Later it would score every player 0. */
export function isLiveMissingPlayers(live: LiveGameweek, game: Game): boolean {
  const deadlineMs = findGameweek(game, live.gameweek)?.deadlineMs ?? Infinity;
  return live.stats.length === 0 && live.generatedAtMs > deadlineMs + DEADLINE_TO_KICKOFF_MS;
}
