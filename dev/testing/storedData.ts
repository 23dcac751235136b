import type { Appearance } from '@/lib/storage/stores/appearanceStore';
import type { FollowedTeam } from '@/types/team';

const SAMPLE_SEASON = 2026;

export function createFollowedTeam(entryId: number, season: number = SAMPLE_SEASON): FollowedTeam {
  return {
    id: `${season}-${entryId}`,
    season,
    entryId,
    teamName: entryId === 1001 ? 'Northbank XI' : `Team ${entryId}`,
    managerName: `Manager ${entryId}`,
    addedAtMs: Date.UTC(season, 7, 1),
  };
}

/** The storage entry of one user store, such as `plans`, in format version 1. */
export function createStoreEntry(name: string, state: object): Record<string, string> {
  return { [`armband.user.${name}`]: JSON.stringify({ state, version: 1 }) };
}

export interface StoredDataOptions {
  followedEntryIds?: number[];
  season?: number;
  appearance?: Appearance;
}

/** The storage of a device on which these teams are followed. */
export function createStoredData({
  followedEntryIds = [],
  season,
  appearance = 'dark',
}: StoredDataOptions): Record<string, string> {
  return {
    ...createStoreEntry('teams', {
      teams: followedEntryIds.map((entryId) => createFollowedTeam(entryId, season)),
    }),
    ...createStoreEntry('appearance', { appearance }),
  };
}
