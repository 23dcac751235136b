import { readFileSync } from 'node:fs';

import { findPlayedChip } from '@/lib/domain/squad/chips';
import {
  calculateTransferPointsCost,
  countRemainingFreeTransfers,
  deriveFreeTransferCount,
} from '@/lib/domain/squad/freeTransfers';
import { derivePublicSquadState, getSquadGameweek } from '@/lib/domain/squad/publicSquadState';
import { calculateSellPrice } from '@/lib/domain/squad/sellPrice';

import { openRecordingSet, resolveRecordingsPath } from './recordingSets';

const MAIN_SET = '2026-27/mini-league-gw19-live';
/** The midnight update is not instant: one sale at 00:00:03 still had the previous day's price. */
const PRICE_UPDATE_DELAY_MS = 10_000;
const game = openRecordingSet(MAIN_SET).readGame();

function readEntries(setName) {
  const recording = openRecordingSet(setName);
  return recording.listEntryIds().map((entryId) => {
    const allPicks = recording
      .listPicksGameweeks(entryId)
      .map((gameweek) => recording.readEntryPicks(entryId, gameweek));
    const history = recording.readEntryHistory(entryId);
    return { entryId, allPicks, history, transfers: recording.readTransfers(entryId) };
  });
}

/** Keyed by `<date in the UK> <playerId>`. */
function readDailyPrices() {
  const filePath = resolveRecordingsPath('2026-27/price-history/daily-prices.csv');
  const [header, ...rows] = readFileSync(filePath, 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split(','));
  const [dateIndex, playerIndex, priceIndex] = ['date', 'element', 'now_cost'].map((name) =>
    header.indexOf(name),
  );
  return new Map(
    rows.map((row) => [`${row[dateIndex]} ${row[playerIndex]}`, Number(row[priceIndex])]),
  );
}

const dailyPrices = readDailyPrices();
const dateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'Europe/London' });

/** The state that the app shows between the deadline before `gameweek` and that of `gameweek`. */
function deriveStateBefore({ allPicks, history, transfers }, gameweek) {
  const findPicks = (id) => allPicks.find((picks) => picks.gameweek === id);
  const latestPicks = findPicks(gameweek - 1);
  const records = {
    latestPicks,
    squadPicks: findPicks(getSquadGameweek(latestPicks)),
    history,
    transfers: transfers.filter((transfer) => transfer.gameweek < gameweek),
  };
  return derivePublicSquadState(game, records, new Map());
}

function findPurchasePrice(entry, sale) {
  const [purchaseInSameGameweek] = entry.transfers.filter(
    ({ gameweek, inId, madeAtMs }) =>
      gameweek === sale.gameweek && inId === sale.outId && madeAtMs < sale.madeAtMs,
  );
  const member = deriveStateBefore(entry, sale.gameweek).members.find(
    ({ playerId }) => playerId === sale.outId,
  );
  return (purchaseInSameGameweek ?? member).purchasePriceTenths;
}

describe.each([
  [MAIN_SET, 171, 317],
  ['2026-27/h2h-league', 342, 362],
  ['2026-27/entry-with-all-leagues', 19, 37],
])('%s', (setName, expectedGameweekCount, expectedSaleCount) => {
  const entries = readEntries(setName);

  test('derived free transfers reproduce every transfer cost', () => {
    const rows = entries.flatMap(({ entryId, history: { gameweeks, playedChips } }) =>
      gameweeks.map(({ gameweek, transferCount, transferPointsCost }, index) => {
        const remainingCount = countRemainingFreeTransfers({
          freeTransferCount: deriveFreeTransferCount({
            gameweeks: gameweeks.slice(0, index),
            playedChips,
          }),
          transferCount: 0,
          chip: findPlayedChip(playedChips, gameweek),
        });
        const derivedCost = calculateTransferPointsCost(remainingCount, transferCount);
        return { entryId, gameweek, transferPointsCost, derivedCost };
      }),
    );

    expect(rows.filter((row) => row.derivedCost !== row.transferPointsCost)).toEqual([]);
    expect(rows).toHaveLength(expectedGameweekCount);
  });

  test('derived sell prices reproduce every sale', () => {
    const rows = entries.flatMap((entry) =>
      entry.transfers.map((sale) => {
        const date = dateFormat.format(sale.madeAtMs - PRICE_UPDATE_DELAY_MS);
        const priceTenths = dailyPrices.get(`${date} ${sale.outId}`);
        const derivedTenths = calculateSellPrice(findPurchasePrice(entry, sale), priceTenths);
        return { entryId: entry.entryId, ...sale, priceTenths, derivedTenths };
      }),
    );

    expect(rows.filter((row) => row.derivedTenths !== row.sellPriceTenths)).toEqual([]);
    expect(rows).toHaveLength(expectedSaleCount);
  });

  // A free hit gameweek reports the bank from before its transfers.
  test('the derived bank and the next transfers add up to the next bank', () => {
    const rows = entries.flatMap((entry) =>
      entry.allPicks.slice(1).map(({ gameweek, activeChip, summary }) => {
        const derivedTenths = entry.transfers
          .filter((transfer) => transfer.gameweek === gameweek && activeChip !== 'freehit')
          .reduce(
            (sum, transfer) => sum + transfer.sellPriceTenths - transfer.purchasePriceTenths,
            deriveStateBefore(entry, gameweek).bankTenths,
          );
        return { entryId: entry.entryId, gameweek, bankTenths: summary.bankTenths, derivedTenths };
      }),
    );

    expect(rows.filter((row) => row.derivedTenths !== row.bankTenths)).toEqual([]);
    expect(rows).toHaveLength(expectedGameweekCount - entries.length);
  });
});
