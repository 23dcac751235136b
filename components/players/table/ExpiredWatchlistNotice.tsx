import type { ReactElement } from 'react';

import { NoticeBar } from '@/components/ui/NoticeBar';
import { useWatchlist } from '@/hooks/stats/useWatchlist';
import { useGame } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import { deleteExpiredWatchlist } from '@/lib/stats/watchlist';

/** Names the players who were watched in an earlier season. Renders nothing when there are none. */
export function ExpiredWatchlistNotice(): ReactElement | null {
  const runtime = useRuntime();
  const { season } = useGame();
  const { expiredNames } = useWatchlist();
  if (expiredNames.length === 0) return null;
  return (
    <NoticeBar
      tone="neutral"
      icon="hourglass-end"
      message={`Expired with the old season: ${expiredNames.join(', ')}`}
      action={{ label: 'Clear', onPress: () => deleteExpiredWatchlist(runtime, season) }}
    />
  );
}
