import { STAT_DESCRIPTIONS } from '@/components/players/statDescriptions';
import { GAPS, SIZES } from '@/constants/tokens';
import type { StatId } from '@/lib/domain/players/playerStats';

const MIN_NAME_WIDTH = 136;
const SCROLLING_NAME_WIDTH = 152;
const WIDE_COLUMN_WIDTH = 54;
const END_PADDING = GAPS.md;

export interface TableLayout {
  nameWidth: number;
  columns: { statId: StatId; width: number }[];
  contentWidth: number;
  isScrollable: boolean;
}

/** The name takes the width that the columns leave. When that is too little, the table scrolls. */
export function calculateTableLayout(
  statIds: readonly StatId[],
  viewportWidth: number,
  fontScale: number,
): TableLayout {
  const columns = statIds.map((statId) => ({
    statId,
    width: fontScale * (STAT_DESCRIPTIONS[statId].isWide ? WIDE_COLUMN_WIDTH : SIZES.touchTarget),
  }));
  const columnsWidth = columns.reduce<number>((sum, { width }) => sum + width, END_PADDING);
  const remainingWidth = viewportWidth - columnsWidth;
  const isScrollable = remainingWidth < MIN_NAME_WIDTH * fontScale;
  const nameWidth = isScrollable ? SCROLLING_NAME_WIDTH * fontScale : remainingWidth;
  return { nameWidth, columns, contentWidth: nameWidth + columnsWidth, isScrollable };
}
