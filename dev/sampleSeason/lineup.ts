import type { ChipName } from './chips';
import { getItem, sortDescending, sumBy } from './collections';
import { POSITION_RULES, POSITIONS, type Player, type Position } from './players';
import type { Scores } from './season';

export const STARTER_COUNT = 11;

export interface Lineup {
  /** In pick order: 11 starters, the reserve goalkeeper, then the outfield bench. */
  players: Player[];
  captain: Player;
  viceCaptain: Player;
}

export interface LineupResult {
  players: Player[];
  multipliers: number[];
  substitutions: { playerIn: Player; playerOut: Player }[];
  points: number;
  benchPoints: number;
}

function countPosition(players: Player[], position: Position): number {
  return sumBy(players, (player) => (player.position === position ? 1 : 0));
}

function isValidFormation(starters: Player[]): boolean {
  return POSITIONS.every((position) => {
    const count = countPosition(starters, position);
    const { minStarterCount, maxStarterCount } = POSITION_RULES[position];
    return count >= minStarterCount && count <= maxStarterCount;
  });
}

function sortByPosition(players: Player[]): Player[] {
  return sortDescending(players, ({ position }) => -POSITION_RULES[position].elementType);
}

/** Starts the valid formation with the highest ratings. The two highest take the armbands. */
export function selectLineup(squad: Player[], getRating: (player: Player) => number): Lineup {
  const ranked = sortDescending(squad, getRating);
  const required = POSITIONS.flatMap((position) =>
    ranked
      .filter((player) => player.position === position)
      .slice(0, POSITION_RULES[position].minStarterCount),
  );
  const remaining = ranked.filter((player) => !required.includes(player));
  const outfield = remaining.filter((player) => player.position !== 'GKP');
  const bench = [
    ...remaining.filter((player) => player.position === 'GKP'),
    ...outfield.slice(STARTER_COUNT - required.length),
  ];
  const starters = ranked.filter((player) => !bench.includes(player));
  return {
    players: [...sortByPosition(starters), ...bench],
    captain: getItem(starters, 0),
    viceCaptain: getItem(starters, 1),
  };
}

function applySubstitutions(
  lineup: Lineup,
  scores: Scores,
): Pick<LineupResult, 'players' | 'substitutions'> {
  const starters = lineup.players.slice(0, STARTER_COUNT);
  const substitutions: LineupResult['substitutions'] = [];
  const bench = lineup.players.slice(STARTER_COUNT).map((playerIn) => {
    if (!scores.has(playerIn)) return playerIn;
    const playerOut = starters.find(
      (starter) =>
        !scores.has(starter) &&
        isValidFormation(starters.map((player) => (player === starter ? playerIn : player))),
    );
    if (!playerOut) return playerIn;
    starters[starters.indexOf(playerOut)] = playerIn;
    substitutions.push({ playerIn, playerOut });
    return playerOut;
  });
  return { players: [...sortByPosition(starters), ...bench], substitutions };
}

/** Substitutions and the vice-captain apply only when `isConfirmed`, as in the service. */
export function scoreLineup(
  lineup: Lineup,
  chip: ChipName | null,
  scores: Scores,
  isConfirmed: boolean,
): LineupResult {
  const { players, substitutions } = isConfirmed
    ? applySubstitutions(lineup, scores)
    : { players: lineup.players, substitutions: [] };
  const isViceCaptainPromoted =
    isConfirmed && !scores.has(lineup.captain) && scores.has(lineup.viceCaptain);
  const captain = isViceCaptainPromoted ? lineup.viceCaptain : lineup.captain;
  const result: LineupResult = {
    players,
    substitutions,
    multipliers: [],
    points: 0,
    benchPoints: 0,
  };
  players.forEach((player, index) => {
    const captainMultiplier = chip === '3xc' ? 3 : 2;
    const isScoring = index < STARTER_COUNT || chip === 'bboost';
    const multiplier = Number(isScoring) * (player === captain ? captainMultiplier : 1);
    const points = scores.get(player) ?? 0;
    result.multipliers.push(multiplier);
    result.points += multiplier * points;
    if (!isScoring) result.benchPoints += points;
  });
  return result;
}
