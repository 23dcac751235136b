import path from 'node:path';

import { runExpo } from '@/dev/scripts/runCommand';

import { startStaticServer } from './startStaticServer';

const WEB_BUILD_DIRECTORY = path.join(__dirname, '../output/web');

/**
 * Calls `run` with `E2E_APP_URL` set, and returns its exit code. Unless the variable is already set,
 * it names a new production export of the development entry.
 */
export async function runOnWebBuild(run: () => Promise<number>): Promise<number> {
  if (process.env.E2E_APP_URL) return run();

  const exportArgs = ['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY, 'dev'];
  const exitCode = await runExpo(exportArgs);
  if (exitCode !== 0) return exitCode;

  const server = await startStaticServer(WEB_BUILD_DIRECTORY);
  process.env.E2E_APP_URL = server.url;
  try {
    return await run();
  } finally {
    server.close();
  }
}
