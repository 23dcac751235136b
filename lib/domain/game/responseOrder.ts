import { MINUTE_MS } from '@/constants/time';
import type { GameweekFixtures } from '@/types/fixture';
import type { Game } from '@/types/game';
import type { LiveGameweek } from '@/types/live';

/** The service's CDN can serve a copy for 5 minutes plus an hour while it revalidates. */
const MAX_COPY_AGE_MS = 65 * MINUTE_MS;
/** One minute of play adds 22 player-minutes. A smaller decrease is a correction. */
const MIN_PLAYER_MINUTES_DECREASE = 20;

/** The age limit means that a real reversal, such as an abandoned match, is accepted in the end. */
function isOutOfOrder(
  next: { generatedAtMs: number },
  previous: { generatedAtMs: number },
  hasLessProgress: boolean,
): boolean {
  const elapsedMs = next.generatedAtMs - previous.generatedAtMs;
  return Math.abs(elapsedMs) < MAX_COPY_AGE_MS && (elapsedMs < 0 || hasLessProgress);
}

function sumPlayerMinutes({ stats }: LiveGameweek): number {
  return stats.reduce((sum, { minutes }) => sum + minutes, 0);
}

function countFixtureStages({ fixtures }: GameweekFixtures): number {
  return fixtures.reduce((sum, row) => sum + Number(row.hasStarted) + Number(row.hasEnded), 0);
}

function countGameweekStages({ gameweeks }: Game): number {
  const current = gameweeks.find(({ isCurrent }) => isCurrent);
  return current ? current.id * 2 + Number(current.isBonusConfirmed) : 0;
}

export function isOlderLive(next: LiveGameweek, previous: LiveGameweek): boolean {
  const minutesDecrease = sumPlayerMinutes(previous) - sumPlayerMinutes(next);
  return isOutOfOrder(next, previous, minutesDecrease >= MIN_PLAYER_MINUTES_DECREASE);
}

export function isOlderFixtures(next: GameweekFixtures, previous: GameweekFixtures): boolean {
  return isOutOfOrder(next, previous, countFixtureStages(next) < countFixtureStages(previous));
}

export function isOlderGame(next: Game, previous: Game): boolean {
  const hasLessProgress =
    next.season === previous.season
      ? countGameweekStages(next) < countGameweekStages(previous)
      : next.season < previous.season;
  return isOutOfOrder(next, previous, hasLessProgress);
}
