import type { Recording } from '@/dev/recordings/recording';
import { readSuggestionRequest } from '@/dev/recordings/suggestionRequest';
import { runToCompletion } from '@/dev/testing/runToCompletion';
import { suggestPlans } from '@/lib/domain/suggestions/suggestPlans';
import type { Move } from '@/types/plan';

interface SuggestionRow {
  entryId: number;
  moves: Move[];
  expectedPointsGain: number;
}

/** One row per entry that has picks. `moves` is empty when saving the transfer is best. */
export function createReport(recording: Recording): SuggestionRow[] {
  return recording.listEntryIds().flatMap((entryId) => {
    const request = readSuggestionRequest(recording, entryId);
    if (!request) return [];
    const [best] = runToCompletion(suggestPlans(request));
    return {
      entryId,
      moves: best?.steps[0]?.moves ?? [],
      expectedPointsGain: best?.expectedPointsGain ?? 0,
    };
  });
}
