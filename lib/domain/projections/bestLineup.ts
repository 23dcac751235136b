import {
  MIN_STARTER_COUNTS,
  STARTER_COUNT,
  type PositionCounts,
} from '@/lib/domain/squad/formation';
import { POSITIONS, type Position } from '@/types/player';

export interface LineupCandidate {
  playerId: number;
  position: Position;
  expectedPoints: number;
}

export interface BestLineup {
  /** In slot order: GK, DEF, MID, FWD. */
  starterIds: number[];
  /** The reserve goalkeeper, then the outfield players by descending expected points. */
  benchIds: number[];
  captainId: number;
  viceId: number;
  /** The starters' expected points, with the captain's counted twice. */
  totalPoints: number;
}

/** A 15-player squad's expected points, each position sorted in descending order. */
export type RankedPoints = Readonly<Record<Position, ArrayLike<number>>>;

export function rankPoints(squad: readonly Omit<LineupCandidate, 'playerId'>[]): RankedPoints {
  const listPoints = (position: Position): number[] =>
    squad
      .filter((player) => player.position === position)
      .map(({ expectedPoints }) => expectedPoints)
      .sort((a, b) => b - a);
  return {
    GK: listPoints('GK'),
    DEF: listPoints('DEF'),
    MID: listPoints('MID'),
    FWD: listPoints('FWD'),
  };
}

export function getCaptainPoints({ GK, DEF, MID, FWD }: RankedPoints): number {
  return Math.max(GK[0] ?? 0, DEF[0] ?? 0, MID[0] ?? 0, FWD[0] ?? 0);
}

/** Starts each position's minimum, then fills the other slots with the best outfield players. */
function selectFormation(ranked: RankedPoints): PositionCounts {
  let { GK, DEF, MID, FWD } = MIN_STARTER_COUNTS;
  while (GK + DEF + MID + FWD < STARTER_COUNT) {
    const defenderPoints = ranked.DEF[DEF] ?? -Infinity;
    const midfielderPoints = ranked.MID[MID] ?? -Infinity;
    const forwardPoints = ranked.FWD[FWD] ?? -Infinity;
    if (midfielderPoints >= defenderPoints && midfielderPoints >= forwardPoints) MID += 1;
    else if (forwardPoints >= defenderPoints) FWD += 1;
    else DEF += 1;
  }
  return { GK, DEF, MID, FWD };
}

function sumFirst(values: ArrayLike<number>, count: number): number {
  let sum = 0;
  for (let index = 0; index < count; index += 1) sum += values[index] ?? 0;
  return sum;
}

/** `BestLineup.totalPoints` without the lineup, for a search that evaluates many squads. */
export function calculateBestLineupPoints(ranked: RankedPoints): number {
  const { GK, DEF, MID, FWD } = ranked;
  const counts = selectFormation(ranked);
  return (
    sumFirst(GK, counts.GK) +
    sumFirst(DEF, counts.DEF) +
    sumFirst(MID, counts.MID) +
    sumFirst(FWD, counts.FWD) +
    getCaptainPoints(ranked)
  );
}

/** @param squad 15 players. Among equal expected points, the earlier player is preferred. */
export function selectBestLineup(squad: readonly LineupCandidate[]): BestLineup {
  const players = [...squad].sort((a, b) => b.expectedPoints - a.expectedPoints);
  const listPlayers = (position: Position): LineupCandidate[] =>
    players.filter((player) => player.position === position);
  const ranked = rankPoints(squad);

  const counts = selectFormation(ranked);
  const starters = POSITIONS.flatMap((position) =>
    listPlayers(position).slice(0, counts[position]),
  );
  const [captain, vice] = players.filter((player) => starters.includes(player));
  if (starters.length !== STARTER_COUNT || !captain || !vice) {
    throw new Error(
      `Invalid squad: expected ${STARTER_COUNT} eligible starters, received ${starters.length}`,
    );
  }
  const bench = players
    .filter((player) => !starters.includes(player))
    .sort((a, b) => Number(b.position === 'GK') - Number(a.position === 'GK'));

  return {
    starterIds: starters.map(({ playerId }) => playerId),
    benchIds: bench.map(({ playerId }) => playerId),
    captainId: captain.playerId,
    viceId: vice.playerId,
    totalPoints: calculateBestLineupPoints(ranked),
  };
}
