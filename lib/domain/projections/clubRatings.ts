import { MATCH_MINUTES } from '@/lib/domain/scoring/pointsTable';
import { STARTER_COUNT } from '@/lib/domain/squad/formation';
import type { Fixture } from '@/types/fixture';
import type { Player } from '@/types/player';
import type { ClubRating } from '@/types/projection';

import { PARAMETERS, type ModelParameters } from './parameters';
import { shrinkMean } from './statistics';

const NEUTRAL_DIFFICULTY = 3;
const AVERAGE_RATING: ClubRating = { attack: 1, concession: 1 };

interface ClubTotals {
  minutes: number;
  expectedGoals: number;
  /** Summed over the players, so each goal counts once per player on the pitch. */
  expectedGoalsConceded: number;
  /** The difficulty that the game assigns to the club's opponents. */
  difficultySum: number;
  fixtureCount: number;
}

function sumClubTotals(
  players: readonly Player[],
  fixtures: readonly Fixture[],
): Map<number, ClubTotals> {
  const totalsByClubId = new Map<number, ClubTotals>();
  function getTotals(clubId: number): ClubTotals {
    const totals = totalsByClubId.get(clubId) ?? {
      minutes: 0,
      expectedGoals: 0,
      expectedGoalsConceded: 0,
      difficultySum: 0,
      fixtureCount: 0,
    };
    totalsByClubId.set(clubId, totals);
    return totals;
  }
  function addDifficulty(clubId: number, difficulty: number): void {
    const totals = getTotals(clubId);
    totals.difficultySum += difficulty;
    totals.fixtureCount += 1;
  }

  for (const player of players) {
    const totals = getTotals(player.clubId);
    totals.minutes += player.minutes;
    totals.expectedGoals += player.expectedGoals;
    totals.expectedGoalsConceded += player.expectedGoalsConceded;
  }
  for (const fixture of fixtures) {
    addDifficulty(fixture.homeClubId, fixture.awayDifficulty);
    addDifficulty(fixture.awayClubId, fixture.homeDifficulty);
  }
  return totalsByClubId;
}

/** Each club's xG for and against, shrunk toward the strength that its fixture difficulty implies. */
export function calculateClubRatings(
  players: readonly Player[],
  fixtures: readonly Fixture[],
  { clubs }: ModelParameters,
): Map<number, ClubRating> {
  const ratingsByClubId = new Map<number, ClubRating>();
  for (const [clubId, totals] of sumClubTotals(players, fixtures)) {
    const matchCount = totals.minutes / (STARTER_COUNT * MATCH_MINUTES);
    const strength =
      totals.fixtureCount > 0 ? totals.difficultySum / totals.fixtureCount - NEUTRAL_DIFFICULTY : 0;
    ratingsByClubId.set(clubId, {
      attack: shrinkMean(
        totals.expectedGoals / clubs.averageGoals,
        matchCount,
        Math.exp(clubs.attackPerDifficulty * strength),
        clubs.attackPriorMatches,
      ),
      concession: shrinkMean(
        totals.expectedGoalsConceded / STARTER_COUNT / clubs.averageGoals,
        matchCount,
        Math.exp(-clubs.concessionPerDifficulty * strength),
        clubs.concessionPriorMatches,
      ),
    });
  }
  return ratingsByClubId;
}

export function getClubRating(
  ratingsByClubId: ReadonlyMap<number, ClubRating>,
  clubId: number,
): ClubRating {
  return ratingsByClubId.get(clubId) ?? AVERAGE_RATING;
}

/** The mean goals of each side over 90 minutes. */
export function calculateFixtureGoals(
  fixture: Fixture,
  ratingsByClubId: ReadonlyMap<number, ClubRating>,
  { clubs }: ModelParameters = PARAMETERS,
): { homeGoals: number; awayGoals: number } {
  const home = getClubRating(ratingsByClubId, fixture.homeClubId);
  const away = getClubRating(ratingsByClubId, fixture.awayClubId);
  return {
    homeGoals: clubs.averageGoals * home.attack * away.concession * clubs.homeFactor,
    awayGoals: (clubs.averageGoals * away.attack * home.concession) / clubs.homeFactor,
  };
}
