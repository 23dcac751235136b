import { DAY_MS } from '@/constants/time';
import { LONG_APPEARANCE_MINUTES, MATCH_MINUTES } from '@/lib/domain/scoring/pointsTable';
import { sumBy } from '@/lib/domain/sums';
import type { Fixture } from '@/types/fixture';
import type { Game } from '@/types/game';
import type { Player } from '@/types/player';
import type { Appearance } from '@/types/projection';

import { getFlagDeadlineMs, getFlagProbability } from './availability';
import { estimatePreseasonShare, groupPlayers } from './depthChart';
import type { ModelParameters } from './parameters';
import { calculateLogOwnership, calculateLogPriceRatio } from './playerRates';
import { calculateLogistic, shrinkMean } from './statistics';

const TYPICAL_LONG_MINUTES = 85;
const LONG_MINUTES_PRIOR_MATCHES = 2;
/** A flag of up to this age can explain the minutes that a player has missed. */
const RECENT_FLAG_MS = 42 * DAY_MS;
/** Net transfers of this part of a player's owners count as a strong trend. */
const STRONG_TREND_SHARE = 0.2;

/** With each further gameweek, injuries and rotation move every player this far toward the mean. */
const WEEKLY_REGRESSION = 0.05;
const MEAN_APPEARANCE: Appearance = { longProbability: 0.35, shortProbability: 0.15 };

type Features = ModelParameters['appearance'];

/** How a club uses a player who is available. */
export interface Selection {
  player: Player;
  appearanceProbability: number;
  /** Of 60 minutes or more, given an appearance. */
  longProbability: number;
  longMinutes: number;
}

/** Minutes as shares of a match. */
interface Usage {
  player: Player;
  recentShare: number;
  lastShare: number;
}

function calculateRecentShare(recentMinutes: readonly number[], decay: number): number {
  let weight = 1;
  let weightSum = 0;
  let minutesSum = 0;
  for (const minutes of recentMinutes) {
    weightSum += weight;
    minutesSum += weight * minutes;
    weight *= decay;
  }
  return minutesSum / weightSum / MATCH_MINUTES;
}

function calculateLongMinutes({ position }: Player, recentMinutes: readonly number[]): number {
  const longMatches = recentMinutes.filter((minutes) => minutes >= LONG_APPEARANCE_MINUTES);
  return shrinkMean(
    sumBy(longMatches, (minutes) => minutes),
    longMatches.length,
    position === 'GK' ? MATCH_MINUTES : TYPICAL_LONG_MINUTES,
    LONG_MINUTES_PRIOR_MATCHES,
  );
}

/** The share of the last match that the player took and is now expected to miss. */
function calculateVacatedShare({ player, lastShare }: Usage): number {
  return lastShare * (1 - getFlagProbability(player));
}

function createFeatures(
  { player, recentShare, lastShare }: Usage,
  vacatedShare: number,
  entryCount: number,
  recentFlagStartMs: number,
): Features {
  const logOwnership = calculateLogOwnership(player);
  const ownerCount = Math.max(1, (entryCount * Math.exp(logOwnership)) / 100);
  const wasFlagged = player.status !== 'available' || (player.flaggedAtMs ?? 0) > recentFlagStartMs;
  const goalkeeper = Number(player.position === 'GK');
  return {
    intercept: 1,
    recentShare,
    lastShare,
    flaggedAbsence: wasFlagged ? 1 - recentShare : 0,
    vacancy: vacatedShare * (1 - recentShare),
    ownership: logOwnership,
    price: calculateLogPriceRatio(player),
    transferTrend: Math.tanh(player.gameweekNetTransferCount / ownerCount / STRONG_TREND_SHARE),
    defender: Number(player.position === 'DEF'),
    goalkeeper,
    goalkeeperLastShare: goalkeeper * lastShare,
  };
}

function calculateProbability(features: Features, weights: Features): number {
  let logit = 0;
  for (const name in features) {
    logit += features[name as keyof Features] * weights[name as keyof Features];
  }
  return calculateLogistic(logit);
}

/** Two logistic regressions per player: whether they appear, and whether for 60 minutes or more. */
export function calculateSelections(
  game: Game,
  fixtures: readonly Fixture[],
  minutesByPlayerId: ReadonlyMap<number, readonly number[]>,
  parameters: ModelParameters,
): Map<number, Selection> {
  const clubMatchCount = (2 * fixtures.filter((row) => row.hasEnded).length) / game.clubs.length;
  const recentFlagStartMs = getFlagDeadlineMs(game) - RECENT_FLAG_MS;

  function getUsage(player: Player, group: readonly Player[]): Usage {
    const minutes = minutesByPlayerId.get(player.id) ?? [];
    if (minutes[0] !== undefined) {
      const recentShare = calculateRecentShare(minutes, parameters.selection.recencyDecay);
      return { player, recentShare, lastShare: minutes[0] / MATCH_MINUTES };
    }
    // No live response covers the player: the season total stands in, once every club has played.
    const share =
      clubMatchCount < 1
        ? estimatePreseasonShare(player, group)
        : Math.min(1, player.minutes / MATCH_MINUTES / clubMatchCount);
    return { player, recentShare: share, lastShare: share };
  }

  const selections = new Map<number, Selection>();
  // The players of one club and position compete for the same minutes.
  const groups = groupPlayers(game.players, ({ clubId, position }) => `${clubId} ${position}`);
  for (const group of groups.values()) {
    const usages = group.map((player) => getUsage(player, group));
    const groupVacatedShare = sumBy(usages, calculateVacatedShare);
    for (const usage of usages) {
      const { player } = usage;
      const vacatedShare = groupVacatedShare - calculateVacatedShare(usage);
      const features = createFeatures(usage, vacatedShare, game.entryCount, recentFlagStartMs);
      selections.set(player.id, {
        player,
        appearanceProbability: calculateProbability(features, parameters.appearance),
        longProbability: calculateProbability(features, parameters.longAppearance),
        longMinutes: calculateLongMinutes(player, minutesByPlayerId.get(player.id) ?? []),
      });
    }
  }
  return selections;
}

/** @param gameweekOffset 0 for the next gameweek. */
export function calculateAppearance(
  { appearanceProbability, longProbability }: Selection,
  availability: number,
  gameweekOffset: number,
): Appearance {
  const ownWeight = (1 - WEEKLY_REGRESSION) ** gameweekOffset;
  const ownProbability = availability * ownWeight * appearanceProbability;
  const meanWeight = availability * (1 - ownWeight);
  return {
    longProbability:
      ownProbability * longProbability + meanWeight * MEAN_APPEARANCE.longProbability,
    shortProbability:
      ownProbability * (1 - longProbability) + meanWeight * MEAN_APPEARANCE.shortProbability,
  };
}
