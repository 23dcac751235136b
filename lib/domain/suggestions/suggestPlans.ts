import { evaluatePlan, type StepEvaluation } from '@/lib/domain/plans/evaluatePlan';
import { createMove } from '@/lib/domain/plans/planEdits';
import { calculatePlanPoints } from '@/lib/domain/plans/planOutlook';
import type { TransferChip } from '@/lib/domain/squad/chips';
import { countRemainingFreeTransfers, MAX_TRANSFER_COUNT } from '@/lib/domain/squad/freeTransfers';
import type { Task } from '@/lib/tasks/runInSlices';
import type { Move } from '@/types/plan';

import { completeBestPlan, OPTION_COUNT, startPlan, type PartialPlan } from './beamSearch';
import { omitCandidates, type CandidateSquad } from './candidates';
import { mapProgress } from './mapProgress';
import { createPlanSearch, type PlanSearch, type SuggestionRequest } from './planSearch';
import { rebuildSquad } from './rebuildSquad';
import { listTransferOptions } from './transferOptions';
import { scoreSquad } from './vacancyModel';

interface SuggestionStep {
  gameweek: number;
  chip: TransferChip | null;
  moves: Move[];
}

export interface Suggestion {
  /** One per gameweek from the next deadline. */
  steps: SuggestionStep[];
  evaluations: StepEvaluation[];
  /** Net of points costs. */
  expectedPoints: number;
  /** Against the baseline. */
  expectedPointsGain: number;
  /** The best plan that makes no move and plays no chip for the next deadline. */
  isBaseline: boolean;
}

const MAX_PLAN_COUNT = 3;
/** This share of a plan's purchases for the next deadline is excluded from the plans after it. */
const KEY_PURCHASE_FRACTION = 1 / 3;

/** The squads worth considering for the next deadline. */
function* listFirstSquads(
  search: PlanSearch,
  plannedChip: TransferChip | null,
): Task<CandidateSquad[]> {
  const { state, squad, pool, retainedIds } = search;
  const chip = state.activeChip ?? plannedChip;
  const gameweeks = Array.from(
    { length: chip === 'freehit' ? 1 : search.gameweekCount },
    (_, index) => ({ index, chip: index === 0 ? chip : null }),
  );
  const freeTransferCount = countRemainingFreeTransfers({
    freeTransferCount: state.freeTransferCount,
    transferCount: state.madeTransferCount,
    chip,
  });
  const minPoints = scoreSquad(squad.players, gameweeks);

  if (freeTransferCount === null) {
    const rebuiltSquad = yield* rebuildSquad({ squad, pool, retainedIds, gameweeks });
    return rebuiltSquad && scoreSquad(rebuiltSquad.players, gameweeks) > minPoints
      ? [rebuiltSquad]
      : [];
  }
  const maxMoveCount = Math.min(
    Math.max(2, freeTransferCount + 1),
    MAX_TRANSFER_COUNT - state.madeTransferCount,
  );
  const moveSearch = {
    squad,
    pool,
    retainedIds,
    gameweeks,
    minPoints,
    maxResultCount: OPTION_COUNT,
  };
  return yield* listTransferOptions(moveSearch, maxMoveCount, 0);
}

function* findBestPlan(
  search: PlanSearch,
  plannedChip: TransferChip | null,
): Task<PartialPlan | undefined> {
  const chip = search.state.activeChip ?? plannedChip;
  const squads = yield* mapProgress(listFirstSquads(search, plannedChip), () => 0);
  return yield* completeBestPlan(
    search,
    squads.map((squad) => startPlan(search, squad, chip)),
  );
}

function listKeyPurchaseIds({ projections }: SuggestionRequest, plan: PartialPlan): number[] {
  const getPoints = (playerId: number): number =>
    projections.byPlayerId.get(playerId)?.totalPoints ?? 0;
  const purchaseIds = (plan.movesByGameweek[0] ?? []).map(({ inId }) => inId);
  return purchaseIds
    .sort((first, second) => getPoints(second) - getPoints(first))
    .slice(0, Math.ceil(purchaseIds.length * KEY_PURCHASE_FRACTION));
}

/** Scores `plan` with the planner's own functions, so that both show the same total. */
function createSuggestion(
  { game, projections, state }: SuggestionRequest,
  plan: PartialPlan,
  chip: TransferChip | null,
): Pick<Suggestion, 'steps' | 'evaluations' | 'expectedPoints'> {
  const steps = plan.movesByGameweek.map((moves, index) => ({
    gameweek: state.gameweek + index,
    chip: index === 0 ? chip : null,
    moves,
  }));
  const evaluations = evaluatePlan(
    game,
    state,
    steps.map((step) => ({
      ...step,
      moves: step.moves.map(({ outId, inId }) => createMove(game, outId, inId)),
    })),
  );
  return {
    steps,
    evaluations,
    expectedPoints: calculatePlanPoints(game, projections, evaluations),
  };
}

/**
 * Up to three plans and the baseline, by descending expected points. The baseline wins a tie. Empty
 * when `projections` does not begin at `state.gameweek`, which means that its deadline has passed.
 */
export function* suggestPlans(request: SuggestionRequest): Task<Suggestion[]> {
  const { projections, state, chip } = request;
  if (projections.gameweekIds[0] !== state.gameweek) return [];
  const getProgress = (searchIndex: number) => (progress: number) =>
    (searchIndex + progress) / (MAX_PLAN_COUNT + 1);

  let search = createPlanSearch(request);
  yield 0;
  const unchangedPlan = startPlan(search, search.squad, state.activeChip);
  const baselinePlan = yield* mapProgress(
    completeBestPlan(search, [unchangedPlan]),
    getProgress(0),
  );
  const baseline = createSuggestion(request, baselinePlan ?? unchangedPlan, null);
  const suggestions = [{ ...baseline, expectedPointsGain: 0, isBaseline: true }];

  for (let searchIndex = 1; searchIndex <= MAX_PLAN_COUNT; searchIndex += 1) {
    const plan = yield* mapProgress(findBestPlan(search, chip), getProgress(searchIndex));
    if (!plan) break;
    const suggestion = createSuggestion(request, plan, chip);
    const expectedPointsGain = suggestion.expectedPoints - baseline.expectedPoints;
    suggestions.push({ ...suggestion, expectedPointsGain, isBaseline: false });
    search = {
      ...search,
      pool: omitCandidates(search.pool, new Set(listKeyPurchaseIds(request, plan))),
    };
  }
  return suggestions.sort((a, b) => b.expectedPoints - a.expectedPoints);
}
