import type { Position } from './players';

/** The service's own keys, so that responses can spread a stats record. */
export const EMPTY_STATS = {
  minutes: 0,
  goals_scored: 0,
  assists: 0,
  clean_sheets: 0,
  goals_conceded: 0,
  own_goals: 0,
  penalties_saved: 0,
  penalties_missed: 0,
  yellow_cards: 0,
  red_cards: 0,
  saves: 0,
  bonus: 0,
  bps: 0,
  influence: 0,
  creativity: 0,
  threat: 0,
  clearances_blocks_interceptions: 0,
  recoveries: 0,
  tackles: 0,
  defensive_contribution: 0,
  starts: 0,
  expected_goals: 0,
  expected_assists: 0,
  expected_goals_conceded: 0,
  total_points: 0,
};

export type PlayerStats = typeof EMPTY_STATS;
export type StatName = keyof PlayerStats;

interface PointsRow {
  identifier: StatName;
  points: number;
}

const STAT_NAMES = Object.keys(EMPTY_STATS) as StatName[];

export const SCORING = {
  short_play: 1,
  long_play: 2,
  goals_scored: { GKP: 10, DEF: 6, MID: 5, FWD: 4 },
  assists: 3,
  clean_sheets: { GKP: 4, DEF: 4, MID: 1, FWD: 0 },
  goals_conceded: { GKP: -1, DEF: -1, MID: 0, FWD: 0 },
  defensive_contribution: { GKP: 0, DEF: 2, MID: 2, FWD: 2 },
  saves: 1,
  penalties_saved: 5,
  penalties_missed: -2,
  own_goals: -2,
  yellow_cards: -1,
  red_cards: -3,
  bonus: 1,
};

export function sumStats(rows: PlayerStats[]): PlayerStats {
  const total = { ...EMPTY_STATS };
  for (const row of rows) {
    for (const name of STAT_NAMES) total[name] += row[name];
  }
  return total;
}

/** The points of one fixture by stat: always `minutes`, and each other stat that scores. */
export function explainPoints(stats: PlayerStats, position: Position): PointsRow[] {
  const playPoints = stats.minutes >= 60 ? SCORING.long_play : SCORING.short_play;
  const hasContribution = stats.defensive_contribution >= (position === 'DEF' ? 10 : 12);
  const rows: PointsRow[] = [
    { identifier: 'minutes', points: stats.minutes > 0 ? playPoints : 0 },
    { identifier: 'goals_scored', points: stats.goals_scored * SCORING.goals_scored[position] },
    { identifier: 'assists', points: stats.assists * SCORING.assists },
    { identifier: 'clean_sheets', points: stats.clean_sheets * SCORING.clean_sheets[position] },
    {
      identifier: 'goals_conceded',
      points: Math.floor(stats.goals_conceded / 2) * SCORING.goals_conceded[position],
    },
    { identifier: 'penalties_missed', points: stats.penalties_missed * SCORING.penalties_missed },
    { identifier: 'yellow_cards', points: stats.yellow_cards * SCORING.yellow_cards },
    { identifier: 'red_cards', points: stats.red_cards * SCORING.red_cards },
    { identifier: 'saves', points: Math.floor(stats.saves / 3) * SCORING.saves },
    {
      identifier: 'defensive_contribution',
      points: hasContribution ? SCORING.defensive_contribution[position] : 0,
    },
    { identifier: 'bonus', points: stats.bonus * SCORING.bonus },
  ];
  return rows.filter(({ identifier, points }) => identifier === 'minutes' || points !== 0);
}
