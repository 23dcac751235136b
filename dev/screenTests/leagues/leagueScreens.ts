import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_LEAGUE_IDS } from '@/dev/sampleSeason/sampleIds';
import type { FakeGameServer } from '@/dev/server/startFakeGameServer';
import { renderApp, type RenderedApp } from '@/dev/testing/renderApp';

export const PICKS_PATH = /^entry\/\d+\/event\/21\/picks\//;
export const STANDINGS_PATH = /^leagues-classic\//;

export interface StandingsBody {
  standings: { page: number; results: Record<string, unknown>[] };
}

/** Waits for every request, and for the last batch of picks to be shown. */
export async function waitForPicks(app: RenderedApp): Promise<void> {
  await app.waitUntilIdle();
  await waitFor(() => expect(screen.queryByText('Not live yet')).toBeNull());
}

export async function renderLeague(
  server: FakeGameServer,
  leagueId: number = SAMPLE_LEAGUE_IDS.office,
): Promise<RenderedApp> {
  const app = await renderApp(server, { path: `/leagues/${leagueId}` });
  await waitForPicks(app);
  return app;
}

/** The accessibility label of a team's row. */
export function getRowLabel(teamName: string): string {
  return screen.getByLabelText(new RegExp(`^${teamName}, [\\d,]+(st|nd|rd|th), `)).props
    .accessibilityLabel;
}
