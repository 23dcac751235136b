import { LONG_APPEARANCE_MINUTES, MATCH_MINUTES } from '@/lib/domain/scoring/pointsTable';
import type { Player } from '@/types/player';

import type { ModelParameters } from './parameters';
import { calculateLogPriceRatio } from './playerRates';
import { calculateLogistic, shrinkMean } from './statistics';

const SEASON_MATCH_COUNT = 38;
const TYPICAL_LONG_MINUTES = 85;
const LONG_MINUTES_PRIOR_MATCHES = 2;
/** The game rounds ownership to 0.1%, so 0.0% is at most this. */
const OWNERSHIP_FLOOR_PCT = 0.05;

type Features = ModelParameters['appearance'];
type MinutesFeatures = Pick<
  Features,
  'recentMinutes' | 'lastMinutes' | 'recentAppearances' | 'minutesPerAppearance'
>;

/** How a club uses a player who is available. */
export interface Selection {
  appearanceProbability: number;
  /** Of 60 minutes or more, given an appearance. */
  longProbability: number;
  longMinutes: number;
}

function summarizeMinutes(recentMinutes: readonly number[], decay: number): MinutesFeatures {
  let weight = 1;
  let weightSum = 0;
  let shareSum = 0;
  let appearanceSum = 0;
  for (const minutes of recentMinutes) {
    weightSum += weight;
    shareSum += (weight * minutes) / MATCH_MINUTES;
    if (minutes > 0) appearanceSum += weight;
    weight *= decay;
  }
  return {
    recentMinutes: shareSum / weightSum,
    lastMinutes: (recentMinutes[0] ?? 0) / MATCH_MINUTES,
    recentAppearances: appearanceSum / weightSum,
    minutesPerAppearance: appearanceSum > 0 ? shareSum / appearanceSum : 0,
  };
}

/**
 * Without recent matches the season total stands in, which in preseason is the previous season's.
 * A new signing has none, so ownership sets a lower bound: managers buy the players who start.
 */
function estimateMinutesFeatures(player: Player, endedMatchCount: number): MinutesFeatures {
  const seasonShare = player.minutes / MATCH_MINUTES / (endedMatchCount || SEASON_MATCH_COUNT);
  const ownershipShare = (0.8 * player.ownershipPct) / (player.ownershipPct + 2);
  const share = Math.min(1, Math.max(seasonShare, ownershipShare));
  return {
    recentMinutes: share,
    lastMinutes: share,
    recentAppearances: Math.sqrt(share),
    minutesPerAppearance: Math.sqrt(share),
  };
}

function calculateProbability(features: Features, weights: Features): number {
  let logit = 0;
  for (const name in features) {
    logit += features[name as keyof Features] * weights[name as keyof Features];
  }
  return calculateLogistic(logit);
}

interface SelectionInputs {
  recentMinutes: readonly number[];
  /** The matches that the player's club has completed this season. */
  endedMatchCount: number;
  entryCount: number;
}

/** Two logistic regressions: whether the player appears, and whether for 60 minutes or more. */
export function calculateSelection(
  player: Player,
  { recentMinutes, endedMatchCount, entryCount }: SelectionInputs,
  parameters: ModelParameters,
): Selection {
  const ownershipPct = player.ownershipPct + OWNERSHIP_FLOOR_PCT;
  const ownerCount = Math.max(1, (entryCount * ownershipPct) / 100);
  const minutes =
    recentMinutes.length > 0
      ? summarizeMinutes(recentMinutes, parameters.selection.recencyDecay)
      : estimateMinutesFeatures(player, endedMatchCount);
  const features: Features = {
    intercept: 1,
    recentMinutes: minutes.recentMinutes,
    lastMinutes: minutes.lastMinutes,
    recentAppearances: minutes.recentAppearances,
    minutesPerAppearance: minutes.minutesPerAppearance,
    ownership: Math.log(ownershipPct),
    price: calculateLogPriceRatio(player),
    transferTrend: Math.tanh((5 * player.gameweekNetTransferCount) / ownerCount),
    goalkeeper: Number(player.position === 'GK'),
  };

  const longMatches = recentMinutes.filter((value) => value >= LONG_APPEARANCE_MINUTES);
  return {
    appearanceProbability: calculateProbability(features, parameters.appearance),
    longProbability: calculateProbability(features, parameters.longAppearance),
    longMinutes: shrinkMean(
      longMatches.reduce((sum, value) => sum + value, 0),
      longMatches.length,
      player.position === 'GK' ? MATCH_MINUTES : TYPICAL_LONG_MINUTES,
      LONG_MINUTES_PRIOR_MATCHES,
    ),
  };
}
