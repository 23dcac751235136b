import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { Recording } from './recording';

export function assertDirectory(directory: string): void {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`Not a directory: ${directory}`);
  }
}

/** Opens a directory of responses that is laid out by API path. */
export function openRecording(directory: string): Recording {
  assertDirectory(directory);
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.json'))
    .map((filePath) => filePath.split(path.sep).join('/'));

  return new Recording(filePaths, (filePath) => {
    if (!filePaths.includes(filePath)) throw new Error(`Missing ${filePath} in ${directory}`);
    return readFileSync(path.join(directory, filePath), 'utf8');
  });
}
