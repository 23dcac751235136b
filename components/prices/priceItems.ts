import type { PriceLists, PriceRecord } from '@/lib/domain/prices/priceLists';

const PREVIEW_ROW_COUNT = 4;
const SECTIONS = ['risers', 'fallers', 'locked'] as const;

export type PriceSection = keyof PriceLists;

export type PriceItem =
  | { type: 'header'; section: PriceSection; totalCount: number; isExpandable: boolean }
  | { type: 'row'; record: PriceRecord; isFirst: boolean; isLast: boolean };

/** A collapsed section shows its leading rows and those of `markedIds`. A lone one never collapses. */
export function listPriceItems(
  lists: PriceLists,
  expandedSection: PriceSection | null,
  markedIds: ReadonlySet<number>,
): PriceItem[] {
  const sections = SECTIONS.filter((section) => lists[section].length > 0);
  const previewRowCount = sections.length > 1 ? PREVIEW_ROW_COUNT : Infinity;
  return sections.flatMap((section): PriceItem[] => {
    const allRecords = lists[section];
    const previewRecords = allRecords.filter(
      ({ player }, index) => index < previewRowCount || markedIds.has(player.id),
    );
    const records = section === expandedSection ? allRecords : previewRecords;
    return [
      {
        type: 'header',
        section,
        totalCount: allRecords.length,
        isExpandable: previewRecords.length < allRecords.length,
      },
      ...records.map((record, index): PriceItem => ({
        type: 'row',
        record,
        isFirst: index === 0,
        isLast: index === records.length - 1,
      })),
    ];
  });
}
