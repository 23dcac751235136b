import { listClubFixtures, type ClubSchedule } from '@/lib/domain/fixtures/clubSchedule';
import { listPlayers } from '@/lib/domain/game/gameIndex';
import { isTransferChip } from '@/lib/domain/squad/chips';
import { MAX_FREE_TRANSFER_COUNT } from '@/lib/domain/squad/freeTransfers';
import type { SquadState } from '@/lib/domain/squad/squadState';
import type { ChipName, GameIndex } from '@/types/game';
import type { Player } from '@/types/player';

import type { EditedTeam } from './editedTeam';
import { listScoringIds } from './lineup';

/** An unused chip is reported this many gameweeks before its window ends, so that all four can be played. */
const CHIP_WARNING_GAMEWEEK_COUNT = 4;

export type DeadlineWarning =
  | { kind: 'flagged' | 'noFixture'; player: Player; isCaptain: boolean }
  | { kind: 'chipExpiring'; chip: ChipName; lastGameweek: number }
  | { kind: 'freeTransfersAtCap' };

function listPlayerWarnings(
  game: GameIndex,
  gameweek: number,
  { lineup, chip }: EditedTeam,
  schedule: ClubSchedule | undefined,
): DeadlineWarning[] {
  const scoringIds = listScoringIds(lineup, chip);
  return listPlayers(game, scoringIds)
    .flatMap((player) => {
      const isBlank = schedule && listClubFixtures(schedule, player.clubId, gameweek).length === 0;
      if (!isBlank && player.status === 'available') return [];
      return {
        kind: isBlank ? 'noFixture' : 'flagged',
        player,
        isCaptain: player.id === lineup.captainId,
      } as const;
    })
    .sort((first, second) => Number(second.isCaptain) - Number(first.isCaptain));
}

function listChipWarnings(
  game: GameIndex,
  { gameweek, availableChips }: SquadState,
  chosenChip: ChipName | null,
): DeadlineWarning[] {
  return game.chipWindows
    .filter(({ chip }) => chip !== chosenChip && availableChips.includes(chip))
    .filter(
      ({ lastGameweek }) =>
        lastGameweek >= gameweek && lastGameweek - gameweek < CHIP_WARNING_GAMEWEEK_COUNT,
    )
    .map(({ chip, lastGameweek }) => ({ kind: 'chipExpiring', chip, lastGameweek }));
}

/**
 * What deserves a look before the deadline, the captain first.
 *
 * @param schedule Undefined while the fixtures are loading.
 */
export function listDeadlineWarnings(
  game: GameIndex,
  state: SquadState,
  team: EditedTeam,
  schedule: ClubSchedule | undefined,
): DeadlineWarning[] {
  const isAtCap =
    state.freeTransferCount === MAX_FREE_TRANSFER_COUNT &&
    state.madeTransferCount === 0 &&
    !isTransferChip(team.chip);
  return [
    ...listPlayerWarnings(game, state.gameweek, team, schedule),
    ...listChipWarnings(game, state, team.chip),
    ...(isAtCap ? [{ kind: 'freeTransfersAtCap' } as const] : []),
  ];
}
