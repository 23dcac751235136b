import { compareKickoffs, isFixtureLive } from '@/lib/domain/game/fixtureState';
import type { DetailedFixture, Fixture } from '@/types/fixture';
import type { ScoredPick, ScoreIndex } from '@/types/score';

function getStageOrder(fixture: Fixture): number {
  if (isFixtureLive(fixture)) return 0;
  return fixture.hasEnded ? 2 : 1;
}

export function listFixturePicks(picks: readonly ScoredPick[], fixtureId: number): ScoredPick[] {
  return picks.filter(({ score }) => score.fixtureIds.includes(fixtureId));
}

/** Live, then upcoming, then ended; each by kick-off, then by the number of `picks` involved. */
export function listMatches(index: ScoreIndex, picks: readonly ScoredPick[]): DetailedFixture[] {
  return [...index.fixturesById.values()].sort(
    (first, second) =>
      getStageOrder(first) - getStageOrder(second) ||
      compareKickoffs(first, second) ||
      listFixturePicks(picks, second.id).length - listFixturePicks(picks, first.id).length ||
      first.id - second.id,
  );
}
