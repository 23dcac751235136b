import type { Squad, SquadMember } from '@/lib/domain/squad/squadState';
import type { GameIndex } from '@/types/game';
import type { PlannedMove } from '@/types/plan';

/** Why a move cannot be made. Such a move stays in the plan and has no effect on the squad. */
export type MoveError = 'notInSquad' | 'alreadyInSquad' | 'unavailable' | 'positionMismatch';

export interface MoveEvaluation extends PlannedMove {
  /** Null when the player is not in the squad. */
  sellPriceTenths: number | null;
  /** Null without a replacement that the game lists. */
  purchasePriceTenths: number | null;
  error: MoveError | null;
}

interface MovesEvaluation {
  moves: MoveEvaluation[];
  /** After the complete moves that have no error. A removed player without a replacement stays. */
  squad: Squad;
}

function findPurchaseError(
  game: GameIndex,
  members: readonly SquadMember[],
  { outId, inId }: PlannedMove,
): MoveError | null {
  if (inId === null) return null;
  if (members.some(({ playerId }) => playerId === inId)) return 'alreadyInSquad';
  const player = game.playersById.get(inId);
  if (!player?.isSelectable) return 'unavailable';
  return player.position === game.playersById.get(outId)?.position ? null : 'positionMismatch';
}

/** Applies one gameweek's moves at today's prices. A new player inherits the slot and captaincy. */
export function evaluateMoves(
  game: GameIndex,
  openingSquad: Squad,
  plannedMoves: readonly PlannedMove[],
): MovesEvaluation {
  let { members, bankTenths } = openingSquad;
  const moves: MoveEvaluation[] = [];

  for (const move of plannedMoves) {
    const seller = openingSquad.members.find(({ playerId }) => playerId === move.outId);
    const purchase = move.inId === null ? undefined : game.playersById.get(move.inId);
    const isOwned = seller !== undefined && members.includes(seller);
    const error = isOwned
      ? findPurchaseError(game, [...openingSquad.members, ...members], move)
      : 'notInSquad';
    moves.push({
      ...move,
      sellPriceTenths: seller?.sellPriceTenths ?? null,
      purchasePriceTenths: purchase?.priceTenths ?? null,
      error,
    });
    if (error || !seller || !purchase) continue;

    const replacement = {
      ...seller,
      playerId: purchase.id,
      purchasePriceTenths: purchase.priceTenths,
      sellPriceTenths: purchase.priceTenths,
    };
    members = members.map((member) => (member === seller ? replacement : member));
    bankTenths += seller.sellPriceTenths - purchase.priceTenths;
  }
  return { moves, squad: { members, bankTenths } };
}
