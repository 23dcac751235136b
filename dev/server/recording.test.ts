import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { openRecording } from './recording';

let rootDirectory;
beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'recording-'));
});
afterEach(() => rmSync(rootDirectory, { recursive: true }));

function createRecording(bodiesByName) {
  const directory = join(rootDirectory, 'set');
  mkdirSync(directory);
  for (const [name, body] of Object.entries(bodiesByName)) {
    const file = join(directory, `${name}.json`);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, JSON.stringify(body));
  }
  return openRecording(directory);
}

it('serves a file by its API path', () => {
  expect(createRecording({ 'entry/7': { id: 7 } }).getJson('entry/7/')).toBe('{"id":7}');
});

it('serves the requested standings page', () => {
  const recording = createRecording({ 'leagues-classic/5/standings/page-2': { page: 2 } });
  expect(recording.getJson('leagues-classic/5/standings/?page_standings=2')).toBe('{"page":2}');
});

it('filters fixtures by event', () => {
  const recording = createRecording({ fixtures: [{ event: 1 }, { event: 2 }] });
  expect(recording.getJson('fixtures/?event=2')).toBe('[{"event":2}]');
});

it('filters head-to-head matches by event across pages', () => {
  const recording = createRecording({
    'leagues-h2h-matches/league/5/page-1': { results: [{ event: 1 }, { event: 2 }] },
    'leagues-h2h-matches/league/5/page-2': { results: [{ event: 2 }, { event: 3 }] },
  });
  const { results } = JSON.parse(recording.getJson('leagues-h2h-matches/league/5/?page=1&event=2'));
  expect(results).toEqual([{ event: 2 }, { event: 2 }]);
});

it('serves no file outside the directory', () => {
  expect(createRecording({ '../outside': {} }).getJson('../outside/')).toBeUndefined();
});

it('infers the capture time from the latest evidence', () => {
  const recording = createRecording({
    'bootstrap-static': {
      game_config: { status: { price_change_last_updated: '2027-01-02T15:05:00Z' } },
    },
    fixtures: [{ started: true, kickoff_time: '2027-01-02T15:00:00Z', minutes: 60 }],
  });
  expect(recording.captureTimeMs).toBe(Date.parse('2027-01-02T16:15:00Z'));
});

it('sets a preseason clock before the first deadline', () => {
  const recording = createRecording({
    'bootstrap-static': { events: [{ deadline_time: '2026-08-21T17:30:00Z' }] },
  });
  expect(recording.captureTimeMs).toBe(Date.parse('2026-08-18T17:30:00Z'));
});

it('names a directory that does not exist', () => {
  expect(() => openRecording(join(rootDirectory, 'missing'))).toThrow(/missing does not exist/);
});
