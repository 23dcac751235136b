import { useState } from 'react';

import type { SortDirection } from '@/lib/domain/players/playerSort';
import type { StatId } from '@/lib/domain/players/playerStats';

interface SortOrder {
  statId: StatId;
  direction: SortDirection;
}

export interface PlayerSort extends SortOrder {
  /** Sorts by `statId`, highest first. Selecting it again reverses the direction. */
  selectStat: (statId: StatId) => void;
}

/** Sorts by the first of `columns` until the user selects one, and again if that one is hidden. */
export function usePlayerSort(columns: readonly StatId[]): PlayerSort {
  const [selectedOrder, setSelectedOrder] = useState<SortOrder | null>(null);
  const order: SortOrder =
    selectedOrder && columns.includes(selectedOrder.statId)
      ? selectedOrder
      : { statId: columns[0] ?? 'points', direction: 'descending' };

  function selectStat(statId: StatId): void {
    const isReversal = statId === order.statId && order.direction === 'descending';
    setSelectedOrder({ statId, direction: isReversal ? 'ascending' : 'descending' });
  }

  return { ...order, selectStat };
}
