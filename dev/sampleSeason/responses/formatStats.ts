import type { PlayerStats } from '../playerStats';

export function calculateIctIndex({ influence, creativity, threat }: PlayerStats): number {
  return (influence + creativity + threat) / 10;
}

/** Adds the derived stats and formats the fractional ones as decimal strings. */
export function formatStats(stats: PlayerStats): object {
  return {
    ...stats,
    influence: stats.influence.toFixed(1),
    creativity: stats.creativity.toFixed(1),
    threat: stats.threat.toFixed(1),
    ict_index: calculateIctIndex(stats).toFixed(1),
    expected_goals: stats.expected_goals.toFixed(2),
    expected_assists: stats.expected_assists.toFixed(2),
    expected_goal_involvements: (stats.expected_goals + stats.expected_assists).toFixed(2),
    expected_goals_conceded: stats.expected_goals_conceded.toFixed(2),
  };
}
