import type { FakeGameServer } from '@/dev/server/startFakeGameServer';
import { createTestServices, type TestServicesOptions } from '@/dev/testing/createTestServices';
import { renderApp, type RenderedApp } from '@/dev/testing/renderApp';
import { signIn } from '@/dev/testing/signIn';
import { createRuntime } from '@/lib/runtime/runtime';

export const MY_TEAM_PATH = 'my-team/1001/';
/** Of gameweek 22. */
export const DEADLINE_MS = Date.UTC(2027, 0, 16, 11);

/** Starts the app at `path` on a phone where the manager of entry 1001 signed in earlier. */
export async function renderManagerApp(
  server: FakeGameServer,
  path: string,
  options?: TestServicesOptions,
): Promise<RenderedApp> {
  const services = createTestServices(server, options);
  const runtime = createRuntime(services);
  await runtime.restore();
  await signIn(runtime);
  runtime.queryClient.clear();
  server.clearRequests();

  const app = await renderApp(server, { path, services });
  await app.waitUntilIdle();
  return app;
}

export function listPostBodies(server: FakeGameServer, path: string): unknown[] {
  return server.findRequests(path, 'POST').map(({ body }) => body);
}
