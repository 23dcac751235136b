import { getItem } from './collections';

export interface Club {
  id: number;
  name: string;
  shortName: string;
  /** From 0 to 1. Drives prices, goals and fixture difficulty. */
  rating: number;
}

const CLUB_ROWS: [name: string, shortName: string, rating: number][] = [
  ['Arsenal', 'ARS', 0.95],
  ['Aston Villa', 'AVL', 0.6],
  ['Bournemouth', 'BOU', 0.45],
  ['Brentford', 'BRE', 0.4],
  ['Brighton', 'BHA', 0.5],
  ['Chelsea', 'CHE', 0.75],
  ['Coventry City', 'COV', 0.1],
  ['Crystal Palace', 'CRY', 0.45],
  ['Everton', 'EVE', 0.35],
  ['Fulham', 'FUL', 0.35],
  ['Hull City', 'HUL', 0.05],
  ['Ipswich Town', 'IPS', 0.1],
  ['Leeds', 'LEE', 0.25],
  ['Liverpool', 'LIV', 0.85],
  ['Man City', 'MCI', 1],
  ['Man Utd', 'MUN', 0.7],
  ['Newcastle', 'NEW', 0.65],
  ["Nott'm Forest", 'NFO', 0.35],
  ['Spurs', 'TOT', 0.55],
  ['Sunderland', 'SUN', 0.25],
];

export const CLUBS: Club[] = CLUB_ROWS.map(([name, shortName, rating], index) => ({
  id: index + 1,
  name,
  shortName,
  rating,
}));

export function getClub(shortName: string): Club {
  return getItem(
    CLUBS,
    CLUBS.findIndex((club) => club.shortName === shortName),
  );
}

/** The difficulty, from 1 to 5, of a fixture against `opponent`. */
export function getDifficulty(opponent: Club, isOpponentHome: boolean): number {
  return Math.round(1.3 + 3 * opponent.rating + (isOpponentHome ? 0.6 : 0));
}
