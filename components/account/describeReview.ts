import { CLUB_LIMIT_LABEL, describeShortfall } from '@/components/transfers/describePlan';
import { getClub, getPlayerName } from '@/lib/domain/game/gameIndex';
import { MAX_TRANSFER_COUNT } from '@/lib/domain/squad/freeTransfers';
import type { QuoteChange, TransferError } from '@/lib/domain/submissions/transferReview';
import { CHIP_LABELS } from '@/lib/format/labels';
import { formatCount, formatPrice } from '@/lib/format/numbers';
import type { GameIndex } from '@/types/game';

export function describeQuoteChange(game: GameIndex, change: QuoteChange): string {
  const prices = `${formatPrice(change.after)}, not ${formatPrice(change.before)}`;
  switch (change.kind) {
    case 'sellPrice':
      return `${getPlayerName(game, change.playerId)} sells for ${prices}`;
    case 'purchasePrice':
      return `${getPlayerName(game, change.playerId)} costs ${prices}`;
    case 'bank':
      return `Your bank will be ${prices}`;
    case 'pointsCost':
      return `These transfers cost ${formatCount(change.after, 'point')}, not ${change.before}`;
  }
}

export function describeTransferError(game: GameIndex, error: TransferError): string {
  switch (error.kind) {
    case 'notOwned':
      return `${getPlayerName(game, error.playerId)} is no longer in your squad`;
    case 'alreadyOwned':
      return `${getPlayerName(game, error.playerId)} is already in your squad`;
    case 'notSelectable':
      return `${getPlayerName(game, error.playerId)} can no longer be bought`;
    case 'chipUnavailable':
      return `${CHIP_LABELS[error.chip]} isn’t available this gameweek`;
    case 'otherChipActive':
      return `${CHIP_LABELS[error.chip]} is active, and you can play one chip per gameweek`;
    case 'overBudget':
      return describeShortfall(error.shortfallTenths);
    case 'clubLimit':
      return `${CLUB_LIMIT_LABEL}: sell a player from ${getClub(game, error.clubId).name}`;
    case 'overCap':
      return `The game allows ${MAX_TRANSFER_COUNT} transfers per gameweek without a chip`;
    case 'empty':
      return 'There is nothing left to submit';
  }
}
