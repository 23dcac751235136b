import { isGameweekConfirmed } from '@/lib/domain/game/gameweeks';
import { refetchStaleQueries } from '@/lib/queries/refetching';
import type { CacheKey } from '@/lib/storage/cacheKey';

import type { CoreRuntime } from './coreRuntime';
import { readGameState } from './readGameState';

interface GameweekPhase {
  season: number;
  gameweek: number;
  isConfirmed: boolean;
}

function readGamePhase(runtime: CoreRuntime): GameweekPhase | null {
  const state = readGameState(runtime);
  if (!state) return null;
  const current = state.game.currentGameweek;
  return {
    season: state.game.season,
    gameweek: current?.id ?? 0,
    isConfirmed: current !== null && isGameweekConfirmed(current, state.status),
  };
}

/** Drops another season's records, and refreshes what a new gameweek or a confirmation outdates. */
export function watchGamePhase(runtime: CoreRuntime): () => void {
  const { queryClient, serverData } = runtime;
  let phase: GameweekPhase | null = null;

  function updatePhase(updatedKind: string | null): void {
    const previous = phase;
    const next = readGamePhase(runtime);
    phase = next;
    if (!next) return;

    if (next.season !== previous?.season) {
      void serverData.remove(([, { season }]) => season !== undefined && season !== next.season);
    } else if (next.gameweek !== previous.gameweek || next.isConfirmed !== previous.isConfirmed) {
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => {
          const [kind, { gameweek = Infinity }] = queryKey as CacheKey;
          return kind !== updatedKind && kind !== 'picks' && gameweek >= next.gameweek;
        },
      });
      refetchStaleQueries(queryClient, ([kind]) => kind === 'picks');
    }
  }

  updatePhase(null);
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const [kind] = event.query.queryKey;
    if (kind === 'game' || kind === 'status') updatePhase(kind);
  });
}
