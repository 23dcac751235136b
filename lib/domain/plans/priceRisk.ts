import { findGameweek } from '@/lib/domain/game/gameweeks';
import { createPriceContext, predictPriceChange } from '@/lib/domain/prices/pricePrediction';
import { calculateSellPrice } from '@/lib/domain/squad/sellPrice';
import type { Squad, SquadState } from '@/lib/domain/squad/squadState';
import type { GameIndex } from '@/types/game';
import type { PlanStep } from '@/types/plan';

import { evaluatePlan } from './evaluatePlan';

const CHANGES_TENTHS = { up: 1, down: -1, none: 0 };

interface PriceRisk {
  gameweek: number;
  shortfallTenths: number;
}

function applyPredictedPrices(game: GameIndex, nowMs: number): GameIndex {
  const context = createPriceContext(game, nowMs);
  const playersById = new Map(game.playersById);
  for (const player of game.players) {
    const changeTenths = CHANGES_TENTHS[predictPriceChange(player, context).direction];
    if (changeTenths !== 0)
      playersById.set(player.id, { ...player, priceTenths: player.priceTenths + changeTenths });
  }
  return { ...game, playersById };
}

function repriceSquad(game: GameIndex, predictedGame: GameIndex, squad: Squad): Squad {
  const members = squad.members.map((member) => {
    const player = predictedGame.playersById.get(member.playerId);
    if (!player || player === game.playersById.get(member.playerId)) return member;
    const sellPriceTenths = calculateSellPrice(member.purchasePriceTenths, player.priceTenths);
    return { ...member, sellPriceTenths };
  });
  return { members, bankTenths: squad.bankTenths };
}

/** The first gameweek that is affordable now and would not be after the next price update. */
export function findPriceRisk(
  game: GameIndex,
  state: SquadState,
  steps: readonly PlanStep[],
  nowMs: number,
): PriceRisk | null {
  if (steps.length === 0) return null;
  const predictedGame = applyPredictedPrices(game, nowMs);
  const predictedState = {
    ...state,
    ...repriceSquad(game, predictedGame, state),
    openingSquad: repriceSquad(game, predictedGame, state.openingSquad),
  };

  // Moves whose deadline precedes the update are made at today's prices.
  const updateMs = game.priceChangeTimesMs[0] ?? nowMs;
  const affordableGameweeks = evaluatePlan(game, state, steps)
    .filter(({ budgetTenths, transferCount }) => budgetTenths >= 0 && transferCount > 0)
    .map(({ gameweek }) => gameweek)
    .filter((gameweek) => (findGameweek(game, gameweek)?.deadlineMs ?? 0) > updateMs);
  const step = evaluatePlan(predictedGame, predictedState, steps).find(
    ({ gameweek, budgetTenths }) => budgetTenths < 0 && affordableGameweeks.includes(gameweek),
  );
  return step ? { gameweek: step.gameweek, shortfallTenths: -step.budgetTenths } : null;
}
