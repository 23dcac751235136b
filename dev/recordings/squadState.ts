import { parsePlayerMatches } from '@/lib/api/parsers/live';
import {
  derivePublicSquadState,
  getSquadGameweek,
  listLateJoinerPlayerIds,
} from '@/lib/domain/squad/publicSquadState';
import type { SquadState } from '@/lib/domain/squad/squadState';

import type { Recording } from './recording';

/**
 * The entry's state after its newest picks file; null when it has none. A late joiner's first
 * prices come from the `element-summary` files that exist, otherwise from the start of the season.
 */
export function readSquadState(recording: Recording, entryId: number): SquadState | null {
  const gameweek = recording.listPicksGameweeks(entryId).at(-1);
  if (gameweek === undefined) return null;

  const latestPicks = recording.readEntryPicks(entryId, gameweek);
  const records = {
    latestPicks,
    squadPicks: recording.readEntryPicks(entryId, getSquadGameweek(latestPicks)),
    history: recording.readEntryHistory(entryId),
    transfers: recording.readTransfers(entryId),
  };
  const matchesByPlayerId = new Map(
    listLateJoinerPlayerIds(records).map((playerId) => {
      const filePath = `element-summary/${playerId}.json`;
      const isRecorded = recording.filePaths.includes(filePath);
      return [playerId, isRecorded ? recording.parseFile(filePath, parsePlayerMatches) : []];
    }),
  );

  const state = derivePublicSquadState(recording.readGame(), records, matchesByPlayerId);
  if (!state) {
    throw new Error(
      `The squad of entryId=${entryId} contains a player missing from bootstrap-static.json`,
    );
  }
  return state;
}
