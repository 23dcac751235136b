import { MATCH_MINUTES } from '@/lib/domain/scoring/pointsTable';
import type { Player, Position } from '@/types/player';
import type { ClubRating, PlayerRates } from '@/types/projection';

import type { ModelParameters } from './parameters';
import { shrinkMean } from './statistics';

const TYPICAL_PRICES_TENTHS: Record<Position, number> = { GK: 45, DEF: 45, MID: 55, FWD: 60 };
const YELLOW_CARDS_PER_90: Record<Position, number> = { GK: 0.07, DEF: 0.18, MID: 0.19, FWD: 0.14 };
const YELLOW_CARD_PRIOR_MATCHES = 20;

/** The game rounds ownership to 0.1%, so 0.0% stands for up to this much. */
const OWNERSHIP_FLOOR_PCT = 0.05;

export function calculateLogOwnership({ ownershipPct }: Player): number {
  return Math.log(ownershipPct + OWNERSHIP_FLOOR_PCT);
}

/** Above 0 for a player who costs more than is typical of the position. */
export function calculateLogPriceRatio({ seasonStartPriceTenths, position }: Player): number {
  return Math.log(seasonStartPriceTenths / TYPICAL_PRICES_TENTHS[position]);
}

/** The player's part of the club's goals, shrunk toward a prior from position and price. */
function calculateShare(
  player: Player,
  expectedCount: number,
  actualCount: number,
  clubGoalsPer90: number,
  parameters: ModelParameters['goals' | 'assists'],
): number {
  if (player.position === 'GK') return 0;
  const prior =
    parameters[player.position] *
    Math.exp(parameters.priceExponent * calculateLogPriceRatio(player));
  return shrinkMean(
    (parameters.expectedWeight * expectedCount + parameters.actualWeight * actualCount) /
      clubGoalsPer90,
    player.minutes / MATCH_MINUTES,
    prior,
    parameters.priorMatches,
  );
}

export function calculatePlayerRates(
  player: Player,
  clubRating: ClubRating,
  { clubs, goals, assists, defence, saves, bonus }: ModelParameters,
): PlayerRates {
  const { position } = player;
  const matchCount = player.minutes / MATCH_MINUTES;
  const clubGoalsPer90 = clubs.averageGoals * clubRating.attack;
  return {
    goalShare: calculateShare(
      player,
      player.expectedGoals,
      player.goalCount,
      clubGoalsPer90,
      goals,
    ),
    assistShare: calculateShare(
      player,
      player.expectedAssists,
      player.assistCount,
      clubGoalsPer90,
      assists,
    ),
    savesPer90:
      position === 'GK'
        ? shrinkMean(player.saveCount, matchCount, saves.per90, saves.priorMatches)
        : 0,
    defensiveActionsPer90:
      position === 'GK'
        ? 0
        : shrinkMean(
            player.defensiveActionCount,
            matchCount,
            defence[position],
            defence.priorMatches,
          ),
    yellowCardsPer90: shrinkMean(
      player.yellowCardCount,
      matchCount,
      YELLOW_CARDS_PER_90[position],
      YELLOW_CARD_PRIOR_MATCHES,
    ),
    bonusPer90: bonus[position],
  };
}
