import type { Club, Game, GameIndex } from '@/types/game';
import type { Player } from '@/types/player';

export function buildGameIndex(game: Game): GameIndex {
  return {
    ...game,
    playersById: new Map(game.players.map((player) => [player.id, player])),
    clubsById: new Map(game.clubs.map((club) => [club.id, club])),
    currentGameweek: game.gameweeks.find((gameweek) => gameweek.isCurrent) ?? null,
  };
}

/** An unknown `clubId` gives a neutral club, so that one bad row does not fail a screen. */
export function getClub(game: GameIndex, clubId: number): Club {
  return (
    game.clubsById.get(clubId) ?? {
      id: clubId,
      name: 'Unknown club',
      shortName: '–',
      strength: null,
    }
  );
}

/** Omits an id that the bootstrap does not list. */
export function listPlayers(game: GameIndex, playerIds: readonly number[]): Player[] {
  return playerIds.flatMap((playerId) => game.playersById.get(playerId) ?? []);
}

export function getPlayerName(game: GameIndex, playerId: number | null): string {
  return (playerId === null ? null : game.playersById.get(playerId)?.name) ?? 'Unknown player';
}
