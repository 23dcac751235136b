import { parsePlayerMatches } from '@/lib/api/parsers/live';
import {
  derivePublicSquadState,
  getSquadGameweek,
  listLateJoinerPlayerIds,
  type PublicRecords,
} from '@/lib/domain/squad/publicSquadState';
import type { SquadState } from '@/lib/domain/squad/squadState';
import type { EntryPicks, Transfer } from '@/types/entry';

import type { Recording } from './recording';

/** The squad before a free hit. Its gameweek reports the bank from before its transfers. */
function revertFreeHit(freeHitPicks: EntryPicks, transfers: readonly Transfer[]): EntryPicks {
  const getNetPurchaseCount = (playerId: number): number =>
    transfers.filter(({ inId }) => inId === playerId).length -
    transfers.filter(({ outId }) => outId === playerId).length;
  const retainedIds = freeHitPicks.picks
    .map(({ playerId }) => playerId)
    .filter((playerId) => getNetPurchaseCount(playerId) === 0);
  const soldIds = transfers
    .map(({ outId }) => outId)
    .filter((playerId) => getNetPurchaseCount(playerId) < 0);
  const playerIds = [...new Set([...retainedIds, ...soldIds])];
  if (playerIds.length !== freeHitPicks.picks.length) {
    throw new Error(
      `The transfers of entryId=${freeHitPicks.entryId} do not revert its free hit: expected ${freeHitPicks.picks.length} players, received ${playerIds.length}`,
    );
  }
  return {
    ...freeHitPicks,
    officialSubstitutions: [],
    picks: freeHitPicks.picks.map((pick, index) => ({ ...pick, playerId: playerIds[index]! })),
  };
}

/** Omits the picks and transfers of deadlines that the recording's bootstrap has not reached. */
function readPublicRecords(recording: Recording, entryId: number): PublicRecords | null {
  const currentGameweekId = recording.readGame().currentGameweek?.id ?? 0;
  const gameweeks = recording.listPicksGameweeks(entryId).filter((id) => id <= currentGameweekId);
  const gameweek = gameweeks.at(-1);
  if (gameweek === undefined) return null;

  const latestPicks = recording.readEntryPicks(entryId, gameweek);
  const history = recording.readEntryHistory(entryId);
  const transfers = recording.readTransfers(entryId).filter((row) => row.gameweek <= gameweek);
  const squadGameweek = getSquadGameweek(latestPicks);
  // A recording of a single gameweek lacks the picks from before a free hit.
  const squadPicks = gameweeks.includes(squadGameweek)
    ? recording.readEntryPicks(entryId, squadGameweek)
    : revertFreeHit(
        latestPicks,
        transfers.filter((row) => row.gameweek === gameweek),
      );
  return { latestPicks, squadPicks, history, transfers };
}

/**
 * The entry's state for the next deadline; null when it has no picks yet. A late joiner's first
 * prices come from the `element-summary` files that exist, otherwise from the start of the season.
 */
export function readSquadState(recording: Recording, entryId: number): SquadState | null {
  const records = readPublicRecords(recording, entryId);
  if (!records) return null;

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
