import { findNextGameweek, listGameweekIds } from '@/lib/domain/game/gameweeks';
import type { Fixture } from '@/types/fixture';
import type { Game } from '@/types/game';
import type { LiveGameweek } from '@/types/live';
import type {
  ClubRating,
  GameweekProjection,
  PlayerModel,
  PlayerProjection,
  Projections,
} from '@/types/projection';

import {
  calculateAvailability,
  getFlagDeadlineMs,
  getFlagProbability,
  parseReturnDate,
} from './availability';
import { calculateClubRatings, calculateFixtureGoals, getClubRating } from './clubRatings';
import {
  addFixturePoints,
  calculateExpectedMinutes,
  createEmptyPoints,
  createSideForecast,
  type SideForecast,
} from './fixturePoints';
import { PARAMETERS } from './parameters';
import { calculatePlayerRates } from './playerRates';
import { collectRecentMinutes } from './recentMinutes';
import { calculateAppearance, calculateSelections, type Selection } from './selection';

const PROJECTED_GAMEWEEK_COUNT = 5;

export interface ProjectionInputs {
  game: Game;
  /** The whole season's. */
  fixtures: readonly Fixture[];
  /** Any of `listRecentGameweeks`, in any order. */
  liveGameweeks: readonly LiveGameweek[];
  /** The first gameweek to project: the one that is open for changes. */
  firstGameweek: number;
}

interface FixtureForecast {
  clubId: number;
  kickoffMs: number;
  side: SideForecast;
}

interface ClubGameweek {
  gameweek: number;
  /** The gameweeks since the one that the players' flags refer to. */
  flagOffset: number;
  fixtures: FixtureForecast[];
}

function listFixtureForecasts(
  fixture: Fixture,
  ratings: Map<number, ClubRating>,
): FixtureForecast[] {
  const { homeGoals, awayGoals } = calculateFixtureGoals(fixture, ratings, PARAMETERS);
  const kickoffMs = fixture.kickoffMs ?? 0;
  return [
    { clubId: fixture.homeClubId, kickoffMs, side: createSideForecast(homeGoals, awayGoals) },
    { clubId: fixture.awayClubId, kickoffMs, side: createSideForecast(awayGoals, homeGoals) },
  ];
}

/** Each club's fixtures in each of `gameweekIds`: none in a blank gameweek, two in a double. */
function buildSchedules(
  { game, fixtures }: ProjectionInputs,
  gameweekIds: readonly number[],
  ratings: Map<number, ClubRating>,
): Map<number, ClubGameweek[]> {
  const flagGameweek = findNextGameweek(game)?.id ?? 0;
  const gameweeks = gameweekIds.map((gameweek) => ({
    gameweek,
    flagOffset: gameweek - flagGameweek,
    fixtures: fixtures
      .filter((fixture) => fixture.gameweek === gameweek)
      .flatMap((fixture) => listFixtureForecasts(fixture, ratings)),
  }));
  const clubIds = new Set(game.players.map(({ clubId }) => clubId));
  return new Map(
    [...clubIds].map((id) => [
      id,
      gameweeks.map((row) => ({
        ...row,
        fixtures: row.fixtures.filter(({ clubId }) => clubId === id),
      })),
    ]),
  );
}

function projectPlayer(
  model: PlayerModel,
  selection: Selection,
  schedule: readonly ClubGameweek[],
  flagDeadlineMs: number,
): PlayerProjection {
  const { player } = selection;
  const returnMs = parseReturnDate(player.news, flagDeadlineMs);
  const gameweeks = schedule.map(({ gameweek, flagOffset, fixtures }): GameweekProjection => {
    const pointsBySource = createEmptyPoints();
    let expectedMinutes = 0;
    for (const { kickoffMs, side } of fixtures) {
      const availability = calculateAvailability(player, flagOffset, kickoffMs, returnMs);
      const appearance = calculateAppearance(selection, availability, flagOffset);
      addFixturePoints(pointsBySource, model, appearance, side, PARAMETERS);
      expectedMinutes += calculateExpectedMinutes(model, appearance);
    }
    const expectedPoints = Object.values(pointsBySource).reduce((sum, points) => sum + points, 0);
    return {
      gameweek,
      fixtureCount: fixtures.length,
      expectedMinutes,
      expectedPoints,
      pointsBySource,
    };
  });
  const totalPoints = gameweeks.reduce((sum, row) => sum + row.expectedPoints, 0);
  return { playerId: player.id, gameweeks, totalPoints };
}

/** Expected points of every player in each of the next `PROJECTED_GAMEWEEK_COUNT` gameweeks. */
export function calculateProjections(inputs: ProjectionInputs): Projections {
  const { game, fixtures, liveGameweeks, firstGameweek } = inputs;
  const gameweekIds = listGameweekIds(game, firstGameweek, PROJECTED_GAMEWEEK_COUNT);
  const ratingsByClubId = calculateClubRatings(game.players, PARAMETERS);
  const schedules = buildSchedules(inputs, gameweekIds, ratingsByClubId);
  const recentMinutes = collectRecentMinutes(liveGameweeks, fixtures);
  const selections = calculateSelections(game, fixtures, recentMinutes, PARAMETERS);
  const flagDeadlineMs = getFlagDeadlineMs(game);

  const playersById = new Map<number, PlayerModel>();
  const byPlayerId = new Map<number, PlayerProjection>();
  for (const selection of selections.values()) {
    const { player } = selection;
    const { id, clubId, position } = player;
    const availability = getFlagProbability(player);
    const model: PlayerModel = {
      playerId: id,
      clubId,
      position,
      rates: calculatePlayerRates(player, getClubRating(ratingsByClubId, clubId), PARAMETERS),
      longMinutes: selection.longMinutes,
      currentAppearance: calculateAppearance(selection, availability, 0),
    };
    playersById.set(id, model);
    byPlayerId.set(
      id,
      projectPlayer(model, selection, schedules.get(clubId) ?? [], flagDeadlineMs),
    );
  }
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
