import { startFakeGameServer, type FakeGameServer } from '@/dev/server/startFakeGameServer';

import { clearTestTimers, installTestClock } from './testClock';

/** Gives each test of the calling file a new fake server and the test clock. */
export function setUpFakeServer(): () => FakeGameServer {
  let server: FakeGameServer;
  beforeAll(installTestClock);
  beforeEach(async () => {
    server = await startFakeGameServer();
  });
  afterEach(async () => {
    await server.close();
    clearTestTimers();
  });
  return () => server;
}
