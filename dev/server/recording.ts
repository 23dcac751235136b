import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseApiPath } from '@/dev/sampleSeason/apiPath';
import { createRange } from '@/dev/sampleSeason/collections';
import { createPage } from '@/dev/sampleSeason/responses/standings';
import { DAY_MS, MINUTE_MS } from '@/dev/sampleSeason/time';

export interface Recording {
  captureTimeMs: number;
  getJson(path: string): string | undefined;
}

interface RecordedBootstrap {
  events: { deadline_time: string }[];
  game_config?: { status?: { price_change_last_updated?: string | null } };
}

interface RecordedFixture {
  event: number | null;
  kickoff_time: string | null;
  started: boolean | null;
  finished_provisional: boolean;
  minutes: number;
}

/** Admits no dots and no escapes, so a path cannot leave the recording directory. */
const PATHNAME_PATTERN = /^([a-z0-9-]+\/)+$/;
const MAX_PAGE_COUNT = 100;

function readText(directory: string, name: string): string | undefined {
  const file = join(directory, `${name}.json`);
  return existsSync(file) ? readFileSync(file, 'utf8') : undefined;
}

function readJson<Body>(directory: string, name: string): Body | undefined {
  const text = readText(directory, name);
  return text === undefined ? undefined : (JSON.parse(text) as Body);
}

function getEarliestPossibleTimeMs(fixture: RecordedFixture): number {
  const halfTimeMinutes = fixture.minutes > 45 ? 15 : 0;
  const elapsedMinutes = fixture.finished_provisional ? 110 : fixture.minutes + halfTimeMinutes;
  return Date.parse(fixture.kickoff_time ?? '') + elapsedMinutes * MINUTE_MS;
}

function listStandingsTimes(directory: string): (string | null | undefined)[] {
  const leaguesDirectory = join(directory, 'leagues-classic');
  return (existsSync(leaguesDirectory) ? readdirSync(leaguesDirectory) : []).map(
    (id) =>
      readJson<{ last_updated_data: string | null }>(leaguesDirectory, `${id}/standings/page-1`)
        ?.last_updated_data,
  );
}

/** The latest time that the data shows to have passed; in preseason, 3 days before the first deadline. */
function inferCaptureTimeMs(directory: string): number {
  const bootstrap = readJson<RecordedBootstrap>(directory, 'bootstrap-static');
  const fixtures = readJson<RecordedFixture[]>(directory, 'fixtures') ?? [];
  const timestamps = [
    bootstrap?.game_config?.status?.price_change_last_updated,
    ...listStandingsTimes(directory),
  ];
  const passedTimes = [
    ...timestamps.map((timestamp) => Date.parse(timestamp ?? '')),
    ...fixtures.filter(({ started }) => started).map(getEarliestPossibleTimeMs),
  ].filter(Number.isFinite);
  if (passedTimes.length > 0) return Math.max(...passedTimes);
  const firstDeadline = bootstrap?.events[0]?.deadline_time;
  return firstDeadline ? Date.parse(firstDeadline) - 3 * DAY_MS : Date.now();
}

function readFixtures(directory: string, gameweek: number): string | undefined {
  const fixtures = readJson<RecordedFixture[]>(directory, 'fixtures');
  return fixtures && JSON.stringify(fixtures.filter(({ event }) => event === gameweek));
}

function readMatches(directory: string, gameweek: number, page: number): string | undefined {
  if (!existsSync(directory)) return undefined;
  const matches = createRange(1, MAX_PAGE_COUNT)
    .flatMap(
      (item) =>
        readJson<{ results: { event: number }[] }>(directory, `page-${item}`)?.results ?? [],
    )
    .filter(({ event }) => event === gameweek);
  return JSON.stringify(createPage(matches, page));
}

export function openRecording(directory: string): Recording {
  if (!existsSync(directory)) {
    throw new Error(`recordingDirectory=${directory} does not exist`);
  }
  return {
    captureTimeMs: inferCaptureTimeMs(directory),
    getJson(path) {
      const { pathname, getQueryInteger } = parseApiPath(path);
      if (!PATHNAME_PATTERN.test(pathname)) return undefined;
      const gameweek = getQueryInteger('event');
      const page = getQueryInteger('page_standings') ?? getQueryInteger('page') ?? 1;
      if (gameweek && pathname === 'fixtures/') return readFixtures(directory, gameweek);
      if (gameweek && pathname.startsWith('leagues-h2h-matches/')) {
        return readMatches(join(directory, pathname), gameweek, page);
      }
      const isPaged = pathname.startsWith('leagues-');
      return readText(directory, isPaged ? `${pathname}page-${page}` : pathname.slice(0, -1));
    },
  };
}
