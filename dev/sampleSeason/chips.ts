export type ChipName = 'wildcard' | 'freehit' | 'bboost' | '3xc';

export interface ChipWindow {
  id: number;
  name: ChipName;
  number: number;
  start_event: number;
  stop_event: number;
  chip_type: 'transfer' | 'team';
}

export function isTransferChip(chip: unknown): boolean {
  return chip === 'wildcard' || chip === 'freehit';
}

const WINDOW_ROWS: [name: ChipName, firstGameweek: number, lastGameweek: number][] = [
  ['wildcard', 2, 19],
  ['wildcard', 20, 38],
  ['freehit', 2, 19],
  ['bboost', 1, 19],
  ['3xc', 1, 19],
  ['freehit', 20, 38],
  ['bboost', 20, 38],
  ['3xc', 20, 38],
];

export const CHIP_WINDOWS = WINDOW_ROWS.map(
  ([name, firstGameweek, lastGameweek], index): ChipWindow => ({
    id: index + 1,
    name,
    number: 1,
    start_event: firstGameweek,
    stop_event: lastGameweek,
    chip_type: isTransferChip(name) ? 'transfer' : 'team',
  }),
);
