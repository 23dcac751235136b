import { startFakeGameServer, type FakeGameServer } from '@/dev/server/startFakeGameServer';

import { clearTestTimers, installTestClock } from './testClock';

/** Gives each test of the calling file or `describe` block a new fake server and the test clock. */
export function setUpFakeServer(
  options?: Parameters<typeof startFakeGameServer>[0],
): () => FakeGameServer {
  let server: FakeGameServer;
  beforeAll(installTestClock);
  beforeEach(async () => {
    server = await startFakeGameServer(options);
  });
  afterEach(async () => {
    await server.close();
    clearTestTimers();
  });
  return () => server;
}
