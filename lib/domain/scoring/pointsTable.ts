import type { Position } from '@/types/player';

// The game's points table, for estimates and explanations. Actual points come from the service.

type ValueByPosition = Readonly<Record<Position, number>>;

export const MATCH_MINUTES = 90;
/** The minutes needed for `LONG_APPEARANCE_POINTS` and for a clean sheet. */
export const LONG_APPEARANCE_MINUTES = 60;
export const SHORT_APPEARANCE_POINTS = 1;
export const LONG_APPEARANCE_POINTS = 2;

export const GOAL_POINTS: ValueByPosition = { GK: 10, DEF: 6, MID: 5, FWD: 4 };
export const ASSIST_POINTS = 3;
export const CLEAN_SHEET_POINTS: ValueByPosition = { GK: 4, DEF: 4, MID: 1, FWD: 0 };

export const GOALS_CONCEDED_PER_DEDUCTION = 2;
export const GOALS_CONCEDED_POINTS: ValueByPosition = { GK: -1, DEF: -1, MID: 0, FWD: 0 };
export const SAVES_PER_POINT = 3;
export const YELLOW_CARD_POINTS = -1;

/** Awarded once per match. */
export const DEFENSIVE_CONTRIBUTION_POINTS = 2;
/** The defensive actions needed in one match. A goalkeeper is not eligible. */
export const DEFENSIVE_ACTION_THRESHOLDS: ValueByPosition = {
  GK: Infinity,
  DEF: 10,
  MID: 12,
  FWD: 12,
};

export function calculateAppearancePoints(minutes: number): number {
  if (minutes >= LONG_APPEARANCE_MINUTES) return LONG_APPEARANCE_POINTS;
  return minutes > 0 ? SHORT_APPEARANCE_POINTS : 0;
}

/** The clean sheet, or the deduction for the goals conceded while the player was on the pitch. */
export function calculateConcessionPoints(
  position: Position,
  minutes: number,
  concededCount: number,
): number {
  if (concededCount === 0) {
    return minutes >= LONG_APPEARANCE_MINUTES ? CLEAN_SHEET_POINTS[position] : 0;
  }
  const deductionCount = Math.floor(concededCount / GOALS_CONCEDED_PER_DEDUCTION);
  return deductionCount > 0 ? deductionCount * GOALS_CONCEDED_POINTS[position] : 0;
}
