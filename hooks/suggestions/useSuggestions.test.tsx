import { act, renderHook } from '@testing-library/react-native';

import { createSuggestionRequest } from '@/dev/testing/suggestionRecords';

import { useSuggestions } from './useSuggestions';

function createRequest(purchaseId) {
  return createSuggestionRequest({ players: [{ id: purchaseId, points: 9 }] });
}

function renderSearch(request) {
  return renderHook(useSuggestions, { initialProps: request });
}

function runAllSlices() {
  return act(() => jest.runAllTimersAsync());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a cancelled search gives no result', async () => {
  const { result } = renderSearch(createRequest(21));

  act(() => result.current.cancel());
  await runAllSlices();

  expect(result.current.status).toEqual({ phase: 'cancelled' });
});

test('the result of an earlier request is not shown for a new one', async () => {
  const { result, rerender } = renderSearch(createRequest(21));
  await runAllSlices();

  rerender(createRequest(22));

  expect(result.current.status).toEqual({ phase: 'searching', progressPct: 0 });
});

test('a new request replaces a search in progress', async () => {
  const { result, rerender } = renderSearch(createRequest(21));

  rerender(createRequest(22));
  await runAllSlices();

  expect(result.current.status.suggestions[0].steps[0].moves).toMatchObject([{ inId: 22 }]);
});

test('a squad with a player that the game does not list fails the search', async () => {
  const request = createRequest(21);
  const { result } = renderSearch({
    ...request,
    game: { ...request.game, playersById: new Map() },
  });

  await runAllSlices();

  expect(result.current.status).toEqual({ phase: 'failed' });
});
