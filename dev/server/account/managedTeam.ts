import {
  CHIP_WINDOWS,
  isTransferChip,
  type ChipName,
  type ChipWindow,
} from '@/dev/sampleSeason/chips';
import { getItem, sumBy } from '@/dev/sampleSeason/collections';
import { getEntry, TRANSFER_POINTS_COST } from '@/dev/sampleSeason/entries';
import { getEntryResults } from '@/dev/sampleSeason/entryResults';
import { STARTER_COUNT } from '@/dev/sampleSeason/lineup';
import { calculateSellingPrice, getPrice } from '@/dev/sampleSeason/players';
import { getDeadlineMs } from '@/dev/sampleSeason/schedule';
import type { Snapshot } from '@/dev/sampleSeason/snapshot';
import { formatPreciseTimestamp } from '@/dev/sampleSeason/time';

/** The fields of a bootstrap element that the rules read. */
export interface Element {
  id: number;
  team: number;
  element_type: number;
  now_cost: number;
  can_select: boolean;
}

export type FindElement = (id: number) => Element | undefined;

export interface ManagedPick {
  elementId: number;
  purchasePrice: number;
  isCaptain: boolean;
  isViceCaptain: boolean;
}

/** The signed-in entry's editable state for the next deadline. */
export interface ManagedTeam {
  entryId: number;
  gameweek: number;
  deadlineMs: number;
  /** In position order. */
  picks: ManagedPick[];
  bank: number;
  /** Null before the entry's first deadline. */
  freeTransferCount: number | null;
  madeTransferCount: number;
  activeChip: ChipName | null;
  playedChips: { name: ChipName; gameweek: number }[];
  updatedAtMs: number;
}

export interface RuleError {
  message: string;
  code: string;
}

export type RuleResult = { team: ManagedTeam } | { errors: object };

export function createManagedTeam(snapshot: Snapshot, entryId: number): ManagedTeam {
  const entry = getEntry(snapshot.season, entryId);
  const results = getEntryResults(snapshot, entry);
  const gameweek = snapshot.currentGameweek + 1;
  const latest = entry.getGameweek(Math.max(entry.startGameweek, gameweek - 1));
  const { lineup, permanentSquad } =
    latest.chip === 'freehit' ? entry.getGameweek(latest.gameweek - 1) : latest;
  return {
    entryId,
    gameweek,
    deadlineMs: getDeadlineMs(snapshot.season.firstSaturdayMs, gameweek),
    picks: lineup.players.map((player) => ({
      elementId: player.id,
      purchasePrice:
        permanentSquad.holdings.find((holding) => holding.player === player)?.purchasePrice ??
        getPrice(player, gameweek),
      isCaptain: player === lineup.captain,
      isViceCaptain: player === lineup.viceCaptain,
    })),
    bank: permanentSquad.bank,
    freeTransferCount: results.length > 0 ? latest.nextFreeTransferCount : null,
    madeTransferCount: 0,
    activeChip: null,
    playedChips: results.flatMap(({ chip, gameweek: chipGameweek }) =>
      chip ? [{ name: chip, gameweek: chipGameweek }] : [],
    ),
    updatedAtMs: snapshot.nowMs,
  };
}

export function getElement(findElement: FindElement, id: number): Element {
  const element = findElement(id);
  if (!element) throw new Error(`The bootstrap has no element with id=${id}`);
  return element;
}

export function getSellingPrice(pick: ManagedPick, findElement: FindElement): number {
  return calculateSellingPrice(
    pick.purchasePrice,
    getElement(findElement, pick.elementId).now_cost,
  );
}

export function hasUnlimitedTransfers({ freeTransferCount, activeChip }: ManagedTeam): boolean {
  return freeTransferCount === null || isTransferChip(activeChip);
}

function isInWindow(window: ChipWindow, gameweek: number): boolean {
  return window.start_event <= gameweek && gameweek <= window.stop_event;
}

function listPlayedGameweeks({ playedChips }: ManagedTeam, window: ChipWindow): number[] {
  return playedChips
    .filter(({ name, gameweek }) => name === window.name && isInWindow(window, gameweek))
    .map(({ gameweek }) => gameweek);
}

function getChipStatus(team: ManagedTeam, window: ChipWindow): string {
  if (team.activeChip === window.name) return 'active';
  if (listPlayedGameweeks(team, window).length > 0) return 'played';
  const isConsecutiveFreeHit =
    window.name === 'freehit' &&
    team.playedChips.some(
      ({ name, gameweek }) => name === 'freehit' && gameweek === team.gameweek - 1,
    );
  return team.activeChip !== null || isConsecutiveFreeHit ? 'unavailable' : 'available';
}

/** True if `chip` is available or already active. */
export function canPlayChip(team: ManagedTeam, chip: ChipName): boolean {
  return CHIP_WINDOWS.some(
    (window) =>
      window.name === chip &&
      isInWindow(window, team.gameweek) &&
      ['available', 'active'].includes(getChipStatus(team, window)),
  );
}

function getMultiplier({ picks, activeChip }: ManagedTeam, index: number): number {
  if (getItem(picks, index).isCaptain) return activeChip === '3xc' ? 3 : 2;
  return index < STARTER_COUNT || activeChip === 'bboost' ? 1 : 0;
}

export function formatMyTeam(team: ManagedTeam, findElement: FindElement): object {
  const isUnlimited = hasUnlimitedTransfers(team);
  return {
    picks: team.picks.map((pick, index) => ({
      element: pick.elementId,
      position: index + 1,
      multiplier: getMultiplier(team, index),
      is_captain: pick.isCaptain,
      is_vice_captain: pick.isViceCaptain,
      element_type: getElement(findElement, pick.elementId).element_type,
      selling_price: getSellingPrice(pick, findElement),
      purchase_price: pick.purchasePrice,
    })),
    picks_last_updated: formatPreciseTimestamp(team.updatedAtMs),
    chips: CHIP_WINDOWS.filter((window) => isInWindow(window, team.gameweek)).map((window) => ({
      ...window,
      status_for_entry: getChipStatus(team, window),
      played_by_entry: listPlayedGameweeks(team, window),
      is_pending: team.activeChip === window.name,
    })),
    transfers: {
      cost: TRANSFER_POINTS_COST,
      status: isUnlimited ? 'unlimited' : 'cost',
      limit: isUnlimited ? null : team.freeTransferCount,
      made: team.madeTransferCount,
      bank: team.bank,
      value: sumBy(team.picks, ({ elementId }) => getElement(findElement, elementId).now_cost),
    },
  };
}
