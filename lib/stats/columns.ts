import { STAT_IDS, type StatId } from '@/lib/domain/players/playerStats';
import type { CoreRuntime } from '@/lib/runtime/coreRuntime';

/** Keeps the columns in the order of `STAT_IDS`. The last visible column cannot be hidden. */
export function setColumnVisible(
  { stores }: CoreRuntime,
  statId: StatId,
  isVisible: boolean,
): void {
  const { columns } = stores.stats.getState();
  const nextColumns = STAT_IDS.filter((id) => (id === statId ? isVisible : columns.includes(id)));
  if (nextColumns.length > 0) stores.stats.setState({ columns: nextColumns });
}
