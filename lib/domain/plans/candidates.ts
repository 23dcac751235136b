import { countPlayersByClub, isClubFull } from '@/lib/domain/squad/clubLimit';
import { hasPlayer } from '@/lib/domain/squad/squadState';
import type { GameIndex } from '@/types/game';
import type { Player, Position } from '@/types/player';

import type { StepEvaluation } from './evaluatePlan';

export interface SaleOption {
  player: Player;
  sellPriceTenths: number;
  /** After the move. */
  budgetTenths: number;
  /** Whether the move would exceed the club limit. */
  isClubFull: boolean;
}

/** Whether the player is in the gameweek's squad and has not been removed from it. */
export function isRetained(step: StepEvaluation, playerId: number): boolean {
  return hasPlayer(step.squad, playerId) && !step.vacantIds.includes(playerId);
}

/** Taking back a player who was sold in this gameweek only cancels the sale, at the sell price. */
function getPurchasePrice({ openingState }: StepEvaluation, player: Player): number {
  const member = openingState.members.find(({ playerId }) => playerId === player.id);
  return member?.sellPriceTenths ?? player.priceTenths;
}

/** The players who can fill a vacancy, at their price for this squad, whatever the budget. */
export function listCandidates(
  game: GameIndex,
  step: StepEvaluation,
  position: Position,
): Player[] {
  return game.players
    .filter((player) => player.position === position && !isRetained(step, player.id))
    .filter((player) => player.isSelectable || hasPlayer(step.openingState, player.id))
    .map((player) => ({ ...player, priceTenths: getPurchasePrice(step, player) }));
}

/** The result of selling each player of the same position to buy `inPlayer`. */
export function listSaleOptions(
  game: GameIndex,
  step: StepEvaluation,
  inPlayer: Player,
): SaleOption[] {
  return step.squad.members.flatMap(({ playerId, sellPriceTenths }) => {
    const player = game.playersById.get(playerId);
    if (player?.position !== inPlayer.position) return [];

    const otherIds = step.squad.members
      .map((member) => member.playerId)
      .filter((id) => id !== playerId && isRetained(step, id));
    const proceedsTenths = isRetained(step, playerId) ? sellPriceTenths : 0;
    return {
      player,
      sellPriceTenths,
      budgetTenths: step.budgetTenths + proceedsTenths - getPurchasePrice(step, inPlayer),
      isClubFull: isClubFull(countPlayersByClub(game, otherIds), inPlayer.clubId),
    };
  });
}

/** Those of `gameweekIds` in which a player bought in `step` is in the squad. */
export function listOwnedGameweeks(step: StepEvaluation, gameweekIds: readonly number[]): number[] {
  return gameweekIds.filter((gameweek) =>
    step.chip === 'freehit' ? gameweek === step.gameweek : gameweek >= step.gameweek,
  );
}
