import type { EntryHistory, EntryPicks, Pick, Transfer } from '@/types/entry';
import type { GameIndex } from '@/types/game';
import type { PlayerMatch } from '@/types/live';

import { listAvailableChips } from './chips';
import { getPositionIndex, STARTER_COUNT } from './formation';
import { deriveFreeTransferCount } from './freeTransfers';
import {
  calculateSellPrice,
  findGameweekPrice,
  findPurchasePrice,
  listPermanentTransfers,
} from './sellPrice';
import type { SquadMember, SquadState } from './squadState';

export interface PublicRecords {
  /** The picks of the last deadline. */
  latestPicks: EntryPicks;
  /** The picks of `getSquadGameweek(latestPicks)`. */
  squadPicks: EntryPicks;
  history: EntryHistory;
  transfers: readonly Transfer[];
}

/** The gameweek whose squad the entry owns now. After a free hit it is the one before. */
export function getSquadGameweek({ gameweek, activeChip }: EntryPicks): number {
  return activeChip === 'freehit' ? gameweek - 1 : gameweek;
}

/** The history up to `latestPicks`, whose own row replaces one that a cached response lacks. */
function alignHistory({ history, latestPicks }: PublicRecords): EntryHistory {
  const { gameweek, activeChip, summary } = latestPicks;
  const isEarlier = (row: { gameweek: number }): boolean => row.gameweek < gameweek;
  return {
    gameweeks: [...history.gameweeks.filter(isEarlier), summary],
    playedChips: [
      ...history.playedChips.filter(isEarlier),
      ...(activeChip ? [{ chip: activeChip, gameweek }] : []),
    ],
  };
}

/** The lineup that the manager named, which carries over, without the automatic substitutions. */
function restoreDeadlineLineup(
  game: GameIndex,
  { picks, officialSubstitutions }: EntryPicks,
): Pick[] {
  const partnerIds = new Map<number, number>();
  for (const { inId, outId } of officialSubstitutions) partnerIds.set(inId, outId).set(outId, inId);
  const lineup = picks.map(
    (pick) => picks.find(({ playerId }) => playerId === partnerIds.get(pick.playerId)) ?? pick,
  );

  const starters = lineup
    .slice(0, STARTER_COUNT)
    .sort(
      (first, second) =>
        getPositionIndex(game, first.playerId) - getPositionIndex(game, second.playerId),
    );
  return [...starters, ...lineup.slice(STARTER_COUNT)];
}

/** The members that a late joiner has held from the start. Only their match rows give a price. */
export function listLateJoinerPlayerIds(records: PublicRecords): number[] {
  const { gameweeks, playedChips } = alignHistory(records);
  if (gameweeks[0]?.gameweek === 1) return [];
  const transfers = listPermanentTransfers(records.transfers, playedChips);
  return records.squadPicks.picks
    .map(({ playerId }) => playerId)
    .filter((playerId) => findPurchasePrice(transfers, playerId) === null);
}

/**
 * The state as of the last deadline; null while `game` lacks one of the picked players.
 *
 * @param matchesByPlayerId The match rows of `listLateJoinerPlayerIds(records)`.
 */
export function derivePublicSquadState(
  game: GameIndex,
  records: PublicRecords,
  matchesByPlayerId: ReadonlyMap<number, readonly PlayerMatch[]>,
): SquadState | null {
  const { latestPicks, squadPicks } = records;
  const history = alignHistory(records);
  const firstGameweek = history.gameweeks[0]?.gameweek ?? latestPicks.gameweek;
  const chipHistory = { firstGameweek, playedChips: history.playedChips };
  const transfers = listPermanentTransfers(records.transfers, history.playedChips);

  const members: SquadMember[] = [];
  for (const { playerId, isCaptain, isVice } of restoreDeadlineLineup(game, squadPicks)) {
    const player = game.playersById.get(playerId);
    if (!player) return null;
    const purchasePriceTenths =
      findPurchasePrice(transfers, playerId) ??
      findGameweekPrice(matchesByPlayerId.get(playerId) ?? [], firstGameweek) ??
      player.seasonStartPriceTenths;
    members.push({
      playerId,
      slot: members.length + 1,
      isCaptain,
      isVice,
      purchasePriceTenths,
      sellPriceTenths: calculateSellPrice(purchasePriceTenths, player.priceTenths),
    });
  }

  const gameweek = latestPicks.gameweek + 1;
  const squad = { members, bankTenths: squadPicks.summary.bankTenths };
  return {
    ...squad,
    ...chipHistory,
    source: 'public',
    gameweek,
    freeTransferCount: deriveFreeTransferCount(history),
    madeTransferCount: 0,
    activeChip: null,
    availableChips: listAvailableChips(game, chipHistory, gameweek),
    openingSquad: squad,
  };
}
