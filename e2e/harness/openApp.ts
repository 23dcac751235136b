import type { Browser, Page } from 'playwright-core';

import { GAME_SERVER_PORT } from '@/dev/gameServerPort';
import type { Moment } from '@/dev/sampleSeason/moments';
import { startFakeGameServer, type FakeGameServer } from '@/dev/server/startFakeGameServer';
import { createStoredData } from '@/dev/testing/storedData';

import { collectPageErrors } from './collectPageErrors';
import { launchChromium } from './launchChromium';

const ACTION_TIMEOUT_MS = 20_000;
/** Covers the first bundle of a cold Metro server. */
const NAVIGATION_TIMEOUT_MS = 150_000;

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

export interface OpenAppOptions {
  path?: string;
  viewport?: keyof typeof VIEWPORTS;
  appearance?: 'dark' | 'light';
  moment?: Moment;
  /** Served in place of the sample season. */
  recordingDirectory?: string;
  followedEntryIds?: number[];
  /** Further storage values by key. They replace those of the options above. */
  storedData?: Record<string, string>;
  /** Runs before the app's first request, for example to set a fault. */
  prepareServer?: (server: FakeGameServer) => void;
}

export interface OpenedApp {
  page: Page;
  server: FakeGameServer;
}

const openResources: (Browser | FakeGameServer)[] = [];
const pageErrorLists: string[][] = [];

function getAppUrl(): URL {
  const appUrl = process.env.E2E_APP_URL;
  if (!appUrl) throw new Error('Run the browser tests with: npm run test:e2e');
  return new URL(appUrl);
}

/** Opens the app in a new browser against a new fake game server. Both close after the test. */
export async function openApp({
  path = '/',
  viewport = 'medium',
  appearance = 'dark',
  moment,
  recordingDirectory,
  followedEntryIds,
  storedData,
  prepareServer,
}: OpenAppOptions = {}): Promise<OpenedApp> {
  const appUrl = getAppUrl();
  const server = await startFakeGameServer({ moment, recordingDirectory });
  openResources.push(server);
  prepareServer?.(server);
  const browser = await launchChromium(GAME_SERVER_PORT, server.port);
  openResources.push(browser);

  const localStorage = Object.entries({
    ...createStoredData({ followedEntryIds, appearance }),
    ...storedData,
  }).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    baseURL: appUrl.origin,
    viewport: VIEWPORTS[viewport],
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    colorScheme: appearance,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    storageState: { cookies: [], origins: [{ origin: appUrl.origin, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Leaves Metro's WebSockets unconnected, so that saving a file does not reload the page.
  await context.routeWebSocket(
    (url) => url.host === appUrl.host,
    () => {},
  );

  const page = await context.newPage();
  pageErrorLists.push(collectPageErrors(page, [appUrl.host, `localhost:${GAME_SERVER_PORT}`]));
  await page.goto(path);
  return { page, server };
}

/** Closes everything that `openApp` started, and returns the errors of its pages. */
export async function closeApps(): Promise<string[]> {
  const pageErrors = pageErrorLists.splice(0).flat();
  await Promise.all(openResources.splice(0).map((resource) => resource.close()));
  return pageErrors;
}
