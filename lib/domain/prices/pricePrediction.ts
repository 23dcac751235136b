import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import type { GameIndex } from '@/types/game';
import type { Player } from '@/types/player';

const THRESHOLD_PCT = 100;
/** The fallback formula expects a change once net transfers reach this share of the owners. */
const OWNER_SHARE_PER_CHANGE = 0.1;

type PriceDirection = 'up' | 'down' | 'none';

/** What every prediction from one bootstrap response shares. */
export interface PriceContext {
  /** False when the response lacks the game's predictor, so that the fallback formula applies. */
  hasGameFigures: boolean;
  entryCount: number;
  changeTimesMs: readonly number[];
  /** The first deadline in preseason, when no price can change; otherwise null. */
  frozenUntilMs: number | null;
  nowMs: number;
}

export interface PricePrediction {
  playerId: number;
  /** The change expected at the first price update after the response. */
  direction: PriceDirection;
  /** +100 is the threshold of a rise and -100 that of a fall. */
  progressPct: number;
  /** The first change expected at any projected update. `timeMs` is null when none is listed. */
  expectedChange: { direction: 'up' | 'down'; timeMs: number | null } | null;
  /** Null unless the price is locked now. */
  lockedUntilMs: number | null;
}

/** Before the predictor's launch, the service sent a progress of 0 for every player. */
function hasGameFigures(player: Player): boolean {
  return player.projectedPriceProgressPcts.length > 0 || (player.priceProgressPct ?? 0) !== 0;
}

export function createPriceContext(game: GameIndex, nowMs: number): PriceContext {
  return {
    hasGameFigures: game.players.some(hasGameFigures),
    entryCount: game.entryCount,
    changeTimesMs: game.priceChangeTimesMs,
    frozenUntilMs: game.currentGameweek ? null : (findNextGameweek(game)?.deadlineMs ?? null),
    nowMs,
  };
}

function calculateFormulaProgressPct(player: Player, entryCount: number): number {
  const thresholdCount = (player.ownershipPct / 100) * entryCount * OWNER_SHARE_PER_CHANGE;
  return thresholdCount > 0 ? (player.gameweekNetTransferCount / thresholdCount) * 100 : 0;
}

function getDirection(progressPct: number): PriceDirection {
  if (Math.abs(progressPct) <= THRESHOLD_PCT) return 'none';
  return progressPct > 0 ? 'up' : 'down';
}

export function predictPriceChange(player: Player, context: PriceContext): PricePrediction {
  const { changeTimesMs, nowMs } = context;
  const progressPct = context.hasGameFigures
    ? (player.priceProgressPct ?? 0)
    : calculateFormulaProgressPct(player, context.entryCount);
  const lockEndMs = context.frozenUntilMs ?? player.priceLockedUntilMs ?? -Infinity;
  const { projectedPriceProgressPcts } = player;
  const updateProgressPcts =
    projectedPriceProgressPcts.length > 0 ? projectedPriceProgressPcts : [progressPct];

  const changes = updateProgressPcts.map((updateProgressPct, index) => {
    const timeMs = changeTimesMs[index] ?? null;
    const direction = getDirection(updateProgressPct);
    return direction === 'none' || lockEndMs > (timeMs ?? nowMs) ? null : { direction, timeMs };
  });

  return {
    playerId: player.id,
    direction: changes[0]?.direction ?? 'none',
    progressPct,
    expectedChange: changes.find((change) => change !== null) ?? null,
    lockedUntilMs: lockEndMs > nowMs ? lockEndMs : null,
  };
}
