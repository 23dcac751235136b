import { createRange, sumBy } from '../collections';
import { TOTAL_ENTRY_COUNT } from '../overallRanks';
import { getPrice, type Player } from '../players';
import { createRandom } from '../random';
import type { Snapshot } from '../snapshot';
import { DAY_MS, formatTimestamp, getUtcDayStartMs } from '../time';

/** The absolute projected percent from which each further likelihood level applies. */
const LIKELIHOOD_THRESHOLDS = [0, 20, 40, 95, 100];

export function countOwners(player: Player): number {
  return Math.round((TOTAL_ENTRY_COUNT * player.ownershipPercent) / 100);
}

/** From -1 (sold heavily) to 1 (bought heavily), for the deadline of `gameweek`. */
function getDemand(player: Player, gameweek: number): number {
  if (gameweek === 1) return 0;
  const demand = (2 * createRandom(player.id, gameweek).getFraction() - 1) ** 3;
  const scale = player.isRegularStarter ? 1 : 0.6;
  return scale * (player.availability.status === 'a' ? demand : -Math.abs(demand));
}

export function countTransfers(player: Player, gameweek: number): { in: number; out: number } {
  const demand = getDemand(player, gameweek);
  const volume = gameweek === 1 ? 0 : countOwners(player) + 2000;
  return {
    in: Math.round(volume * (0.01 + 0.12 * Math.max(0, demand))),
    out: Math.round(volume * (0.01 + 0.12 * Math.max(0, -demand))),
  };
}

/** The next three price updates, at 00:00 UTC. */
export function listPriceDeadlines({ nowMs }: Snapshot): string[] {
  return [1, 2, 3].map((dayCount) => formatTimestamp(getUtcDayStartMs(nowMs) + dayCount * DAY_MS));
}

function formatPricePrediction(snapshot: Snapshot, player: Player, gameweek: number): object {
  const demand = getDemand(player, gameweek);
  const percent = 115 * demand;
  const isLocked = gameweek > 1 && player.id % 23 === 0;
  return {
    price_change_percent: percent.toFixed(1),
    price_change_projections: [0, 1, 2].map((offset) => {
      const projectedPercent = percent * (1.1 + 0.3 * offset);
      const level = LIKELIHOOD_THRESHOLDS.filter((min) => Math.abs(projectedPercent) >= min).length;
      return {
        offset,
        projected_percent: projectedPercent.toFixed(1),
        likelihood: Math.sign(projectedPercent) * level,
      };
    }),
    price_change_hourly_rate: Math.round(2400 * demand),
    price_change_locked_until: isLocked ? listPriceDeadlines(snapshot)[2] : null,
    price_change_calibrating: false,
  };
}

/** The price, ownership and transfer fields of a bootstrap element. */
export function formatMarketFields(snapshot: Snapshot, player: Player): object {
  const nextGameweek = snapshot.currentGameweek + 1;
  const price = getPrice(player, nextGameweek);
  const gameweekChange = price - getPrice(player, Math.max(1, snapshot.currentGameweek));
  const transfers = createRange(1, nextGameweek).map((item) => countTransfers(player, item));
  const nextTransfers = countTransfers(player, nextGameweek);
  return {
    now_cost: price,
    cost_change_event: gameweekChange,
    cost_change_event_fall: -gameweekChange,
    cost_change_start: price - player.startPrice,
    cost_change_start_fall: player.startPrice - price,
    selected_by_percent: player.ownershipPercent.toFixed(1),
    transfers_in: sumBy(transfers, (counts) => counts.in),
    transfers_out: sumBy(transfers, (counts) => counts.out),
    transfers_in_event: nextTransfers.in,
    transfers_out_event: nextTransfers.out,
    ...formatPricePrediction(snapshot, player, nextGameweek),
  };
}
