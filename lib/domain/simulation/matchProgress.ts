import type { DetailedFixture } from '@/types/fixture';
import type { PointsKind, PointsLine } from '@/types/live';
import type { PlayerScore, ScoreIndex } from '@/types/score';

/** Players of one match can be a few minutes apart in the same response. */
const CLOCK_TOLERANCE_MINUTES = 3;

export function findLine(
  score: PlayerScore,
  fixtureId: number,
  kind: PointsKind,
): PointsLine | undefined {
  return score.lines.find((line) => line.fixtureId === fixtureId && line.kind === kind);
}

/**
 * The minute that the players' figures have reached. `fixture.minutes` comes from another response
 * and can differ by several minutes.
 */
export function getMatchMinute(index: ScoreIndex, fixture: DetailedFixture): number {
  if (!fixture.hasStarted) return 0;
  let minute = 0;
  for (const score of index.scoresByPlayerId.values()) {
    if (!score.fixtureIds.includes(fixture.id)) continue;
    minute = Math.max(minute, findLine(score, fixture.id, 'minutes')?.value ?? 0);
  }
  return minute;
}

/**
 * The service does not report substitutions. Most come after half-time, so a player with less than
 * half of the minutes has come on, and one with more than half but not all of them has gone off.
 */
export function isOnPitch(score: PlayerScore, fixtureId: number, matchMinute: number): boolean {
  const minutes = findLine(score, fixtureId, 'minutes')?.value ?? 0;
  if (minutes === 0 || findLine(score, fixtureId, 'redCards')) return false;
  return minutes >= matchMinute - CLOCK_TOLERANCE_MINUTES || minutes < matchMinute / 2;
}
