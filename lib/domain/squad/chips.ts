import type { EntryHistory } from '@/types/entry';
import { CHIP_NAMES, type ChipName, type Game } from '@/types/game';

export type TransferChip = Extract<ChipName, 'wildcard' | 'freehit'>;

export type ChipRestriction = 'outsideWindow' | 'used' | 'firstGameweek' | 'consecutiveFreeHit';

export interface ChipHistory {
  /** The entry's first gameweek. */
  firstGameweek: number;
  playedChips: EntryHistory['playedChips'];
}

/** Whether the chip makes a gameweek's transfers unlimited and free. */
export function isTransferChip(chip: ChipName | null): chip is TransferChip {
  return chip === 'wildcard' || chip === 'freehit';
}

export function findPlayedChip(
  playedChips: EntryHistory['playedChips'],
  gameweek: number,
): ChipName | null {
  return playedChips.find((played) => played.gameweek === gameweek)?.chip ?? null;
}

/** Why `chip` cannot be played in `gameweek`; null when it can. */
export function findChipRestriction(
  game: Game,
  { firstGameweek, playedChips }: ChipHistory,
  chip: ChipName,
  gameweek: number,
): ChipRestriction | null {
  const window = game.chipWindows.find(
    (row) => row.chip === chip && row.firstGameweek <= gameweek && gameweek <= row.lastGameweek,
  );
  if (!window) return 'outsideWindow';

  const isUsed = playedChips.some(
    (played) =>
      played.chip === chip &&
      window.firstGameweek <= played.gameweek &&
      played.gameweek <= window.lastGameweek,
  );
  if (isUsed) return 'used';
  if (isTransferChip(chip) && gameweek <= firstGameweek) return 'firstGameweek';
  if (chip === 'freehit' && findPlayedChip(playedChips, gameweek - 1) === 'freehit')
    return 'consecutiveFreeHit';
  return null;
}

export function listAvailableChips(game: Game, history: ChipHistory, gameweek: number): ChipName[] {
  return CHIP_NAMES.filter((chip) => findChipRestriction(game, history, chip, gameweek) === null);
}
