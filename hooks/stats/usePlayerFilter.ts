import { useDeferredValue, useMemo, useState } from 'react';

import { filterPlayers, type PlayerFilter } from '@/lib/domain/players/playerFilter';
import { buildSearchIndex, findPlayersByName } from '@/lib/domain/players/playerSearch';
import type { Player } from '@/types/player';

export interface PlayerCriteria extends PlayerFilter {
  searchText: string;
}

export interface PlayerFilterState {
  criteria: PlayerCriteria;
  /** In the order of `players`. It lags behind `criteria`, so that input is never blocked. */
  matchingPlayers: Player[];
  updateCriteria: (changes: Partial<PlayerCriteria>) => void;
  /** Returns to the initial criteria. */
  resetCriteria: () => void;
}

const EMPTY_CRITERIA: PlayerCriteria = {
  searchText: '',
  position: null,
  clubId: null,
  maxPriceTenths: null,
};

/** @param players Must keep its identity between renders. */
export function usePlayerFilter(
  players: readonly Player[],
  initialCriteria: Partial<PlayerCriteria> = {},
): PlayerFilterState {
  const [criteria, setCriteria] = useState({ ...EMPTY_CRITERIA, ...initialCriteria });
  const deferredCriteria = useDeferredValue(criteria);
  const { searchText } = deferredCriteria;
  const isSearching = searchText !== '';

  const searchIndex = useMemo(
    () => (isSearching ? buildSearchIndex(players) : null),
    [players, isSearching],
  );
  const searchedPlayers = useMemo(
    () => (searchIndex ? findPlayersByName(searchIndex, searchText) : players),
    [players, searchIndex, searchText],
  );
  const matchingPlayers = useMemo(
    () => filterPlayers(searchedPlayers, deferredCriteria),
    [searchedPlayers, deferredCriteria],
  );

  return {
    criteria,
    matchingPlayers,
    updateCriteria: (changes) => setCriteria((current) => ({ ...current, ...changes })),
    resetCriteria: () => setCriteria({ ...EMPTY_CRITERIA, ...initialCriteria }),
  };
}
