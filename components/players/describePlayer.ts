import { getClub } from '@/lib/domain/game/gameIndex';
import { formatAvailability } from '@/lib/format/availability';
import { POSITION_LABELS } from '@/lib/format/labels';
import type { GameIndex } from '@/types/game';
import type { Player } from '@/types/player';

/** "ARS · MID". */
export function formatClubAndPosition(game: GameIndex, player: Player): string {
  return `${getClub(game, player.clubId).shortName} · ${player.position}`;
}

/** The start of a row's accessible name: "Saka, Arsenal, Midfielder, Injured". */
export function describePlayer(game: GameIndex, player: Player): string {
  return [
    player.name,
    getClub(game, player.clubId).name,
    POSITION_LABELS[player.position],
    formatAvailability(player),
  ]
    .filter(Boolean)
    .join(', ');
}
