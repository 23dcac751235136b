import type { DeadlineWarning } from '@/lib/domain/lineup/deadlineCheck';
import { countStarters, type LineupError } from '@/lib/domain/lineup/lineup';
import { MIN_STARTER_COUNTS } from '@/lib/domain/squad/formation';
import { MAX_FREE_TRANSFER_COUNT } from '@/lib/domain/squad/freeTransfers';
import { formatAvailability } from '@/lib/format/availability';
import { CHIP_LABELS, POSITION_LABELS } from '@/lib/format/labels';
import { formatCount } from '@/lib/format/numbers';
import type { GameIndex } from '@/types/game';
import type { Lineup } from '@/types/lineup';

/** "3-4-3". */
export function describeFormation(game: GameIndex, lineup: Lineup): string {
  const { DEF, MID, FWD } = countStarters(game, lineup);
  return `${DEF}-${MID}-${FWD}`;
}

export function describeLineupError(error: LineupError): string {
  switch (error.kind) {
    case 'tooFewStarters':
      return `Start at least ${formatCount(MIN_STARTER_COUNTS[error.position], POSITION_LABELS[error.position].toLowerCase())} to save`;
    case 'invalidCaptains':
      return 'Choose a captain and a vice-captain from your starters to save';
    case 'unknownPlayer':
      return 'A new player is missing from the pitch. Pull down to refresh.';
  }
}

export function describeWarning(warning: DeadlineWarning): { title: string; subtitle: string } {
  switch (warning.kind) {
    case 'flagged':
    case 'noFixture': {
      const { player, isCaptain } = warning;
      const name = isCaptain ? `Captain ${player.name}` : player.name;
      return warning.kind === 'noFixture'
        ? { title: `${name} has no match`, subtitle: 'He can’t score this gameweek' }
        : {
            title: `${name} is ${player.status}`,
            subtitle: player.news || (formatAvailability(player) ?? ''),
          };
    }
    case 'chipExpiring':
      return {
        title: `${CHIP_LABELS[warning.chip]} expires soon`,
        subtitle: `Play it by gameweek ${warning.lastGameweek} or lose it`,
      };
    case 'freeTransfersAtCap':
      return {
        title: `You have ${MAX_FREE_TRANSFER_COUNT} free transfers`,
        subtitle: 'That’s the most you can keep, so use one or lose the next',
      };
  }
}
