import type { PointsKind } from '@/types/live';

import { formatCount } from './numbers';

const LINE_FORMATTERS: Record<PointsKind, (value: number) => string> = {
  minutes: (value) => formatCount(value, 'minute'),
  goals: (value) => formatCount(value, 'goal'),
  assists: (value) => formatCount(value, 'assist'),
  cleanSheet: () => 'Clean sheet',
  goalsConceded: (value) => `${formatCount(value, 'goal')} conceded`,
  ownGoals: (value) => formatCount(value, 'own goal'),
  penaltiesSaved: (value) => `${formatCount(value, 'penalty', 'penalties')} saved`,
  penaltiesMissed: (value) => `${formatCount(value, 'penalty', 'penalties')} missed`,
  yellowCards: () => 'Yellow card',
  redCards: () => 'Red card',
  saves: (value) => formatCount(value, 'save'),
  defensiveContribution: () => 'Defensive contribution',
  bonus: () => 'Bonus',
  other: () => 'Other points',
};

/** ("goals", 1) gives "1 goal"; ("cleanSheet", 1) gives "Clean sheet". */
export function formatPointsLine(kind: PointsKind, value: number): string {
  return LINE_FORMATTERS[kind](value);
}
