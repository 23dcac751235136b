import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import type { StatsState } from '@/lib/storage/stores/statsStore';
import type { Player } from '@/types/player';

type WatchlistState = Pick<StatsState, 'watchlist'>;

export function listWatchedPlayerIds({ watchlist }: WatchlistState, season: number): number[] {
  return watchlist.filter((record) => record.season === season).map(({ playerId }) => playerId);
}

/** The names of players who were watched in another season, whose ids are no longer valid. */
export function listExpiredNames({ watchlist }: WatchlistState, season: number): string[] {
  return watchlist.filter((record) => record.season !== season).map(({ name }) => name);
}

export function toggleWatchedPlayer({ stores }: CoreRuntime, season: number, player: Player): void {
  stores.stats.setState(({ watchlist }) => {
    const otherRecords = watchlist.filter(
      (record) => record.season !== season || record.playerId !== player.id,
    );
    return {
      watchlist:
        otherRecords.length < watchlist.length
          ? otherRecords
          : [...watchlist, { season, playerId: player.id, name: player.name }],
    };
  });
}

export function deleteExpiredWatchlist({ stores }: CoreRuntime, season: number): void {
  stores.stats.setState(({ watchlist }) => ({
    watchlist: watchlist.filter((record) => record.season === season),
  }));
}
