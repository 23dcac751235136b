import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import type { Fixture } from '@/types/fixture';
import type { Game } from '@/types/game';
import type { LiveGameweek } from '@/types/live';
import type { Player } from '@/types/player';
import {
  POINTS_SOURCES,
  type Appearance,
  type ClubRating,
  type GameweekProjection,
  type PlayerModel,
  type PlayerProjection,
  type Projections,
} from '@/types/projection';

import { calculateAvailability, parseReturnDate } from './availability';
import { calculateClubRatings, calculateFixtureGoals, getClubRating } from './clubRatings';
import {
  addFixturePoints,
  calculateExpectedMinutes,
  createEmptyPoints,
  createSideForecast,
  type SideForecast,
} from './fixturePoints';
import { PARAMETERS, type ModelParameters } from './parameters';
import { calculatePlayerRates } from './playerRates';
import { collectRecentMinutes } from './recentMinutes';
import { calculateSelection } from './selection';

export const PROJECTED_GAMEWEEK_COUNT = 5;

export interface ProjectionInputs {
  game: Game;
  /** The whole season's. */
  fixtures: readonly Fixture[];
  /** Any of `listRecentGameweeks`, in any order. */
  liveGameweeks: readonly LiveGameweek[];
  /** The first gameweek to project: the one that is open for changes. */
  firstGameweek: number;
}

interface ClubFixture extends SideForecast {
  gameweek: number;
  kickoffMs: number;
}

function listClubFixtures(
  fixtures: readonly Fixture[],
  ratings: ReadonlyMap<number, ClubRating>,
  parameters: ModelParameters,
): Map<number, ClubFixture[]> {
  const fixturesByClubId = new Map<number, ClubFixture[]>();
  for (const fixture of fixtures) {
    const { homeGoals, awayGoals } = calculateFixtureGoals(fixture, ratings, parameters);
    const add = (clubId: number, side: SideForecast): void => {
      const row = { ...side, gameweek: fixture.gameweek ?? 0, kickoffMs: fixture.kickoffMs ?? 0 };
      fixturesByClubId.set(clubId, [...(fixturesByClubId.get(clubId) ?? []), row]);
    };
    add(fixture.homeClubId, createSideForecast(homeGoals, awayGoals));
    add(fixture.awayClubId, createSideForecast(awayGoals, homeGoals));
  }
  return fixturesByClubId;
}

/** Expected points of every player in each of the next `PROJECTED_GAMEWEEK_COUNT` gameweeks. */
export function calculateProjections(
  { game, fixtures, liveGameweeks, firstGameweek }: ProjectionInputs,
  parameters: ModelParameters = PARAMETERS,
): Projections {
  const gameweekIds = game.gameweeks
    .map(({ id }) => id)
    .filter((id) => id >= firstGameweek)
    .slice(0, PROJECTED_GAMEWEEK_COUNT);
  const flagGameweek = findNextGameweek(game)?.id ?? firstGameweek;
  const ratingsByClubId = calculateClubRatings(game.players, fixtures, parameters);
  const recentMinutes = collectRecentMinutes(liveGameweeks, fixtures);
  const endedMatchCount = (2 * fixtures.filter((row) => row.hasEnded).length) / game.clubs.length;
  const fixturesByClubId = listClubFixtures(
    fixtures.filter(({ gameweek }) => gameweek !== null && gameweekIds.includes(gameweek)),
    ratingsByClubId,
    parameters,
  );

  const playersById = new Map<number, PlayerModel>();
  const byPlayerId = new Map<number, PlayerProjection>();
  function projectPlayer(player: Player): void {
    const selection = calculateSelection(
      player,
      {
        recentMinutes: recentMinutes.get(player.id) ?? [],
        endedMatchCount,
        entryCount: game.entryCount,
      },
      parameters,
    );
    const returnMs = parseReturnDate(player.news, findNextGameweek(game)?.deadlineMs ?? 0);
    const getAppearance = (offset: number, kickoffMs: number): Appearance => {
      const probability =
        selection.appearanceProbability *
        calculateAvailability(player, offset, kickoffMs, returnMs, parameters);
      return {
        longProbability: probability * selection.longProbability,
        shortProbability: probability * (1 - selection.longProbability),
      };
    };
    const model: PlayerModel = {
      playerId: player.id,
      clubId: player.clubId,
      position: player.position,
      rates: calculatePlayerRates(
        player,
        getClubRating(ratingsByClubId, player.clubId),
        parameters,
      ),
      longMinutes: selection.longMinutes,
      currentAppearance: getAppearance(0, game.generatedAtMs),
    };
    const gameweeks = gameweekIds.map((gameweek): GameweekProjection => {
      const row = {
        gameweek,
        fixtureCount: 0,
        expectedMinutes: 0,
        expectedPoints: 0,
        pointsBySource: createEmptyPoints(),
      };
      for (const fixture of fixturesByClubId.get(player.clubId) ?? []) {
        if (fixture.gameweek !== gameweek) continue;
        const appearance = getAppearance(gameweek - flagGameweek, fixture.kickoffMs);
        addFixturePoints(row.pointsBySource, model, appearance, fixture, parameters);
        row.fixtureCount += 1;
        row.expectedMinutes += calculateExpectedMinutes(model, appearance);
      }
      for (const source of POINTS_SOURCES) row.expectedPoints += row.pointsBySource[source];
      return row;
    });
    playersById.set(player.id, model);
    byPlayerId.set(player.id, {
      playerId: player.id,
      gameweeks,
      totalPoints: gameweeks.reduce((sum, row) => sum + row.expectedPoints, 0),
    });
  }
  game.players.forEach(projectPlayer);
  return { gameweekIds, byPlayerId, model: { ratingsByClubId, playersById } };
}

/** 0 for a player or a gameweek that `projections` does not cover. */
export function getExpectedPoints(
  projections: Projections,
  playerId: number,
  gameweek: number,
): number {
  const rows = projections.byPlayerId.get(playerId)?.gameweeks;
  return rows?.find((row) => row.gameweek === gameweek)?.expectedPoints ?? 0;
}
