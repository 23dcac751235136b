import type { GameIndex } from '@/types/game';
import type { Lineup } from '@/types/lineup';

import { findFormationError, hasSamePlayers, isStarter, sortStarters } from './lineup';

/**
 * Null when the two players cannot change slots: a goalkeeper with an outfield player, or starters
 * of different positions. The result can be an invalid formation. A substitute takes over the
 * captaincy of the starter whom he replaces.
 */
export function swapPlayers(
  game: GameIndex,
  lineup: Lineup,
  firstId: number,
  secondId: number,
): Lineup | null {
  const ids = [firstId, secondId];
  const positions = ids.map((id) => game.playersById.get(id)?.position);
  const starterCount = ids.filter((id) => isStarter(lineup, id)).length;
  const needsSamePosition = starterCount === 2 || positions.includes('GK');
  if (firstId === secondId || (needsSamePosition && positions[0] !== positions[1])) return null;

  const exchangeId = (id: number): number =>
    id === firstId ? secondId : id === secondId ? firstId : id;
  const isSubstitution = starterCount === 1;
  return sortStarters(game, {
    playerIds: lineup.playerIds.map(exchangeId),
    captainId: isSubstitution ? exchangeId(lineup.captainId) : lineup.captainId,
    viceId: isSubstitution ? exchangeId(lineup.viceId) : lineup.viceId,
  });
}

/** The players whose swap with `playerId` gives a valid formation. */
export function listSwapTargetIds(game: GameIndex, lineup: Lineup, playerId: number): number[] {
  return lineup.playerIds.filter((targetId) => {
    const swapped = swapPlayers(game, lineup, playerId, targetId);
    return swapped !== null && findFormationError(game, swapped) === null;
  });
}

/** Promoting the vice-captain makes the captain the vice-captain. */
export function setCaptain(lineup: Lineup, playerId: number): Lineup {
  const viceId = lineup.viceId === playerId ? lineup.captainId : lineup.viceId;
  return { ...lineup, captainId: playerId, viceId };
}

export function setViceCaptain(lineup: Lineup, playerId: number): Lineup {
  const captainId = lineup.captainId === playerId ? lineup.viceId : lineup.captainId;
  return { ...lineup, captainId, viceId: playerId };
}

/**
 * Fits an edited lineup to the squad of `savedLineup`: each sold player's slot and captaincy go to
 * a bought player of the same position. Returns `savedLineup` when there is no such player.
 */
export function reconcileLineup(
  game: GameIndex,
  editedLineup: Lineup,
  savedLineup: Lineup,
): Lineup {
  const getPosition = (id: number): string | undefined => game.playersById.get(id)?.position;
  const boughtIds = new Set(
    savedLineup.playerIds.filter((id) => !editedLineup.playerIds.includes(id)),
  );
  const replacementIds = new Map<number, number>();
  for (const soldId of editedLineup.playerIds.filter((id) => !savedLineup.playerIds.includes(id))) {
    const boughtId = [...boughtIds].find((id) => getPosition(id) === getPosition(soldId));
    if (boughtId === undefined) return savedLineup;
    boughtIds.delete(boughtId);
    replacementIds.set(soldId, boughtId);
  }

  const replaceId = (id: number): number => replacementIds.get(id) ?? id;
  const lineup = {
    playerIds: editedLineup.playerIds.map(replaceId),
    captainId: replaceId(editedLineup.captainId),
    viceId: replaceId(editedLineup.viceId),
  };
  return hasSamePlayers(lineup, savedLineup) ? lineup : savedLineup;
}
