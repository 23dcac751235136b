import type { ReactElement } from 'react';

import { UnscheduledFixtures } from '@/components/fixtures/UnscheduledFixtures';
import { SectionFallback } from '@/components/shell/SectionFallback';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SIZES } from '@/constants/tokens';
import { useUpcomingGameweekIds } from '@/hooks/stats/useUpcomingGameweekIds';
import { useClubSchedule } from '@/hooks/useClubSchedule';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useSeasonFixturesQuery } from '@/hooks/useGameQueries';
import { selectGameweeksOfFixtures } from '@/lib/domain/fixtures/clubSchedule';
import { involvesClub } from '@/lib/domain/game/fixtureState';

import { NextFixtures } from './NextFixtures';

const FIXTURE_COUNT = 5;

/** Renders nothing after the last deadline of the season. */
export function FixturesSection({ clubId }: { clubId: number }): ReactElement | null {
  const fixturesResult = useSeasonFixturesQuery();
  const status = useDataStatus([fixturesResult]);
  const schedule = useClubSchedule();
  const upcomingIds = useUpcomingGameweekIds();
  if (upcomingIds.length === 0) return null;

  const clubFixtures = (fixturesResult.data ?? []).filter((fixture) =>
    involvesClub(fixture, clubId),
  );
  return (
    <>
      <SectionHeader label="Next fixtures" trailingText="Capitals = home" />
      {schedule ? (
        <NextFixtures
          schedule={schedule}
          clubId={clubId}
          gameweekIds={selectGameweeksOfFixtures(schedule, clubId, upcomingIds, FIXTURE_COUNT)}
        />
      ) : (
        <SectionFallback status={status} subject="Fixtures" skeletonHeight={SIZES.button} />
      )}
      <UnscheduledFixtures fixtures={clubFixtures} />
    </>
  );
}
