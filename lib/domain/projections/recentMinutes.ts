import { MATCH_MINUTES } from '@/lib/domain/scoring/pointsTable';
import type { Fixture } from '@/types/fixture';
import type { Game } from '@/types/game';
import type { LiveGameweek } from '@/types/live';

const RECENT_GAMEWEEK_COUNT = 6;

/** The gameweeks whose live responses the model reads: the last 6 in which a match has ended. */
export function listRecentGameweeks(game: Game, fixtures: readonly Fixture[]): number[] {
  return game.gameweeks
    .map(({ id }) => id)
    .filter((id) => fixtures.some(({ gameweek, hasEnded }) => gameweek === id && hasEnded))
    .slice(-RECENT_GAMEWEEK_COUNT);
}

/** The ended fixtures that `live` covers to the last minute. A stored copy can be from mid-match. */
export function listCompleteFixtureIds(live: LiveGameweek, fixtures: readonly Fixture[]): number[] {
  const fullLengthIds = new Set<number>();
  for (const { minutes, lines } of live.stats) {
    if (minutes < MATCH_MINUTES) continue;
    for (const { kind, value, fixtureId } of lines) {
      if (kind === 'minutes' && value >= MATCH_MINUTES) fullLengthIds.add(fixtureId);
    }
  }
  return fixtures.filter((row) => row.hasEnded && fullLengthIds.has(row.id)).map(({ id }) => id);
}

/** playerId to the minutes in each complete fixture of the player's club, newest first. */
export function collectRecentMinutes(
  liveGameweeks: readonly LiveGameweek[],
  fixtures: readonly Fixture[],
): Map<number, number[]> {
  const minutesByPlayerId = new Map<number, number[]>();
  for (const live of [...liveGameweeks].sort((a, b) => a.gameweek - b.gameweek)) {
    const completeIds = new Set(listCompleteFixtureIds(live, fixtures));
    for (const { playerId, fixtureIds, lines } of live.stats) {
      const minutes = minutesByPlayerId.get(playerId) ?? [];
      for (const fixtureId of fixtureIds) {
        if (!completeIds.has(fixtureId)) continue;
        const line = lines.find((row) => row.kind === 'minutes' && row.fixtureId === fixtureId);
        minutes.unshift(line?.value ?? 0);
      }
      minutesByPlayerId.set(playerId, minutes);
    }
  }
  return minutesByPlayerId;
}
