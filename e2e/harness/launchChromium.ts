import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const NO_BACKGROUND_NETWORK_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .map((directory) => path.join(directory, 'chromium'))
      .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('No chromium executable on PATH. Install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/**
 * Launches headless Chromium. It connects to `actualPort` for each request to `requestedPort` on
 * localhost, and resolves no other host.
 */
export function launchChromium(requestedPort: number, actualPort: number): Promise<Browser> {
  const resolverRules = [
    `MAP localhost:${requestedPort} 127.0.0.1:${actualPort}`,
    'MAP localhost 127.0.0.1',
    'MAP * ~NOTFOUND',
  ];
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: [
      ...NO_BACKGROUND_NETWORK_ARGS,
      '--disable-gpu',
      `--host-resolver-rules=${resolverRules.join(',')}`,
    ],
  });
}
