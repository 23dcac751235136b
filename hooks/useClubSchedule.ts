import { useMemo } from 'react';

import { buildClubSchedule, type ClubSchedule } from '@/lib/domain/fixtures/clubSchedule';

import { useSeasonFixturesQuery } from './useGameQueries';

/** Undefined until the season's fixtures have loaded. Call it once per screen, not per row. */
export function useClubSchedule(): ClubSchedule | undefined {
  const { data: fixtures } = useSeasonFixturesQuery();
  return useMemo(() => fixtures && buildClubSchedule(fixtures), [fixtures]);
}
