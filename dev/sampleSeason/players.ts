import { CLUBS, type Club } from './clubs';
import { createRange, getItem, sumBy } from './collections';
import { createLastNames, FIRST_NAMES, FIXED_PLAYER_NAMES } from './playerNames';
import { createRandom, type Random } from './random';
import { SAMPLE_GAMEWEEKS, SAMPLE_PLAYER_IDS } from './sampleIds';

export const POSITIONS = ['GKP', 'DEF', 'MID', 'FWD'] as const;
export type Position = (typeof POSITIONS)[number];

export const POSITION_RULES = {
  GKP: { elementType: 1, squadCount: 2, minStarterCount: 1, maxStarterCount: 1 },
  DEF: { elementType: 2, squadCount: 5, minStarterCount: 3, maxStarterCount: 5 },
  MID: { elementType: 3, squadCount: 5, minStarterCount: 2, maxStarterCount: 5 },
  FWD: { elementType: 4, squadCount: 3, minStarterCount: 1, maxStarterCount: 3 },
} as const;

/** Per club: the number of players, how many of them start, and the range of their prices. */
export const CLUB_ROSTER = {
  GKP: { playerCount: 4, starterCount: 1, minPrice: 40, priceRange: 17, attackWeight: 0 },
  DEF: { playerCount: 11, starterCount: 4, minPrice: 40, priceRange: 24, attackWeight: 1 },
  MID: { playerCount: 14, starterCount: 4, minPrice: 45, priceRange: 58, attackWeight: 6 },
  FWD: { playerCount: 6, starterCount: 2, minPrice: 45, priceRange: 85, attackWeight: 11 },
} as const;

export interface Availability {
  status: 'a' | 'd' | 'i' | 's' | 'u';
  chance: number | null;
  news: string;
}

export interface Player {
  id: number;
  club: Club;
  position: Position;
  /** 0 for the club's first choice in this position. */
  depthIndex: number;
  isRegularStarter: boolean;
  firstName: string;
  lastName: string;
  startPrice: number;
  priceChangePerGameweek: number;
  /** Relative share of the club's goals and assists. */
  attackWeight: number;
  ownershipPercent: number;
  /** Applies from gameweek 21. A departed player (`u`) never plays. */
  availability: Availability;
}

export const AVAILABLE: Availability = { status: 'a', chance: null, news: '' };
const DEPARTED: Availability = { status: 'u', chance: 0, news: 'Has left the club on loan' };
const LATE_DOUBT: Availability = {
  status: 'd',
  chance: 50,
  news: 'Illness - 50% chance of playing',
};
const FLAGS: Availability[] = [
  { status: 'd', chance: 75, news: 'Knock - 75% chance of playing' },
  { status: 'd', chance: 25, news: 'Calf injury - 25% chance of playing' },
  { status: 'i', chance: 0, news: 'Hamstring injury - Expected back 13 Feb' },
  { status: 'i', chance: 0, news: 'Knee injury - Unknown return date' },
  { status: 's', chance: 0, news: 'Suspended until 30 Jan' },
];

function createAvailability(id: number, isSurplus: boolean, random: Random): Availability {
  if (id === SAMPLE_PLAYER_IDS.absentStarter) return LATE_DOUBT;
  if (isSurplus) return DEPARTED;
  return random.getFraction() < 0.09 ? random.pickItem(FLAGS) : AVAILABLE;
}

function scaleOwnership(players: Player[]): void {
  for (const position of POSITIONS) {
    const group = players.filter((player) => player.position === position);
    const totalPercent = sumBy(group, (player) => player.ownershipPercent);
    const scale = (100 * POSITION_RULES[position].squadCount) / totalPercent;
    for (const player of group) player.ownershipPercent *= scale;
  }
}

/** Returns 700 players ordered by id: 35 per club, by position and then by depth. */
export function createPlayers(seed: number): Player[] {
  const lastNames = createLastNames(createRandom(seed));
  const slots = CLUBS.flatMap((club) =>
    POSITIONS.flatMap((position, positionIndex) =>
      createRange(0, CLUB_ROSTER[position].playerCount - 1).map((depthIndex) => ({
        club,
        position,
        depthIndex,
        // Ordered by depth, so that only reserves repeat a name.
        nameIndex: (depthIndex * POSITIONS.length + positionIndex) * CLUBS.length + club.id,
      })),
    ),
  );
  const players = slots.map(({ club, position, depthIndex, nameIndex }, index): Player => {
    const id = index + 1;
    const random = createRandom(seed, id);
    const roster = CLUB_ROSTER[position];
    const isRegularStarter = depthIndex < roster.starterCount;
    const prominence = (position === 'FWD' ? 0.35 : 0.65) ** depthIndex;
    const quality = prominence * (0.2 + 0.8 * club.rating ** 1.5);
    const form = random.getFraction();
    const [firstName, lastName] = FIXED_PLAYER_NAMES[id] ?? [
      random.pickItem(FIRST_NAMES),
      getItem(lastNames, nameIndex % lastNames.length),
    ];
    const isSurplus = !isRegularStarter && depthIndex >= roster.playerCount * 0.8;
    return {
      id,
      club,
      position,
      depthIndex,
      isRegularStarter,
      firstName,
      lastName,
      startPrice: roster.minPrice + 5 * Math.round((roster.priceRange * quality) / 5),
      priceChangePerGameweek: isRegularStarter ? 0.4 * (form - 0.4) : -0.08 * form,
      attackWeight: roster.attackWeight * (0.3 + prominence) * (0.7 + 0.6 * form),
      ownershipPercent: isRegularStarter ? (quality + 0.1) ** 1.4 * (0.3 + form) : 0.008 * form,
      availability: createAvailability(id, isSurplus, random),
    };
  });
  scaleOwnership(players);
  return players;
}

/** The price, in tenths, between the previous deadline and the deadline of `gameweek`. */
export function getPrice(player: Player, gameweek: number): number {
  return player.startPrice + Math.round(player.priceChangePerGameweek * (gameweek - 1));
}

export function calculateSellingPrice(purchasePrice: number, currentPrice: number): number {
  return Math.min(currentPrice, purchasePrice + Math.floor((currentPrice - purchasePrice) / 2));
}

export function isAbsent(player: Player, gameweek: number): boolean {
  const { status, chance } = player.availability;
  if (status === 'a' || status === 'u') return status === 'u';
  if (status === 'd') return gameweek === SAMPLE_GAMEWEEKS.current && Number(chance) <= 50;
  return gameweek >= SAMPLE_GAMEWEEKS.current && gameweek <= SAMPLE_GAMEWEEKS.blank;
}
