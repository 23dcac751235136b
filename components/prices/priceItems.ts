import type { PriceLists, PriceRecord } from '@/lib/domain/prices/priceLists';

const PREVIEW_ROW_COUNT = 4;
const SECTIONS = ['risers', 'fallers', 'locked'] as const;

export type PriceSection = keyof PriceLists;

export type PriceItem =
  | { type: 'header'; section: PriceSection; totalCount: number; isExpandable: boolean }
  | { type: 'row'; record: PriceRecord; isFirst: boolean; isLast: boolean };

/** The list's items. A collapsed section shows its leading rows and those of `markedIds`. */
export function listPriceItems(
  lists: PriceLists,
  expandedSection: PriceSection | null,
  markedIds: ReadonlySet<number>,
): PriceItem[] {
  return SECTIONS.flatMap((section): PriceItem[] => {
    const allRecords = lists[section];
    if (allRecords.length === 0) return [];
    const previewRecords = allRecords.filter(
      ({ player }, index) => index < PREVIEW_ROW_COUNT || markedIds.has(player.id),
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
