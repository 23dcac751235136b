import { describeFixtures } from '@/components/fixtures/describeFixtures';
import { describeDifficulties } from '@/components/ui/DifficultyCell';
import { listClubFixtures, type ClubSchedule } from '@/lib/domain/fixtures/clubSchedule';
import { listGameweekIds } from '@/lib/domain/game/gameweeks';
import type { GameIndex } from '@/types/game';

const FIXTURE_COLUMN_COUNT = 3;

/** The gameweeks of a player row's fixture cells. */
export function listFixtureGameweeks(game: GameIndex, firstGameweek: number): number[] {
  return listGameweekIds(game, firstGameweek, FIXTURE_COLUMN_COUNT);
}

/** The fixture cells as text, for a row that a screen reader reads as one sentence. */
export function describeUpcomingFixtures(
  game: GameIndex,
  schedule: ClubSchedule,
  clubId: number,
  gameweekIds: readonly number[],
): string {
  return gameweekIds
    .map((gameweek) => describeFixtures(game, listClubFixtures(schedule, clubId, gameweek)))
    .map(describeDifficulties)
    .join('; ');
}
