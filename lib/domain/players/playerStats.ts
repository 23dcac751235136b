import type { Player } from '@/types/player';
import type { Projections } from '@/types/projection';

/** In the order in which the table shows them. */
export const STAT_IDS = [
  'points',
  'nextExpectedPoints',
  'totalExpectedPoints',
  'form',
  'ownership',
  'goals',
  'assists',
  'cleanSheets',
  'price',
  'pointsPerMillion',
  'expectedGoals',
  'expectedAssists',
  'defensiveContribution',
  'bonus',
  'ictIndex',
  'minutes',
] as const;
export type StatId = (typeof STAT_IDS)[number];

/** The season totals that are listed below a player's headline figures. */
export const SEASON_STAT_IDS: readonly StatId[] = [
  'minutes',
  'goals',
  'expectedGoals',
  'assists',
  'expectedAssists',
  'cleanSheets',
  'defensiveContribution',
  'bonus',
  'ictIndex',
  'pointsPerMillion',
];

type StatReader = (player: Player, projections: Projections | undefined) => number | undefined;

const STAT_READERS: Record<StatId, StatReader> = {
  points: (player) => player.totalPoints,
  nextExpectedPoints: ({ id }, projections) =>
    projections?.byPlayerId.get(id)?.gameweeks[0]?.expectedPoints,
  totalExpectedPoints: ({ id }, projections) =>
    projections?.gameweekIds.length ? projections.byPlayerId.get(id)?.totalPoints : undefined,
  form: (player) => player.form,
  ownership: (player) => player.ownershipPct,
  goals: (player) => player.goalCount,
  assists: (player) => player.assistCount,
  cleanSheets: (player) => player.cleanSheetCount,
  price: (player) => player.priceTenths / 10,
  pointsPerMillion: (player) => (player.totalPoints * 10) / player.priceTenths,
  expectedGoals: (player) => player.expectedGoals,
  expectedAssists: (player) => player.expectedAssists,
  defensiveContribution: (player) => player.defensiveActionCount,
  bonus: (player) => player.bonus,
  ictIndex: (player) => player.ictIndex,
  minutes: (player) => player.minutes,
};

/** Undefined for expected points while `projections` loads, and after the last deadline. */
export function getStatValue(
  statId: StatId,
  player: Player,
  projections: Projections | undefined,
): number | undefined {
  return STAT_READERS[statId](player, projections);
}

/** The best of `values`: the lowest price, otherwise the highest. Null when all are equal. */
export function findBestValue(statId: StatId, values: readonly number[]): number | null {
  if (new Set(values).size < 2) return null;
  return statId === 'price' ? Math.min(...values) : Math.max(...values);
}
