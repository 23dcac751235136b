import { STAT_IDS, type StatId } from '@/lib/domain/players/playerStats';
import type { CoreRuntime } from '@/lib/runtime/coreRuntime';

/** Keeps the columns in the order of `STAT_IDS`. */
export function setColumnVisible(
  { stores }: CoreRuntime,
  statId: StatId,
  isVisible: boolean,
): void {
  stores.stats.setState(({ columns }) => ({
    columns: STAT_IDS.filter((id) => (id === statId ? isVisible : columns.includes(id))),
  }));
}
