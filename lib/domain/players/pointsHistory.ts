import { sumPoints } from '@/lib/domain/sums';
import type { PlayerMatch } from '@/types/live';
import type { ScoreIndex } from '@/types/score';

export interface GameweekPoints {
  gameweek: number;
  points: number;
  minutes: number;
}

/**
 * One row per gameweek in which the player's club has played, ascending.
 *
 * @param index The current gameweek. It replaces that gameweek's `matches`, which lag behind it
 * and include fixtures that have not started.
 */
export function buildPointsHistory(
  playerId: number,
  matches: readonly PlayerMatch[],
  index: ScoreIndex | undefined,
): GameweekPoints[] {
  const rowsByGameweek = new Map<number, GameweekPoints>();
  for (const { gameweek, points, minutes } of matches) {
    const row = rowsByGameweek.get(gameweek) ?? { gameweek, points: 0, minutes: 0 };
    row.points += points;
    row.minutes += minutes;
    rowsByGameweek.set(gameweek, row);
  }

  const score = index?.scoresByPlayerId.get(playerId);
  if (index && score) {
    const { gameweek, fixturesById } = index;
    rowsByGameweek.delete(gameweek);
    if (score.hasPlayed || score.fixtureIds.some((id) => fixturesById.get(id)?.hasEnded)) {
      rowsByGameweek.set(gameweek, { gameweek, points: score.points, minutes: score.minutes });
    }
  }
  return [...rowsByGameweek.values()].sort((first, second) => first.gameweek - second.gameweek);
}

/** The mean over the gameweeks in which the player had minutes; null when there are none. */
export function calculateAveragePoints(history: readonly GameweekPoints[]): number | null {
  const playedRows = history.filter(({ minutes }) => minutes > 0);
  if (playedRows.length === 0) return null;
  return sumPoints(playedRows) / playedRows.length;
}
