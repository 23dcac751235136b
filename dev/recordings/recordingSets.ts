import { readdirSync } from 'node:fs';
import path from 'node:path';

import { openRecording } from './openRecording';
import type { Recording } from './recording';

const SEASON_PATTERN = /^\d{4}-\d{2}$/;

/** Resolves `relativePath` against the directory given to `npm run test:recordings`. */
export function resolveRecordingsPath(relativePath: string): string {
  const directory = process.env.RECORDINGS_DIRECTORY;
  if (!directory) throw new Error('Run these tests with: npm run test:recordings -- <directory>');
  return path.join(directory, relativePath);
}

/** @param setName `<season>/<set>`, such as `2026-27/preseason`. */
export function openRecordingSet(setName: string): Recording {
  return openRecording(resolveRecordingsPath(setName));
}

export function listRecordingSets(): string[] {
  return readdirSync(resolveRecordingsPath('.'))
    .filter((name) => SEASON_PATTERN.test(name))
    .flatMap((season) =>
      readdirSync(resolveRecordingsPath(season), { withFileTypes: true })
        .filter((entry) => entry.isDirectory())
        .map((entry) => `${season}/${entry.name}`),
    );
}
