import { countPlayersByClub, MAX_PLAYERS_PER_CLUB } from '@/lib/domain/squad/clubLimit';
import {
  calculateTransferPointsCost,
  countRemainingFreeTransfers,
  exceedsTransferCap,
} from '@/lib/domain/squad/freeTransfers';
import type { ChipName, GameIndex } from '@/types/game';
import type { MyTeam } from '@/types/myTeam';
import type { PricedMove, TransferQuote } from '@/types/submission';

export type QuoteChange =
  | { kind: 'sellPrice' | 'purchasePrice'; playerId: number; before: number; after: number }
  | { kind: 'bank' | 'pointsCost'; before: number; after: number };

export type TransferError =
  | { kind: 'notOwned' | 'alreadyOwned' | 'notSelectable'; playerId: number }
  | { kind: 'chipUnavailable' | 'otherChipActive'; chip: ChipName }
  | { kind: 'overBudget'; shortfallTenths: number }
  | { kind: 'clubLimit'; clubId: number }
  | { kind: 'overCap' | 'empty' };

export interface TransferReview {
  /** What a confirmation would send. */
  quote: TransferQuote;
  /** How `quote` differs from the one that the user last saw. */
  changes: QuoteChange[];
  /** Blocks the confirmation. */
  error: TransferError | null;
}

function countFreeTransfers(myTeam: MyTeam, chip: ChipName | null): number | null {
  return countRemainingFreeTransfers({
    freeTransferCount: myTeam.freeTransferLimit,
    transferCount: myTeam.madeTransferCount,
    chip: chip ?? myTeam.activeChip,
  });
}

/** The cost of all the transfers that the team has made for the gameweek. */
export function calculateGameweekPointsCost(myTeam: MyTeam): number {
  const freeCount = countFreeTransfers({ ...myTeam, madeTransferCount: 0 }, null);
  return calculateTransferPointsCost(freeCount, myTeam.madeTransferCount);
}

function updateQuote(game: GameIndex, myTeam: MyTeam, quote: TransferQuote): TransferQuote {
  const moves = quote.moves.map(({ outId, inId, sellPriceTenths, purchasePriceTenths }) => ({
    outId,
    inId,
    sellPriceTenths:
      myTeam.picks.find(({ playerId }) => playerId === outId)?.sellPriceTenths ?? sellPriceTenths,
    purchasePriceTenths: game.playersById.get(inId)?.priceTenths ?? purchasePriceTenths,
  }));
  return {
    gameweek: quote.gameweek,
    moves,
    chip: quote.chip === myTeam.activeChip ? null : quote.chip,
    bankTenths: moves.reduce(
      (sum, move) => sum + move.sellPriceTenths - move.purchasePriceTenths,
      myTeam.bankTenths,
    ),
    pointsCost: calculateTransferPointsCost(countFreeTransfers(myTeam, quote.chip), moves.length),
  };
}

function listChanges(before: TransferQuote, after: TransferQuote): QuoteChange[] {
  const priceChanges = after.moves.flatMap((move, index): QuoteChange[] => {
    const earlier = before.moves[index] ?? move;
    return [
      {
        kind: 'sellPrice',
        playerId: move.outId,
        before: earlier.sellPriceTenths,
        after: move.sellPriceTenths,
      },
      {
        kind: 'purchasePrice',
        playerId: move.inId,
        before: earlier.purchasePriceTenths,
        after: move.purchasePriceTenths,
      },
    ];
  });
  const totalChanges: QuoteChange[] = [
    { kind: 'bank', before: before.bankTenths, after: after.bankTenths },
    { kind: 'pointsCost', before: before.pointsCost, after: after.pointsCost },
  ];
  return [...priceChanges, ...totalChanges].filter((change) => change.before !== change.after);
}

function findMoveError(
  game: GameIndex,
  ownedIds: readonly number[],
  { outId, inId }: PricedMove,
): TransferError | null {
  if (!ownedIds.includes(outId)) return { kind: 'notOwned', playerId: outId };
  if (ownedIds.includes(inId)) return { kind: 'alreadyOwned', playerId: inId };
  return game.playersById.get(inId)?.isSelectable
    ? null
    : { kind: 'notSelectable', playerId: inId };
}

function findTransferChipError(
  { activeChip, chips }: MyTeam,
  chip: ChipName | null,
): TransferError | null {
  if (chip === null) return null;
  if (activeChip !== null) return { kind: 'otherChipActive', chip: activeChip };
  const isAvailable = chips.some((row) => row.chip === chip && row.status === 'available');
  return isAvailable ? null : { kind: 'chipUnavailable', chip };
}

function findTransferError(
  game: GameIndex,
  myTeam: MyTeam,
  { moves, chip, bankTenths }: TransferQuote,
): TransferError | null {
  if (moves.length === 0)
    return chip === null ? { kind: 'empty' } : findTransferChipError(myTeam, chip);

  const ownedIds = myTeam.picks.map(({ playerId }) => playerId);
  const error =
    moves.map((move) => findMoveError(game, ownedIds, move)).find(Boolean) ??
    findTransferChipError(myTeam, chip);
  if (error) return error;
  if (bankTenths < 0) return { kind: 'overBudget', shortfallTenths: -bankTenths };

  const squadIds = ownedIds.map((id) => moves.find(({ outId }) => outId === id)?.inId ?? id);
  const [largestClub] = countPlayersByClub(game, squadIds);
  if (largestClub && largestClub.playerCount > MAX_PLAYERS_PER_CLUB)
    return { kind: 'clubLimit', clubId: largestClub.clubId };

  const gameweekTransferCount = myTeam.madeTransferCount + moves.length;
  return exceedsTransferCap(countFreeTransfers(myTeam, chip), gameweekTransferCount)
    ? { kind: 'overCap' }
    : null;
}

/** Prices and validates `shownQuote` against the service's current figures. */
export function reviewTransfers(
  game: GameIndex,
  myTeam: MyTeam,
  shownQuote: TransferQuote,
): TransferReview {
  const quote = updateQuote(game, myTeam, shownQuote);
  return {
    quote,
    changes: listChanges(shownQuote, quote),
    error: findTransferError(game, myTeam, quote),
  };
}
