import type { StatId } from '@/lib/domain/players/playerStats';
import { formatDecimal } from '@/lib/format/numbers';

export interface StatDescription {
  name: string;
  /** The column heading. */
  label: string;
  decimalCount: number;
  /** For a column whose heading or values do not fit the default width. */
  isWide?: boolean;
  isEstimate?: boolean;
}

export const STAT_DESCRIPTIONS: Record<StatId, StatDescription> = {
  points: { name: 'Points', label: 'Pts', decimalCount: 0 },
  nextExpectedPoints: {
    name: 'Expected points, next gameweek',
    label: 'xPts',
    decimalCount: 1,
    isEstimate: true,
  },
  totalExpectedPoints: {
    name: 'Expected points, next 5 gameweeks',
    label: 'xPts 5',
    decimalCount: 1,
    isWide: true,
    isEstimate: true,
  },
  form: { name: 'Form', label: 'Form', decimalCount: 1 },
  ownership: { name: 'Ownership %', label: 'Own %', decimalCount: 1, isWide: true },
  goals: { name: 'Goals', label: 'Goals', decimalCount: 0 },
  assists: { name: 'Assists', label: 'Assists', decimalCount: 0, isWide: true },
  cleanSheets: { name: 'Clean sheets', label: 'CS', decimalCount: 0 },
  price: { name: 'Price', label: 'Price', decimalCount: 1 },
  pointsPerMillion: { name: 'Points per million', label: 'Pts/£m', decimalCount: 1, isWide: true },
  expectedGoals: { name: 'Expected goals', label: 'xG', decimalCount: 2, isWide: true },
  expectedAssists: { name: 'Expected assists', label: 'xA', decimalCount: 2, isWide: true },
  defensiveContribution: { name: 'Defensive contribution', label: 'DC', decimalCount: 0 },
  bonus: { name: 'Bonus', label: 'Bonus', decimalCount: 0, isWide: true },
  ictIndex: { name: 'ICT index', label: 'ICT', decimalCount: 1, isWide: true },
  minutes: { name: 'Minutes', label: 'Mins', decimalCount: 0 },
};

export function formatStatValue(statId: StatId, value: number | undefined): string {
  return value === undefined ? '–' : formatDecimal(value, STAT_DESCRIPTIONS[statId].decimalCount);
}
