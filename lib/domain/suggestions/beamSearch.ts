import {
  calculateTransferPointsCost,
  countRemainingFreeTransfers,
  rollOverFreeTransfers,
} from '@/lib/domain/squad/freeTransfers';
import type { Task } from '@/lib/tasks/runInSlices';
import type { ChipName } from '@/types/game';
import type { Move } from '@/types/plan';

import { POINTS_TOLERANCE } from './bestMoves';
import { createShortlist, listMoves, type CandidatePool, type CandidateSquad } from './candidates';
import { mapProgress } from './mapProgress';
import type { PlanSearch } from './planSearch';
import { listTransferOptions, MIN_MOVE_GAIN } from './transferOptions';
import { scoreSquad, type SearchGameweek } from './vacancyModel';

/** A plan whose moves are decided up to some gameweek. */
export interface PartialPlan {
  movesByGameweek: Move[][];
  /** With which the next undecided gameweek starts. */
  squad: CandidateSquad;
  freeTransferCount: number;
  transferPointsCost: number;
  /** Of the decided gameweeks, net of `transferPointsCost`. */
  decidedPoints: number;
  /** Of the undecided gameweeks, if no further move is made. */
  remainingPoints: number;
}

const BEAM_WIDTH = 6;
/** Per number of moves, for each plan in the beam. */
export const OPTION_COUNT = 3;
/** Keeps plans that save transfers in the beam, although they trail until they spend them. */
const MAX_PLANS_PER_GROUP = 2;
/** The assumed gain per undecided gameweek from one free transfer. It only orders the beam. */
const FREE_TRANSFER_POINTS = 1;

function listGameweeksFrom({ gameweekCount }: PlanSearch, firstIndex: number): SearchGameweek[] {
  return Array.from({ length: gameweekCount - firstIndex }, (_, offset) => ({
    index: firstIndex + offset,
    chip: null,
  }));
}

/** The plan that changes to `squad` for the next deadline. */
export function startPlan(
  search: PlanSearch,
  squad: CandidateSquad,
  chip: ChipName | null,
): PartialPlan {
  const { freeTransferCount, madeTransferCount } = search.state;
  const moves = listMoves(search.squad, squad);
  const usage = { freeTransferCount, transferCount: madeTransferCount, chip };
  const transferPointsCost = calculateTransferPointsCost(
    countRemainingFreeTransfers(usage),
    moves.length,
  );
  const followingSquad = chip === 'freehit' ? search.openingSquad : squad;
  return {
    movesByGameweek: [moves],
    squad: followingSquad,
    freeTransferCount: rollOverFreeTransfers({
      ...usage,
      transferCount: madeTransferCount + moves.length,
    }),
    transferPointsCost,
    decidedPoints: scoreSquad(squad.players, [{ index: 0, chip }]) - transferPointsCost,
    remainingPoints: scoreSquad(followingSquad.players, listGameweeksFrom(search, 1)),
  };
}

function extendPlan(
  plan: PartialPlan,
  squad: CandidateSquad,
  remainingPoints: number,
): PartialPlan {
  const moves = listMoves(plan.squad, squad);
  const points = scoreSquad(squad.players, [{ index: plan.movesByGameweek.length, chip: null }]);
  return {
    movesByGameweek: [...plan.movesByGameweek, moves],
    squad,
    freeTransferCount: rollOverFreeTransfers({
      freeTransferCount: plan.freeTransferCount,
      transferCount: moves.length,
      chip: null,
    }),
    transferPointsCost: plan.transferPointsCost,
    decidedPoints: plan.decidedPoints + points,
    remainingPoints: remainingPoints - points,
  };
}

/** The ways to continue `plan` for one gameweek with free transfers, beginning with no move. */
function* expandPlan(
  search: PlanSearch,
  pool: CandidatePool,
  plan: PartialPlan,
): Task<PartialPlan[]> {
  const moveSearch = {
    squad: plan.squad,
    pool,
    retainedIds: search.retainedIds,
    gameweeks: listGameweeksFrom(search, plan.movesByGameweek.length),
    minPoints: plan.remainingPoints + MIN_MOVE_GAIN,
    maxResultCount: OPTION_COUNT,
  };
  const options = yield* listTransferOptions(moveSearch, plan.freeTransferCount, MIN_MOVE_GAIN);
  yield 1;
  return [
    extendPlan(plan, plan.squad, plan.remainingPoints),
    ...options.map((option) => extendPlan(plan, option, option.points)),
  ];
}

function getTotalPoints({ decidedPoints, remainingPoints }: PartialPlan): number {
  return decidedPoints + remainingPoints;
}

/** The plan with the most points so far, then the most promising others. */
function selectBeam(plans: readonly PartialPlan[], undecidedCount: number): PartialPlan[] {
  // The tolerance ranks the plan with fewer moves first among plans with equal points.
  const freeTransferPoints = FREE_TRANSFER_POINTS * undecidedCount + POINTS_TOLERANCE;
  const estimatePoints = (plan: PartialPlan): number =>
    getTotalPoints(plan) + freeTransferPoints * plan.freeTransferCount;
  const rankedPlans = [...plans].sort((a, b) => estimatePoints(b) - estimatePoints(a));
  const maxPoints = Math.max(...plans.map(getTotalPoints));
  const beam = rankedPlans
    .filter((plan) => getTotalPoints(plan) >= maxPoints - POINTS_TOLERANCE)
    .slice(0, 1);

  for (const plan of rankedPlans) {
    const group = beam.filter(
      (other) =>
        other.freeTransferCount === plan.freeTransferCount &&
        other.transferPointsCost === plan.transferPointsCost,
    );
    const isDuplicate = group.some((other) => listMoves(other.squad, plan.squad).length === 0);
    if (group.length < MAX_PLANS_PER_GROUP && !isDuplicate) beam.push(plan);
    if (beam.length === BEAM_WIDTH) break;
  }
  return beam;
}

/** The best completion of any of `startedPlans`; undefined when there is none. */
export function* completeBestPlan(
  search: PlanSearch,
  startedPlans: readonly PartialPlan[],
): Task<PartialPlan | undefined> {
  const laterCount = search.gameweekCount - 1;
  let beam = selectBeam(startedPlans, laterCount);

  for (let index = 1; index <= laterCount; index += 1) {
    const pool = createShortlist(search.pool, index);
    const plans: PartialPlan[] = [];
    for (const [planIndex, plan] of beam.entries()) {
      const progress = (index - 1 + planIndex / beam.length) / laterCount;
      plans.push(...(yield* mapProgress(expandPlan(search, pool, plan), () => progress)));
    }
    beam = selectBeam(plans, laterCount - index);
  }
  return beam[0];
}
