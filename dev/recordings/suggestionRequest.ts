import { calculateProjections } from '@/lib/domain/projections/projections';
import type { SuggestionRequest } from '@/lib/domain/suggestions/planSearch';

import { readProjectionInputs } from './projectionInputs';
import type { Recording } from './recording';
import { readSquadState } from './squadState';

/** The request for the entry's next deadline, with no chip; null when the entry has no picks. */
export function readSuggestionRequest(
  recording: Recording,
  entryId: number,
): SuggestionRequest | null {
  const state = readSquadState(recording, entryId);
  if (!state) return null;
  const inputs = { ...readProjectionInputs(recording), firstGameweek: state.gameweek };
  const projections = calculateProjections(inputs);
  const game = recording.readGame();
  return { game, projections, state, chip: null, retainedIds: [], excludedIds: [] };
}
