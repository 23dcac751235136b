import { runToCompletion } from '@/dev/testing/runToCompletion';
import { findStepProblem } from '@/lib/domain/plans/planProblems';
import { suggestPlans } from '@/lib/domain/suggestions/suggestPlans';

import { openRecordingSet } from './recordingSets';
import { readSuggestionRequest } from './suggestionRequest';
import { searchExhaustively } from '../testing/suggestionRecords';

const recording = openRecordingSet('2026-27/mini-league-gw19-live');

describe.each(recording.listEntryIds())('entryId=%d', (entryId) => {
  const request = readSuggestionRequest(recording, entryId);

  test.each([null, 'wildcard', 'freehit'])('every suggestion is valid with chip=%s', (chip) => {
    const state = { ...request.state, availableChips: ['wildcard', 'freehit'] };

    const suggestions = runToCompletion(suggestPlans({ ...request, state, chip }));

    const steps = suggestions.flatMap(({ evaluations }) => evaluations);
    expect(steps.map(findStepProblem)).toEqual(Array(4 * 5).fill(null));
  });

  test('the best suggestion scores at least as much as any single move', () => {
    const [best] = runToCompletion(suggestPlans(request));

    expect(best.expectedPoints).toBeGreaterThanOrEqual(searchExhaustively(request, 1));
  });
});
