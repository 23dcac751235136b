import { resolveArgumentPath, runCommand, runJest } from '@/dev/scripts/runCommand';

import { assertDirectory } from './openRecording';

async function runRecordingTests(): Promise<number> {
  const [directoryArgument, ...jestArgs] = process.argv.slice(2);
  if (!directoryArgument) {
    throw new Error('Usage: npm run test:recordings -- <directory> [jest arguments]');
  }
  const directory = resolveArgumentPath(directoryArgument);
  assertDirectory(directory);

  return runJest(['--config', 'dev/recordings/jest.config.js', ...jestArgs], {
    RECORDINGS_DIRECTORY: directory,
  });
}

runCommand(runRecordingTests);
