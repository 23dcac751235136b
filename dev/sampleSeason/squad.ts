import { createRange, getItem, memoize, sortDescending } from './collections';
import {
  calculateSellingPrice,
  getPrice,
  POSITION_RULES,
  POSITIONS,
  type Player,
  type Position,
} from './players';
import type { Random } from './random';
import type { Season } from './season';

export const SQUAD_SIZE = 15;
export const START_BUDGET = 1000;
export const MAX_PLAYERS_PER_CLUB = 3;
/** Budget held back for each unfilled slot of a new squad. */
const RESERVED_SLOT_BUDGET = 52;

export interface Squad {
  holdings: { player: Player; purchasePrice: number }[];
  bank: number;
}

export interface Transfer {
  playerIn: Player;
  playerOut: Player;
  purchasePrice: number;
  sellingPrice: number;
}

export interface Market {
  season: Season;
  gameweek: number;
  random: Random;
}

/** Regular starters by position, each repeated in proportion to his ownership. */
const getCandidatePools = memoize((season: Season) =>
  memoize((position: Position) =>
    season.players
      .filter((player) => player.position === position && player.isRegularStarter)
      .flatMap((player) => createRange(0, player.ownershipPercent).map(() => player)),
  ),
);

/** Returns the most expensive of `optionCount` random legal purchases. */
function pickPurchase(
  { season, gameweek, random }: Market,
  position: Position,
  teammates: Player[],
  maxPrice: number,
  optionCount: number,
): Player | undefined {
  const pool = getCandidatePools(season)(position);
  const options: Player[] = [];
  for (let attempt = 0; attempt < pool.length && options.length < optionCount; attempt += 1) {
    const candidate = random.pickItem(pool);
    const isLegal =
      getPrice(candidate, gameweek) <= maxPrice &&
      !teammates.includes(candidate) &&
      teammates.filter(({ club }) => club === candidate.club).length < MAX_PLAYERS_PER_CLUB;
    if (isLegal) options.push(candidate);
  }
  return sortDescending(options, (player) => player.startPrice)[0];
}

export function createSquad(market: Market, retainedPlayerIds: number[]): Squad {
  const squad: Squad = { holdings: [], bank: START_BUDGET };
  const players: Player[] = [];
  const buyPlayer = (player: Player): void => {
    const purchasePrice = getPrice(player, market.gameweek);
    players.push(player);
    squad.holdings.push({ player, purchasePrice });
    squad.bank -= purchasePrice;
  };
  retainedPlayerIds.forEach((id) => buyPlayer(getItem(market.season.players, id - 1)));
  const openSlots = POSITIONS.flatMap((position) => {
    const ownedCount = players.filter((player) => player.position === position).length;
    return createRange(ownedCount + 1, POSITION_RULES[position].squadCount).map(() => position);
  });
  for (const position of market.random.shuffleItems(openSlots)) {
    const maxPrice = squad.bank - RESERVED_SLOT_BUDGET * (SQUAD_SIZE - players.length - 1);
    const player = pickPurchase(market, position, players, maxPrice, 1);
    if (!player) return createSquad(market, retainedPlayerIds);
    buyPlayer(player);
  }
  return squad;
}

/** Makes up to `transferCount` transfers. No player moves twice. */
export function makeTransfers(
  market: Market,
  previousSquad: Squad,
  transferCount: number,
  retainedPlayerIds: number[],
): { squad: Squad; transfers: Transfer[] } {
  const squad: Squad = { holdings: [...previousSquad.holdings], bank: previousSquad.bank };
  const transfers: Transfer[] = [];
  const sellable = squad.holdings.filter(({ player }) => !retainedPlayerIds.includes(player.id));
  for (const holding of market.random.shuffleItems(sellable).slice(0, transferCount)) {
    const playerOut = holding.player;
    const sellingPrice = calculateSellingPrice(
      holding.purchasePrice,
      getPrice(playerOut, market.gameweek),
    );
    const excluded = [
      ...squad.holdings.map(({ player }) => player),
      ...transfers.map((transfer) => transfer.playerOut),
    ];
    const playerIn = pickPurchase(
      market,
      playerOut.position,
      excluded,
      squad.bank + sellingPrice,
      2,
    );
    if (!playerIn) continue;
    const purchasePrice = getPrice(playerIn, market.gameweek);
    squad.holdings[squad.holdings.indexOf(holding)] = { player: playerIn, purchasePrice };
    squad.bank += sellingPrice - purchasePrice;
    transfers.push({ playerIn, playerOut, purchasePrice, sellingPrice });
  }
  return { squad, transfers };
}
