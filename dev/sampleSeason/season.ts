import type { Club } from './clubs';
import { memoize } from './collections';
import { calculateMatchStats } from './matchStats';
import { createPlayers, type Player } from './players';
import type { PlayerStats } from './playerStats';
import { createFixtures, type Fixture } from './schedule';
import { MATCH_MINUTES, simulateMatch, type MatchSide } from './simulateMatch';

const SEASON_SETTINGS = {
  2026: { firstSaturday: '2026-08-22', playerSeed: 127, matchSeed: 8284 },
  2027: { firstSaturday: '2027-08-21', playerSeed: 1000, matchSeed: 1000 },
};

export type StartYear = keyof typeof SEASON_SETTINGS;

/** Everything that does not depend on the moment, including the outcome of future matches. */
export interface Season {
  startYear: StartYear;
  firstSaturdayMs: number;
  players: Player[];
  fixtures: Fixture[];
  getFixtures(gameweek: number): Fixture[];
  getMatch(fixture: Fixture): [home: MatchSide, away: MatchSide];
  getConfirmedStats(fixture: Fixture): Map<Player, PlayerStats>;
  getConfirmedScores(gameweek: number): Scores;
}

/** Gameweek points of the players who have minutes. */
export type Scores = Map<Player, number>;

export function sumScores(matches: Map<Player, PlayerStats>[]): Scores {
  const scores: Scores = new Map();
  for (const statsByPlayer of matches) {
    statsByPlayer.forEach((stats, player) => {
      scores.set(player, (scores.get(player) ?? 0) + stats.total_points);
    });
  }
  return scores;
}

export const getSeason = memoize((startYear: StartYear): Season => {
  const { firstSaturday, playerSeed, matchSeed } = SEASON_SETTINGS[startYear];
  const firstSaturdayMs = Date.parse(firstSaturday);
  const players = createPlayers(playerSeed);
  const fixtures = createFixtures(firstSaturdayMs);
  const getRoster = memoize((club: Club) => players.filter((player) => player.club === club));
  const getMatch = memoize((fixture: Fixture) => simulateMatch(fixture, getRoster, matchSeed));
  const getFixtures = memoize((gameweek: number) =>
    fixtures.filter((fixture) => fixture.gameweek === gameweek),
  );
  const getConfirmedStats = memoize((fixture: Fixture) =>
    calculateMatchStats(getMatch(fixture), MATCH_MINUTES, true),
  );
  return {
    startYear,
    firstSaturdayMs,
    players,
    fixtures,
    getFixtures,
    getMatch,
    getConfirmedStats,
    getConfirmedScores: memoize((gameweek) =>
      sumScores(getFixtures(gameweek).map(getConfirmedStats)),
    ),
  };
});
