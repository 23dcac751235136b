import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/dev/testing/createTestServices';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { GameContext } from '@/hooks/useGame';
import { RuntimeContext } from '@/hooks/useRuntime';
import { getGameIndex, getScoreIndex } from '@/lib/queries/derivedData';
import { createRuntime } from '@/lib/runtime/runtime';

import { useChances } from './useChances';
import { useProjections } from './useProjections';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const LIVE_PATH = /^event\/\d+\/live\//;
const getServer = setUpFakeServer();
let runtime;
let game;

beforeEach(async () => {
  runtime = createRuntime(createTestServices(getServer()));
  await runtime.restore();
  game = getGameIndex(await runtime.serverData.fetchFresh(runtime.queries.getGameQuery()));
});

afterEach(() => runtime.queryClient.clear());

function Providers({ children }) {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <GameContext value={game}>{children}</GameContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

async function renderUntilDefined(useValue, initialProps) {
  const view = renderHook(useValue, { wrapper: Providers, initialProps });
  await waitFor(() => expect(view.result.current).toBeDefined());
  return view;
}

describe('useProjections', () => {
  test('covers the 5 gameweeks after the one in progress', async () => {
    const { result } = await renderUntilDefined(useProjections);

    expect(result.current.gameweekIds).toEqual([22, 23, 24, 25, 26]);
  });

  test('requests the last 6 live responses once for two screens', async () => {
    await renderUntilDefined(useProjections);
    await renderUntilDefined(useProjections);

    const paths = getServer()
      .findRequests(LIVE_PATH)
      .map(({ path }) => path);
    expect(paths.sort()).toEqual([16, 17, 18, 19, 20, 21].map((id) => `event/${id}/live/`));
  });

  test('shares one result between two screens', async () => {
    const first = await renderUntilDefined(useProjections);
    const second = await renderUntilDefined(useProjections);

    expect(second.result.current).toBe(first.result.current);
  });

  test('keeps its result when a poll changes the matches in play', async () => {
    const { result, rerender } = await renderUntilDefined(useProjections);
    const projections = result.current;
    getServer().setMoment('afternoonMinute85');

    await act(() => runtime.serverData.fetchFresh(runtime.queries.getLiveQuery(game.season, 21)));
    rerender();

    expect(result.current).toBe(projections);
  });

  test('has a result when one live response fails', async () => {
    getServer().setFault({ path: 'event/19/live/', kind: 'rateLimit' });

    const { result } = await renderUntilDefined(useProjections);

    expect(result.current.byPlayerId.size).toBe(game.players.length);
  });
});

describe('useChances', () => {
  const useChancesOf = ({ teams, index }) => useChances(teams, index);

  async function fetchContest(entryIds) {
    const { serverData, queries } = runtime;
    const live = await serverData.fetchFresh(queries.getLiveQuery(game.season, 21));
    const fixtures = await serverData.fetchFresh(queries.getGameweekFixturesQuery(game.season, 21));
    const teams = await Promise.all(
      entryIds.map(async (entryId) => ({
        entryId,
        picks: await serverData.fetchFresh(queries.getPicksQuery(game.season, entryId, 21)),
        basePoints: 0,
      })),
    );
    return { teams, index: getScoreIndex(game, live, fixtures) };
  }

  test('keeps the previous result until the rerun for new points ends', async () => {
    const contest = await fetchContest([1001, 1004]);
    const { result, rerender } = await renderUntilDefined(useChancesOf, contest);
    const previous = result.current;

    rerender({ ...contest, teams: [{ ...contest.teams[0], basePoints: 500 }, contest.teams[1]] });

    expect(result.current).toBe(previous);
    await waitFor(() => expect(result.current.byEntryId.get(1001).aheadProbability).toBe(1));
  });

  test('does not show the result of other teams', async () => {
    const otherContest = await fetchContest([1002, 1003]);
    const { result, rerender } = await renderUntilDefined(
      useChancesOf,
      await fetchContest([1001, 1004]),
    );

    rerender(otherContest);

    expect(result.current).toBeUndefined();
  });
});
