import type { ReactElement } from 'react';

import { ClassicLeagueScreen } from './classic/ClassicLeagueScreen';
import { HeadToHeadScreen } from './headToHead/HeadToHeadScreen';
import { LeagueBoundary } from './LeagueBoundary';
import { leagueParamsSchema } from './routeParams';

export function LeagueScreen(): ReactElement {
  return (
    <LeagueBoundary paramsSchema={leagueParamsSchema}>
      {({ entry, league }) =>
        league.format === 'classic' ? (
          <ClassicLeagueScreen entry={entry} league={league} />
        ) : (
          <HeadToHeadScreen entry={entry} league={league} />
        )
      }
    </LeagueBoundary>
  );
}
