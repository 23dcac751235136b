import type { EntryPicks } from './entry';

export interface SimulatedTeam {
  /** Null for a head-to-head league's average opponent. */
  entryId: number | null;
  /** Null for a team whose total is fixed at `basePoints`. */
  picks: EntryPicks | null;
  /** Every point outside this gameweek's gross score: earlier gameweeks, less transfer costs. */
  basePoints: number;
}

/** The three probabilities sum to 1. With two teams they are a win, a draw and a loss. */
export interface TeamChance {
  /** More points than every other team. */
  aheadProbability: number;
  /** Joint top. */
  levelProbability: number;
  behindProbability: number;
}

export interface Chances {
  byEntryId: ReadonlyMap<number, TeamChance>;
  /** No picked player has a match left, so every probability is exactly 0 or 1. */
  isSettled: boolean;
}

export interface WhatIfEvent {
  playerId: number;
  kind: 'goal' | 'assist' | 'cleanSheetLost';
}
