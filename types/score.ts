import type { Pick } from './entry';
import type { DetailedFixture } from './fixture';
import type { ChipName } from './game';
import type { PointsLine } from './live';
import type { Position } from './player';

/** `notStarted` also covers an unused substitute in a live match and the wait for a second fixture. */
export type PlayStatus = 'notStarted' | 'playing' | 'finished' | 'didNotPlay';

/** One player's gameweek, the same for every entry that owns the player. */
export interface PlayerScore {
  playerId: number;
  position: Position;
  status: PlayStatus;
  hasPlayed: boolean;
  minutes: number;
  /** Official points, including published bonus. */
  points: number;
  /** Published plus projected bonus, over all fixtures. */
  bonus: number;
  /** The part of `bonus` that `points` does not contain yet. */
  unpublishedBonus: number;
  fixtureIds: readonly number[];
  lines: readonly PointsLine[];
}

/** Everything needed to score any entry in one gameweek. Built once per poll. */
export interface ScoreIndex {
  gameweek: number;
  scoresByPlayerId: ReadonlyMap<number, PlayerScore>;
  fixturesById: ReadonlyMap<number, DetailedFixture>;
  /** fixtureId to playerId to bonus: the service's if it has published any, otherwise projected. */
  bonusByFixtureId: ReadonlyMap<number, ReadonlyMap<number, number>>;
}

export interface Substitution {
  outId: number;
  inId: number;
  /** `pending`: the substitute has still to play. `official`: applied by the service. */
  state: 'pending' | 'predicted' | 'official';
}

export interface ScoredPick {
  pick: Pick;
  score: PlayerScore;
  /** After predicted substitutions and the vice-captain fallback; 0 when the points do not count. */
  multiplier: number;
}

export interface GameweekScore {
  entryId: number;
  gameweek: number;
  activeChip: ChipName | null;
  /** The total that the official game shows, before `transferPointsCost`. */
  livePoints: number;
  /** `livePoints` plus unpublished bonus, predicted substitutions and the vice-captain fallback. */
  projectedPoints: number;
  transferPointsCost: number;
  /** 15 rows, ordered by slot. */
  picks: ScoredPick[];
  substitutions: Substitution[];
  /** The player whose points are multiplied; null when captain and vice-captain did not play. */
  effectiveCaptainId: number | null;
  /** Players whose points count and who are in a match now. */
  playingCount: number;
  /** Players whose points count and who can still come on or start a match. */
  toPlayCount: number;
}
