import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { FakeSignInPage } from '@/dev/fakeServices/FakeSignInPage';
import type { FakeGameServer } from '@/dev/server/startFakeGameServer';
import { RuntimeContext } from '@/hooks/useRuntime';
import { createRuntime, type Runtime } from '@/lib/runtime/runtime';

import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';
import { advanceTestClock } from './testClock';

export interface RenderedApp {
  services: TestServices;
  runtime: Runtime;
  /** Unmounts the app and starts it again on the same storage. */
  restart: (path?: string) => Promise<RenderedApp>;
  /** Resolves when every request has been answered or has failed once. */
  waitUntilIdle: () => Promise<void>;
  /** Moves the clock forward, runs the polls and retries that are then due, and waits for them. */
  advanceTime: (durationMs: number) => Promise<void>;
  setOnline: (isOnline: boolean) => void;
}

interface RenderOptions extends TestServicesOptions {
  path?: string;
  services?: TestServices;
}

const runtimes: Runtime[] = [];

/** Stops the requests and retries of every app that the test has started. */
function stopApps(): void {
  runtimes.splice(0).forEach(({ queryClient }) => queryClient.clear());
}

afterEach(stopApps);

/** Renders the whole app, with its real routes, against `server`. */
export async function renderApp(
  server: FakeGameServer,
  options: RenderOptions = {},
): Promise<RenderedApp> {
  const { path = '/', services = createTestServices(server, options) } = options;
  const runtime = createRuntime({ ...services, SignInPage: FakeSignInPage });
  runtimes.push(runtime);
  render(
    <RuntimeContext value={runtime}>
      <ExpoRoot context={getMockContext('./app')} location={path} />
    </RuntimeContext>,
  );
  // Startup reads only memory here, so it has ended, or failed, by the next macrotask.
  await act(() => waitForImmediate());

  async function waitUntilIdle(): Promise<void> {
    // A response can mount a screen that makes further requests, so idleness must last two checks.
    let idleCheckCount = 0;
    await waitFor(() => {
      const attemptCount = runtime.queryClient.isFetching({
        predicate: ({ state }) => state.fetchFailureCount === 0,
      });
      idleCheckCount = attemptCount === 0 ? idleCheckCount + 1 : 0;
      expect(idleCheckCount).toBeGreaterThan(2);
    });
  }

  return {
    services,
    runtime,
    waitUntilIdle,
    restart: async (nextPath = '/') => {
      await act(runtime.userDataWriter.flush);
      screen.unmount();
      stopApps();
      return renderApp(server, { services, path: nextPath });
    },
    advanceTime: async (durationMs) => {
      await act(async () => advanceTestClock(durationMs));
      await waitUntilIdle();
    },
    setOnline: (isOnline) => act(() => services.networkStatus.setOnline(isOnline)),
  };
}
