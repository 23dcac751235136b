import path from 'node:path';

import { runCommand, runExpo, runJest } from '@/dev/scripts/runCommand';

import { startStaticServer } from './harness/startStaticServer';

const WEB_BUILD_DIRECTORY = path.join(__dirname, 'output/web');

function runTests(appUrl: string): Promise<number> {
  return runJest(['--config', 'e2e/jest.config.js', ...process.argv.slice(2)], {
    E2E_APP_URL: appUrl,
  });
}

async function runTestsOnWebBuild(): Promise<number> {
  const exportArgs = ['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY, 'dev'];
  const exitCode = await runExpo(exportArgs);
  if (exitCode !== 0) return exitCode;

  const server = await startStaticServer(WEB_BUILD_DIRECTORY);
  try {
    return await runTests(server.url);
  } finally {
    server.close();
  }
}

const runningAppUrl = process.env.E2E_APP_URL;
runCommand(() => (runningAppUrl ? runTests(runningAppUrl) : runTestsOnWebBuild()));
