import type { PointsKind } from './live';
import type { Position } from './player';

export const POINTS_SOURCES = [
  'minutes',
  'goals',
  'assists',
  'cleanSheet',
  'goalsConceded',
  'saves',
  'defensiveContribution',
  'bonus',
  'yellowCards',
] as const satisfies readonly PointsKind[];
export type PointsSource = (typeof POINTS_SOURCES)[number];
export type PointsBySource = Record<PointsSource, number>;

/** One player's estimate for one gameweek, summed over the club's fixtures. */
export interface GameweekProjection {
  gameweek: number;
  /** 0 in a blank gameweek, 2 in a double. */
  fixtureCount: number;
  expectedMinutes: number;
  expectedPoints: number;
  /** Sums to `expectedPoints`. */
  pointsBySource: PointsBySource;
}

export interface PlayerProjection {
  playerId: number;
  /** One row per `Projections.gameweekIds`, in the same order. */
  gameweeks: GameweekProjection[];
  totalPoints: number;
}

/** Goals per match against an average club, as multiples of the league average. */
export interface ClubRating {
  attack: number;
  /** Above 1 for a club that concedes more than the average. */
  concession: number;
}

/** What a player does per 90 minutes on the pitch. */
export interface PlayerRates {
  /** The probability that the player scores a given goal of the club. */
  goalShare: number;
  assistShare: number;
  /** Against an average attack. */
  savesPer90: number;
  defensiveActionsPer90: number;
  yellowCardsPer90: number;
  bonusPer90: number;
}

/** The probabilities of a player's role in one fixture. The remainder is no appearance. */
export interface Appearance {
  /** 60 minutes or more. */
  longProbability: number;
  /** 1 to 59 minutes. */
  shortProbability: number;
}

export interface PlayerModel {
  playerId: number;
  clubId: number;
  position: Position;
  rates: PlayerRates;
  /** The mean length of an appearance of 60 minutes or more. */
  longMinutes: number;
  /** For a fixture of the gameweek in progress. */
  currentAppearance: Appearance;
}

/** The estimates that do not depend on a fixture. The league simulation draws from them. */
export interface MatchModel {
  ratingsByClubId: ReadonlyMap<number, ClubRating>;
  playersById: ReadonlyMap<number, PlayerModel>;
}

export interface Projections {
  /** Up to 5 gameweeks, ascending. Empty after the last deadline of the season. */
  gameweekIds: number[];
  byPlayerId: ReadonlyMap<number, PlayerProjection>;
  model: MatchModel;
}
