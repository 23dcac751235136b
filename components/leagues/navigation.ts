import { router } from 'expo-router';

/** `pageCount` tells the next screen how many pages of the table can hold its teams. */
export interface LeagueLocation {
  leagueId: number;
  pageCount: number;
}

export function openLeague(leagueId: number): void {
  router.navigate(`/leagues/${leagueId}`);
}

export function openLeagueTeam({ leagueId, pageCount }: LeagueLocation, entryId: number): void {
  router.navigate(`/leagues/${leagueId}/team/${entryId}?pageCount=${pageCount}`);
}

export function openTeamCompare(
  { leagueId, pageCount }: LeagueLocation,
  firstId: number,
  secondId: number,
): void {
  router.navigate(
    `/leagues/${leagueId}/compare?firstId=${firstId}&secondId=${secondId}&pageCount=${pageCount}`,
  );
}
