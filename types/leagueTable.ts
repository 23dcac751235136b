import type { EntryPicks } from './entry';
import type { HeadToHeadRow, StandingRow } from './league';
import type { GameweekScore } from './score';

/** `missing`: the entry has no lineup for the gameweek. */
export type PicksState = EntryPicks | 'loading' | 'missing' | 'failed';

/** By entryId. An entry whose picks were not requested is absent. */
export type LeaguePicks = ReadonlyMap<number, PicksState>;

/** By entryId, for the entries whose picks have loaded. */
export type LeagueScores = ReadonlyMap<number, GameweekScore>;

export interface LiveRow {
  standing: StandingRow;
  /** Null when the row is not live, in which case `liveTotal` is the official total. */
  score: GameweekScore | null;
  liveTotal: number;
  liveRank: number;
}

export interface LiveMatchSide {
  /** Null for the average opponent. */
  entryId: number | null;
  teamName: string;
  /** After transfer costs. */
  points: number;
  score: GameweekScore | null;
}

export interface LiveMatch {
  sides: [LiveMatchSide, LiveMatchSide];
  isKnockout: boolean;
  /** False while a side's points are unknown, in which case the match does not affect the table. */
  isScored: boolean;
}

export type MatchOutcome = 'win' | 'draw' | 'loss';

export interface LiveHeadToHeadRow {
  standing: HeadToHeadRow;
  /** The row's side of this gameweek's match; null without a scored match. */
  side: LiveMatchSide | null;
  /** The outcome that was added to `standing`; null when nothing was added. */
  outcome: MatchOutcome | null;
  leaguePoints: number;
  pointsFor: number;
  liveRank: number;
}
