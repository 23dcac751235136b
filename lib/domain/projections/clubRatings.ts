import { MATCH_MINUTES } from '@/lib/domain/scoring/pointsTable';
import { STARTER_COUNT } from '@/lib/domain/squad/formation';
import { sumBy } from '@/lib/domain/sums';
import type { Fixture } from '@/types/fixture';
import type { Player } from '@/types/player';
import type { ClubRating } from '@/types/projection';

import { groupPlayers } from './depthChart';
import type { ModelParameters } from './parameters';
import { calculateLogPriceRatio } from './playerRates';
import { shrinkMean } from './statistics';

/** The mean log price ratio of an average club's 11 most expensive players. */
const TYPICAL_PRICE_LEVEL = 0.1;
const AVERAGE_RATING: ClubRating = { attack: 1, concession: 1 };

function calculatePriceLevel(squad: readonly Player[]): number {
  const ratios = squad
    .map(calculateLogPriceRatio)
    .sort((a, b) => b - a)
    .slice(0, STARTER_COUNT);
  return sumBy(ratios, (ratio) => ratio) / STARTER_COUNT - TYPICAL_PRICE_LEVEL;
}

function calculateRating(squad: readonly Player[], { clubs }: ModelParameters): ClubRating {
  const priceLevel = calculatePriceLevel(squad);
  const matchCount = sumBy(squad, (player) => player.minutes) / (STARTER_COUNT * MATCH_MINUTES);
  const goalsFor = sumBy(squad, (player) => player.expectedGoals);
  // Each chance conceded is counted for every player on the pitch.
  const goalsAgainst = sumBy(squad, (player) => player.expectedGoalsConceded) / STARTER_COUNT;
  return {
    attack: shrinkMean(
      goalsFor / clubs.averageGoals,
      matchCount,
      Math.exp(clubs.attackPerPrice * priceLevel),
      clubs.attackPriorMatches,
    ),
    concession: shrinkMean(
      goalsAgainst / clubs.averageGoals,
      matchCount,
      Math.exp(-clubs.defencePerPrice * priceLevel),
      clubs.concessionPriorMatches,
    ),
  };
}

/** Each club's xG for and against, shrunk toward a prior from the prices of its players. */
export function calculateClubRatings(
  players: readonly Player[],
  parameters: ModelParameters,
): Map<number, ClubRating> {
  const squads = [...groupPlayers(players, ({ clubId }) => clubId)];
  return new Map(squads.map(([clubId, squad]) => [clubId, calculateRating(squad, parameters)]));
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
  { clubs }: ModelParameters,
): { homeGoals: number; awayGoals: number } {
  const home = getClubRating(ratingsByClubId, fixture.homeClubId);
  const away = getClubRating(ratingsByClubId, fixture.awayClubId);
  return {
    homeGoals: clubs.averageGoals * home.attack * away.concession * clubs.homeFactor,
    awayGoals: (clubs.averageGoals * away.attack * home.concession) / clubs.homeFactor,
  };
}
