import type { Tone } from '@/constants/colorThemes';
import type { Player } from '@/types/player';

export const PICKER_SORTS = [
  { sort: 'expectedPoints', label: 'Expected pts' },
  { sort: 'form', label: 'Form' },
  { sort: 'price', label: 'Price' },
] as const;
export type PickerSort = (typeof PICKER_SORTS)[number]['sort'];

/** The number at the end of a picker row. */
interface PickerFigure {
  text: string;
  spokenText: string | null;
  tone: Tone;
}

/** @param expectedPoints Null while the projections are loading. */
export function getSortValue(
  sort: PickerSort,
  player: Player,
  expectedPoints: number | null,
): number {
  return { expectedPoints: expectedPoints ?? 0, form: player.form, price: player.priceTenths }[
    sort
  ];
}

/** Every row shows the price already, so the price sort keeps the expected points. */
export function getFigure(
  sort: PickerSort,
  player: Player,
  expectedPoints: number | null,
): PickerFigure {
  if (sort === 'form') {
    const text = player.form.toFixed(1);
    return { text, spokenText: `form ${text}`, tone: 'default' };
  }
  if (expectedPoints === null) return { text: '–', spokenText: null, tone: 'muted' };
  const text = expectedPoints.toFixed(1);
  return { text, spokenText: `${text} estimated points`, tone: 'warning' };
}
