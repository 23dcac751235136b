import type { MyTeam } from '@/types/myTeam';

import { isTransferChip } from './chips';
import type { SquadState } from './squadState';

/**
 * The signed-in manager's state for `gameweek`.
 *
 * @param publicState Supplies what `myTeam` omits: past chips, the squad that a free hit reverts to,
 *   and the free transfers that an active wildcard or free hit keeps. Null before the first deadline.
 */
export function deriveManagerSquadState(
  myTeam: MyTeam,
  gameweek: number,
  publicState: SquadState | null,
): SquadState {
  const { picks: members, bankTenths, freeTransferLimit, activeChip } = myTeam;
  const retainedFreeTransferCount = isTransferChip(activeChip)
    ? (publicState?.freeTransferCount ?? 1)
    : null;
  const freeTransferCount = freeTransferLimit ?? retainedFreeTransferCount;
  const isUnchanged = myTeam.madeTransferCount === 0 && !isTransferChip(activeChip);

  return {
    source: 'manager',
    gameweek,
    members,
    bankTenths,
    freeTransferCount,
    madeTransferCount: myTeam.madeTransferCount,
    activeChip,
    availableChips: myTeam.chips
      .filter(({ status }) => status === 'available')
      .map(({ chip }) => chip),
    firstGameweek: publicState?.firstGameweek ?? (freeTransferCount === null ? gameweek : 1),
    playedChips: publicState?.playedChips ?? [],
    openingSquad: isUnchanged || !publicState ? { members, bankTenths } : publicState.openingSquad,
  };
}
