import { parseApiPath, type ApiPath } from './apiPath';
import { memoize } from './collections';
import { getEntry } from './entries';
import { hasEntry } from './entryProfiles';
import { LEAGUES } from './leagues';
import { DEFAULT_MOMENT, type Moment } from './moments';
import { createBootstrapResponse } from './responses/bootstrap';
import { createElementSummaryResponse } from './responses/elementSummary';
import { createEntryResponse } from './responses/entry';
import {
  createHistoryResponse,
  createPicksResponse,
  createTransfersResponse,
} from './responses/entryHistory';
import { createFixturesResponse } from './responses/fixtures';
import { createEventStatusResponse, createLiveResponse } from './responses/live';
import {
  createClassicStandingsResponse,
  createHeadToHeadMatchesResponse,
  createHeadToHeadStandingsResponse,
} from './responses/standings';
import { GAMEWEEK_COUNT } from './schedule';
import { getSnapshot, type Snapshot } from './snapshot';

function createResponse(snapshot: Snapshot, path: ApiPath): object | undefined {
  const { pathname, getQueryInteger } = path;
  const [id = 0, secondId = 0] = pathname.match(/(?<=\/)\d+(?=\/)/g)?.map(Number) ?? [];
  const entry = hasEntry(id) ? getEntry(snapshot.season, id) : undefined;
  const player = snapshot.season.players[id - 1];
  const classicLeague = LEAGUES.find((league) => league.id === id && league.scoring === 'c');
  const headToHeadLeague = LEAGUES.find((league) => league.id === id && league.scoring === 'h');
  const pages = {
    standings: getQueryInteger('page_standings') ?? 1,
    newEntries: getQueryInteger('page_new_entries') ?? 1,
  };
  switch (pathname.replace(/\/\d+(?=\/)/g, '/{id}')) {
    case 'bootstrap-static/':
      return createBootstrapResponse(snapshot);
    case 'fixtures/':
      return createFixturesResponse(snapshot, getQueryInteger('event'));
    case 'event-status/':
      return createEventStatusResponse(snapshot);
    case 'event/{id}/live/':
      return id >= 1 && id <= GAMEWEEK_COUNT ? createLiveResponse(snapshot, id) : undefined;
    case 'element-summary/{id}/':
      return player && createElementSummaryResponse(snapshot, player);
    case 'entry/{id}/':
      return entry && createEntryResponse(snapshot, entry);
    case 'entry/{id}/history/':
      return entry && createHistoryResponse(snapshot, entry);
    case 'entry/{id}/transfers/':
      return entry && createTransfersResponse(snapshot, entry);
    case 'entry/{id}/event/{id}/picks/':
      return entry && createPicksResponse(snapshot, entry, secondId);
    case 'leagues-classic/{id}/standings/':
      return classicLeague && createClassicStandingsResponse(snapshot, classicLeague, pages);
    case 'leagues-h2h/{id}/standings/':
      return (
        headToHeadLeague && createHeadToHeadStandingsResponse(snapshot, headToHeadLeague, pages)
      );
    case 'leagues-h2h-matches/league/{id}/':
      return (
        headToHeadLeague &&
        createHeadToHeadMatchesResponse(
          snapshot,
          headToHeadLeague,
          getQueryInteger('page') ?? 1,
          getQueryInteger('event'),
        )
      );
    default:
      return undefined;
  }
}

const getJsonCache = memoize((moment: Moment) =>
  memoize((path: string): string | undefined => {
    const body = createResponse(getSnapshot(moment), parseApiPath(path));
    return body && JSON.stringify(body);
  }),
);

/** The JSON text for `path` (relative to the API base), or undefined where the service has a 404. */
export function getSampleJson(path: string, moment: Moment = DEFAULT_MOMENT): string | undefined {
  return getJsonCache(moment)(path);
}

/** A new copy of the parsed body for `path`, or undefined where the service has a 404. */
export function getSampleResponse(path: string, moment: Moment = DEFAULT_MOMENT): unknown {
  const json = getSampleJson(path, moment);
  return json === undefined ? undefined : JSON.parse(json);
}
