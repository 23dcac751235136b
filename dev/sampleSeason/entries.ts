import { CHIP_WINDOWS, isTransferChip, type ChipName } from './chips';
import { createRange, memoize } from './collections';
import { createEntryProfile, type EntryProfile } from './entryProfiles';
import { selectLineup, type Lineup } from './lineup';
import type { Player } from './players';
import { createRandom, type Random } from './random';
import { SAMPLE_GAMEWEEKS } from './sampleIds';
import type { Season } from './season';
import { createSquad, makeTransfers, type Market, type Squad, type Transfer } from './squad';

export const TRANSFER_POINTS_COST = 4;
const MAX_FREE_TRANSFERS = 5;
const CHIP_TRANSFER_COUNT = 8;

/** An entry's decisions for one deadline. */
export interface EntryGameweek {
  gameweek: number;
  chip: ChipName | null;
  squad: Squad;
  lineup: Lineup;
  transfers: Transfer[];
  /** 0 under a wildcard or free hit. */
  countedTransferCount: number;
  transferPointsCost: number;
  /** What carries over to the next deadline. Differs from `squad` after a free hit. */
  permanentSquad: Squad;
  nextFreeTransferCount: number;
}

export interface Entry extends EntryProfile {
  /** `gameweek` must be at least `startGameweek`. */
  getGameweek(gameweek: number): EntryGameweek;
}

function scheduleChips(
  { script, startGameweek }: EntryProfile,
  random: Random,
): Map<number, ChipName> {
  const chips = new Map<number, ChipName>();
  for (const { name, start_event: first, stop_event: last } of CHIP_WINDOWS) {
    // Skipping each window's first gameweek rules out consecutive free hits.
    const freeGameweeks = createRange(first + 1, last).filter((gameweek) => !chips.has(gameweek));
    const gameweek = random.pickItem(freeGameweeks);
    const isReservedForScript = script !== undefined && last > SAMPLE_GAMEWEEKS.current;
    if (gameweek > startGameweek && !isReservedForScript) chips.set(gameweek, name);
  }
  if (script?.chip) chips.set(SAMPLE_GAMEWEEKS.current, script.chip);
  return chips;
}

function createLineup(profile: EntryProfile, squad: Squad, market: Market): Lineup {
  const { season, gameweek, random } = market;
  const captainId = gameweek === SAMPLE_GAMEWEEKS.current ? profile.script?.captainId : undefined;
  const getRating = (player: Player): number => {
    if (player.id === captainId) return Infinity;
    if (profile.isOverallLeader) return season.getConfirmedScores(gameweek).get(player) ?? 0;
    return player.startPrice * (1 + 0.25 * random.getFraction());
  };
  return selectLineup(
    squad.holdings.map(({ player }) => player),
    getRating,
  );
}

function createFirstGameweek(profile: EntryProfile, market: Market): EntryGameweek {
  const squad = createSquad(market, profile.retainedPlayerIds);
  return {
    gameweek: market.gameweek,
    chip: null,
    squad,
    lineup: createLineup(profile, squad, market),
    transfers: [],
    countedTransferCount: 0,
    transferPointsCost: 0,
    permanentSquad: squad,
    nextFreeTransferCount: 1,
  };
}

function chooseTransferCount({ script }: EntryProfile, market: Market, freeCount: number): number {
  if (script && market.gameweek === SAMPLE_GAMEWEEKS.current) {
    return freeCount + (script.paidTransferCount ?? 0);
  }
  return market.random.pickItem([0, 0, 1, 1, 1, 1, 1, 2]);
}

function createNextGameweek(
  profile: EntryProfile,
  market: Market,
  previous: EntryGameweek,
  chip: ChipName | null,
): EntryGameweek {
  const freeCount = previous.nextFreeTransferCount;
  const isUnlimited = isTransferChip(chip);
  const { squad, transfers } = makeTransfers(
    market,
    previous.permanentSquad,
    isUnlimited ? CHIP_TRANSFER_COUNT : chooseTransferCount(profile, market, freeCount),
    profile.retainedPlayerIds,
  );
  const countedTransferCount = isUnlimited ? 0 : transfers.length;
  const unusedCount = Math.max(0, freeCount - countedTransferCount);
  return {
    gameweek: market.gameweek,
    chip,
    squad,
    lineup: createLineup(profile, squad, market),
    transfers,
    countedTransferCount,
    transferPointsCost: TRANSFER_POINTS_COST * Math.max(0, countedTransferCount - freeCount),
    permanentSquad: chip === 'freehit' ? previous.permanentSquad : squad,
    nextFreeTransferCount: isUnlimited ? freeCount : Math.min(MAX_FREE_TRANSFERS, unusedCount + 1),
  };
}

function createEntry(season: Season, profile: EntryProfile): Entry {
  const chips = scheduleChips(profile, createRandom(profile.id, profile.seed));
  const getGameweek = memoize((gameweek: number): EntryGameweek => {
    const market = { season, gameweek, random: createRandom(profile.id, profile.seed, gameweek) };
    return gameweek === profile.startGameweek
      ? createFirstGameweek(profile, market)
      : createNextGameweek(profile, market, getGameweek(gameweek - 1), chips.get(gameweek) ?? null);
  });
  return { ...profile, getGameweek };
}

const getEntryCache = memoize((season: Season) =>
  memoize((id: number) => createEntry(season, createEntryProfile(id, season.startYear))),
);

export function getEntry(season: Season, id: number): Entry {
  return getEntryCache(season)(id);
}
