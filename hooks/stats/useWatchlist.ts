import { useMemo } from 'react';

import { useGame } from '@/hooks/useGame';
import { useUserStore } from '@/hooks/useUserStore';
import { listExpiredNames, listWatchedPlayerIds } from '@/lib/stats/watchlist';

interface Watchlist {
  watchedIds: ReadonlySet<number>;
  expiredNames: string[];
}

export function useWatchlist(): Watchlist {
  const { season } = useGame();
  const watchlist = useUserStore('stats', (state) => state.watchlist);
  return useMemo(
    () => ({
      watchedIds: new Set(listWatchedPlayerIds({ watchlist }, season)),
      expiredNames: listExpiredNames({ watchlist }, season),
    }),
    [watchlist, season],
  );
}
