import { sumBy } from './collections';
import type { Player } from './players';
import { EMPTY_STATS, explainPoints, type PlayerStats } from './playerStats';
import { MATCH_MINUTES, type Appearance, type Incident, type MatchSide } from './simulateMatch';

const FIRST_BONUS_MINUTE = 20;

/** Counts per 90 minutes at average activity, and BPS weights. */
const POSITION_PROFILES = {
  GKP: { clearances: 1, tackles: 0, recoveries: 8, saves: 3.5, goalBps: 12, cleanSheetBps: 12 },
  DEF: { clearances: 6.5, tackles: 2, recoveries: 4, saves: 0, goalBps: 12, cleanSheetBps: 12 },
  MID: { clearances: 2.5, tackles: 2, recoveries: 5, saves: 0, goalBps: 18, cleanSheetBps: 0 },
  FWD: { clearances: 1.5, tackles: 1, recoveries: 3, saves: 0, goalBps: 24, cleanSheetBps: 0 },
};

function calculateBps(stats: PlayerStats, player: Player): number {
  const profile = POSITION_PROFILES[player.position];
  return (
    (stats.minutes >= 60 ? 6 : 3) +
    stats.goals_scored * profile.goalBps +
    stats.clean_sheets * profile.cleanSheetBps +
    9 * stats.assists +
    2 * (stats.saves + stats.tackles) +
    Math.floor(stats.clearances_blocks_interceptions / 2 + stats.recoveries / 3) +
    Math.floor(stats.creativity / 8) -
    (profile.cleanSheetBps > 0 ? 4 * stats.goals_conceded : 0) -
    3 * stats.yellow_cards -
    6 * stats.penalties_missed -
    9 * stats.red_cards
  );
}

function calculateAppearanceStats(
  { player, startMinute, endMinute, activity }: Appearance,
  side: MatchSide,
  opponent: MatchSide,
  matchMinute: number,
): PlayerStats {
  const lastMinute = Math.min(endMinute, matchMinute);
  const minutes = lastMinute - startMinute;
  const isOnPitch = ({ minute }: Incident): boolean => minute > startMinute && minute <= lastMinute;
  const ownIncidents = side.incidents.filter((item) => item.player === player && isOnPitch(item));
  const countIncidents = (type: Incident['type']): number =>
    ownIncidents.filter((incident) => incident.type === type).length;
  const concededCount = opponent.incidents.filter(
    (incident) => incident.type === 'goals_scored' && isOnPitch(incident),
  ).length;

  const profile = POSITION_PROFILES[player.position];
  const scale = (minutes / MATCH_MINUTES) * (0.45 + 1.1 * activity);
  const clearances = Math.floor(profile.clearances * scale);
  const tackles = Math.floor(profile.tackles * scale);
  const recoveries = Math.floor(profile.recoveries * scale);
  const countedRecoveries = player.position === 'DEF' ? 0 : recoveries;
  const expectedGoals = (side.expectedGoals * scale * player.attackWeight) / side.totalAttackWeight;
  const expectedAssists = 0.5 * expectedGoals + (player.position === 'GKP' ? 0 : 0.03 * scale);

  const stats: PlayerStats = {
    ...EMPTY_STATS,
    minutes,
    starts: startMinute === 0 ? 1 : 0,
    goals_scored: countIncidents('goals_scored'),
    assists: countIncidents('assists'),
    yellow_cards: countIncidents('yellow_cards'),
    red_cards: countIncidents('red_cards'),
    penalties_missed: countIncidents('penalties_missed'),
    goals_conceded: concededCount,
    clean_sheets: minutes >= 60 && concededCount === 0 ? 1 : 0,
    saves: Math.floor(profile.saves * scale),
    clearances_blocks_interceptions: clearances,
    tackles,
    recoveries,
    defensive_contribution:
      player.position === 'GKP' ? 0 : clearances + tackles + countedRecoveries,
    expected_goals: expectedGoals,
    expected_assists: expectedAssists,
    expected_goals_conceded: (opponent.expectedGoals * minutes) / MATCH_MINUTES,
    creativity: 130 * expectedAssists,
    threat: 85 * expectedGoals,
  };
  stats.bps = calculateBps(stats, player);
  stats.influence = Math.max(0, 1.2 * stats.bps);
  return stats;
}

/** The stats, at `matchMinute`, of every player who has minutes. */
export function calculateMatchStats(
  [home, away]: [MatchSide, MatchSide],
  matchMinute: number,
  isConfirmed: boolean,
): Map<Player, PlayerStats> {
  const statsByPlayer = new Map<Player, PlayerStats>();
  for (const side of [home, away]) {
    for (const appearance of side.appearances) {
      if (appearance.startMinute >= matchMinute) continue;
      const opponent = side === home ? away : home;
      const stats = calculateAppearanceStats(appearance, side, opponent, matchMinute);
      if (isConfirmed) stats.bps += appearance.bpsRevision;
      statsByPlayer.set(appearance.player, stats);
    }
  }
  const allStats = [...statsByPlayer.values()];
  statsByPlayer.forEach((stats, player) => {
    const higherBpsCount = allStats.filter((other) => other.bps > stats.bps).length;
    if (matchMinute >= FIRST_BONUS_MINUTE) stats.bonus = Math.max(0, 3 - higherBpsCount);
    stats.total_points = sumBy(explainPoints(stats, player.position), ({ points }) => points);
  });
  return statsByPlayer;
}
