import { useEffect, useState } from 'react';

import type { SuggestionRequest } from '@/lib/domain/suggestions/planSearch';
import { suggestPlans, type Suggestion } from '@/lib/domain/suggestions/suggestPlans';
import { runInSlices } from '@/lib/tasks/runInSlices';

export type SearchStatus =
  | { phase: 'searching'; progressPct: number }
  | { phase: 'cancelled' }
  | { phase: 'failed' }
  | { phase: 'complete'; suggestions: Suggestion[] };

interface SuggestionSearch {
  status: SearchStatus;
  cancel: () => void;
  restart: () => void;
}

const INITIAL_STATUS: SearchStatus = { phase: 'searching', progressPct: 0 };
/** Limits the renders of one search, which share the JavaScript thread with it. */
const PROGRESS_STEP_PCT = 5;

/**
 * Searches in slices, and again whenever `request` changes.
 *
 * @param request Must keep its identity between renders. Null while its inputs are loading.
 */
export function useSuggestions(request: SuggestionRequest | null): SuggestionSearch {
  const [search, setSearch] = useState<{ request: typeof request; status: SearchStatus }>();
  const status = search?.request === request ? search.status : INITIAL_STATUS;
  const isSearching = status.phase === 'searching';

  useEffect(() => {
    if (!request || !isSearching) return;
    const controller = new AbortController();
    let reportedPct = 0;
    const reportProgress = (progress: number): void => {
      const progressPct = Math.floor((100 * progress) / PROGRESS_STEP_PCT) * PROGRESS_STEP_PCT;
      if (progressPct === reportedPct) return;
      reportedPct = progressPct;
      setSearch((current) =>
        current?.request === request && current.status.phase === 'cancelled'
          ? current
          : { request, status: { phase: 'searching', progressPct } },
      );
    };

    runInSlices(suggestPlans(request), { signal: controller.signal, onProgress: reportProgress })
      .then((suggestions) => {
        if (suggestions) setSearch({ request, status: { phase: 'complete', suggestions } });
      })
      .catch(() => setSearch({ request, status: { phase: 'failed' } }));
    return () => controller.abort();
  }, [request, isSearching]);

  return {
    status,
    cancel: () => setSearch({ request, status: { phase: 'cancelled' } }),
    restart: () => setSearch(undefined),
  };
}
