import { compareKickoffs } from '@/lib/domain/game/fixtureState';
import { sumPoints } from '@/lib/domain/sums';
import type { Fixture } from '@/types/fixture';
import type { PointsLine } from '@/types/live';
import type { ScoreIndex } from '@/types/score';

export interface FixtureBreakdown {
  fixture: Fixture;
  /** Every line except bonus. */
  lines: PointsLine[];
  /** Published by the service, otherwise projected. */
  bonus: number;
  totalPoints: number;
}

/** The player's points in each fixture of the gameweek, in playing order. */
export function listFixtureBreakdowns(index: ScoreIndex, playerId: number): FixtureBreakdown[] {
  const score = index.scoresByPlayerId.get(playerId);
  if (!score) return [];
  return score.fixtureIds
    .flatMap((id) => index.fixturesById.get(id) ?? [])
    .sort(compareKickoffs)
    .map((fixture) => {
      const lines = score.lines.filter(
        ({ fixtureId, kind }) => fixtureId === fixture.id && kind !== 'bonus',
      );
      const bonus = index.bonusByFixtureId.get(fixture.id)?.get(playerId) ?? 0;
      const totalPoints = sumPoints(lines) + bonus;
      return { fixture, lines, bonus, totalPoints };
    });
}
