import { readFileSync } from 'node:fs';

import { createGame, createPlayer } from '@/dev/testing/records';
import { createPriceContext, predictPriceChange } from '@/lib/domain/prices/pricePrediction';

import { resolveRecordingsPath } from './recordingSets';

const MIN_ACCURACY = 0.95;
const DIRECTIONS_BY_SIGN: Record<number, string> = { 1: 'up', 0: 'none', [-1]: 'down' };

function readRowsByDate(): Map<string, Record<string, string>[]> {
  const filePath = resolveRecordingsPath('2026-27/price-history/daily-prices.csv');
  const [header = [], ...lines] = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const rowsByDate = new Map<string, Record<string, string>[]>();
  for (const values of lines) {
    const row = Object.fromEntries(header.map((column, index) => [column, values[index] ?? '']));
    const rows = rowsByDate.get(row.date!) ?? [];
    rows.push(row);
    rowsByDate.set(row.date!, rows);
  }
  return rowsByDate;
}

/** The predicted and the actual direction of every row of one day. */
function listOutcomes(rows: Record<string, string>[]) {
  const players = rows.map((row) =>
    createPlayer({
      id: Number(row.element),
      ownershipPct: Number(row.selected_by_percent),
      gameweekNetTransferCount: Number(row.transfers_in_event) - Number(row.transfers_out_event),
      priceProgressPct: row.price_change_percent ? Number(row.price_change_percent) : null,
      projectedPriceProgressPcts: row.projected_percent ? [Number(row.projected_percent)] : [],
      // The file records that a lock exists, but not when it ends.
      priceLockedUntilMs: row.is_locked === '1' ? Infinity : null,
    }),
  );
  const context = createPriceContext(
    createGame({ players, entryCount: Number(rows[0]!.total_players) }),
    0,
  );
  return players.map((player, index) => ({
    predicted: predictPriceChange(player, context).direction,
    actual: DIRECTIONS_BY_SIGN[Math.sign(Number(rows[index]!.price_change))],
  }));
}

describe('the predicted direction of recorded price changes', () => {
  const outcomes = [...readRowsByDate().values()].flatMap(listOutcomes);
  const predictions = outcomes.filter(({ predicted }) => predicted !== 'none');
  const changes = outcomes.filter(({ actual }) => actual !== 'none');
  const correctCount = predictions.filter(({ predicted, actual }) => predicted === actual).length;
  const precision = correctCount / predictions.length;
  const recall = correctCount / changes.length;

  test(`has a precision of at least 95% (${correctCount} of ${predictions.length})`, () => {
    expect(precision).toBeGreaterThanOrEqual(MIN_ACCURACY);
  });

  test(`has a recall of at least 95% (${correctCount} of ${changes.length})`, () => {
    expect(recall).toBeGreaterThanOrEqual(MIN_ACCURACY);
  });
});
