import { getClub } from '@/lib/domain/game/gameIndex';
import { MAX_PLAYERS_PER_CLUB } from '@/lib/domain/squad/clubLimit';
import {
  MAX_TRANSFERS_PER_GAMEWEEK,
  type QuoteChange,
  type TransferError,
} from '@/lib/domain/submissions/transferReview';
import type { GameIndex } from '@/types/game';

import { CHIP_LABELS } from './labels';
import { formatCount, formatPrice } from './numbers';

export function formatPlayerName(game: GameIndex, playerId: number): string {
  return game.playersById.get(playerId)?.name ?? 'Unknown player';
}

export function formatQuoteChange(game: GameIndex, change: QuoteChange): string {
  const prices = `${formatPrice(change.after)}, not ${formatPrice(change.before)}`;
  switch (change.kind) {
    case 'sellPrice':
      return `${formatPlayerName(game, change.playerId)} sells for ${prices}`;
    case 'purchasePrice':
      return `${formatPlayerName(game, change.playerId)} costs ${prices}`;
    case 'bank':
      return `Your bank will be ${prices}`;
    case 'pointsCost':
      return `These transfers cost ${formatCount(change.after, 'point')}, not ${change.before}`;
  }
}

export function formatTransferError(game: GameIndex, error: TransferError): string {
  switch (error.kind) {
    case 'notOwned':
      return `${formatPlayerName(game, error.playerId)} is no longer in your squad`;
    case 'alreadyOwned':
      return `${formatPlayerName(game, error.playerId)} is already in your squad`;
    case 'notSelectable':
      return `${formatPlayerName(game, error.playerId)} can no longer be bought`;
    case 'chipUnavailable':
      return `${CHIP_LABELS[error.chip]} isn’t available this gameweek`;
    case 'otherChipActive':
      return `${CHIP_LABELS[error.chip]} is active, and you can play one chip per gameweek`;
    case 'overBudget':
      return `Short by ${formatPrice(error.shortfallTenths)}`;
    case 'clubLimit':
      return `Max ${MAX_PLAYERS_PER_CLUB} per club: sell a player from ${getClub(game, error.clubId).name}`;
    case 'overCap':
      return `The game allows ${MAX_TRANSFERS_PER_GAMEWEEK} transfers per gameweek without a chip`;
    case 'empty':
      return 'There is nothing left to submit';
  }
}
