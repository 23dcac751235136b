import type { Recording } from '@/dev/recordings/recording';
import { readSquadState } from '@/dev/recordings/squadState';

interface SquadRow {
  entryId: number;
  freeTransferCount: number | null;
  bankTenths: number;
  squad: { playerId: number; sellPriceTenths: number }[];
}

/** One row per entry that has picks, for the next deadline. */
export function createReport(recording: Recording): SquadRow[] {
  return recording.listEntryIds().flatMap((entryId) => {
    const state = readSquadState(recording, entryId);
    if (!state) return [];
    return {
      entryId,
      freeTransferCount: state.freeTransferCount,
      bankTenths: state.bankTenths,
      squad: state.members.map(({ playerId, sellPriceTenths }) => ({ playerId, sellPriceTenths })),
    };
  });
}
