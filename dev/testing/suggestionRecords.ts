import fc from 'fast-check';

import { evaluatePlan, PLAN_GAMEWEEK_COUNT } from '@/lib/domain/plans/evaluatePlan';
import { createMove } from '@/lib/domain/plans/planEdits';
import { calculatePlanPoints } from '@/lib/domain/plans/planOutlook';
import { findStepProblem } from '@/lib/domain/plans/planProblems';
import type { SquadState } from '@/lib/domain/squad/squadState';
import type { SuggestionRequest } from '@/lib/domain/suggestions/planSearch';
import type { Move } from '@/types/plan';
import type { Player, Position } from '@/types/player';
import { POINTS_SOURCES, type PointsBySource, type Projections } from '@/types/projection';

import { createGame, createPlayer, createSquadPlayers } from './records';

export interface PlayerSpec extends Partial<Player> {
  id: number;
  /** The same in every gameweek, or one value per gameweek. */
  points?: number | number[];
  sellPriceTenths?: number;
}

interface RequestOptions extends Partial<
  Pick<SuggestionRequest, 'chip' | 'retainedIds' | 'excludedIds'>
> {
  /** Ids 1 to 15 override squad members. Any other id is a player on the market. */
  players?: PlayerSpec[];
  state?: Partial<SquadState>;
}

const LAST_GAMEWEEK = 38;
const MARKET_POSITIONS = 'GK GK DEF DEF DEF DEF MID MID MID MID FWD FWD FWD'.split(' ');
const NO_POINTS = Object.fromEntries(POINTS_SOURCES.map((source) => [source, 0])) as PointsBySource;

function createProjections(specs: PlayerSpec[], firstGameweek: number): Projections {
  const length = Math.min(PLAN_GAMEWEEK_COUNT, LAST_GAMEWEEK + 1 - firstGameweek);
  const gameweekIds = Array.from({ length }, (_, index) => firstGameweek + index);
  const rows = specs.map(({ id, points = 4 }) => {
    const gameweeks = gameweekIds.map((gameweek, index) => {
      const expectedPoints = typeof points === 'number' ? points : (points[index] ?? 0);
      const pointsBySource = { ...NO_POINTS, minutes: expectedPoints };
      return { gameweek, fixtureCount: 1, expectedMinutes: 90, expectedPoints, pointsBySource };
    });
    const totalPoints = gameweeks.reduce((sum, row) => sum + row.expectedPoints, 0);
    return { playerId: id, gameweeks, totalPoints };
  });
  return {
    gameweekIds,
    byPlayerId: new Map(rows.map((row) => [row.playerId, row])),
    model: { ratingsByClubId: new Map(), playersById: new Map() },
  };
}

/**
 * A request for gameweek 10 with 1 free transfer and an empty bank. The squad is that of
 * `createSquadPlayers`. Unless overridden, a player costs 50 and scores 4, but members 12 to 15
 * score 0 and member 10, the captain, scores 12.
 */
export function createSuggestionRequest({
  players = [],
  state,
  ...overrides
}: RequestOptions = {}): SuggestionRequest {
  const memberSpecs = createSquadPlayers().map((player) => ({
    ...player,
    points: player.id === 10 ? 12 : player.id >= 12 ? 0 : 4,
    ...players.find(({ id }) => id === player.id),
  }));
  const marketSpecs = players
    .filter(({ id }) => id > memberSpecs.length)
    .map((spec) => ({ clubId: 20, ...spec }));
  const specs = [...memberSpecs, ...marketSpecs];
  const members = memberSpecs.map(({ id, priceTenths, sellPriceTenths = priceTenths }) => ({
    playerId: id,
    slot: id,
    isCaptain: id === 10,
    isVice: id === 11,
    purchasePriceTenths: sellPriceTenths,
    sellPriceTenths,
  }));
  const { gameweek = 10, bankTenths = 0 } = state ?? {};

  return {
    game: createGame({ players: specs.map((spec) => createPlayer(spec)) }, gameweek - 1),
    projections: createProjections(specs, gameweek),
    state: {
      source: 'public',
      gameweek,
      members,
      bankTenths,
      openingSquad: { members, bankTenths },
      firstGameweek: 1,
      playedChips: [],
      freeTransferCount: 1,
      madeTransferCount: 0,
      activeChip: null,
      availableChips: ['wildcard', 'freehit'],
      ...state,
    },
    chip: null,
    retainedIds: [],
    excludedIds: [],
    ...overrides,
  };
}

function createPlayerArbitrary(id: number, position: Position): fc.Arbitrary<PlayerSpec> {
  const points = fc.noBias(fc.integer({ min: 0, max: 90 })).map((tenths) => tenths / 10);
  return fc
    .record({
      clubId: fc.noBias(fc.integer({ min: 1, max: 9 })),
      priceTenths: fc.noBias(fc.integer({ min: 40, max: 100 })),
      sellLossTenths: fc.integer({ min: 0, max: 4 }),
      isSelectable: fc.integer({ min: 0, max: 9 }).map((value) => value < 9),
      points: fc.array(points, { minLength: PLAN_GAMEWEEK_COUNT, maxLength: PLAN_GAMEWEEK_COUNT }),
    })
    .map(({ sellLossTenths, ...spec }) => ({
      ...spec,
      id,
      position,
      sellPriceTenths: spec.priceTenths - sellLossTenths,
    }));
}

/** 15 members and 13 other players from 9 clubs, so that the budget and the club limit both bind. */
export const playersArbitrary: fc.Arbitrary<PlayerSpec[]> = fc.tuple(
  ...[...createSquadPlayers().map(({ position }) => position), ...MARKET_POSITIONS].map(
    (position, index) => createPlayerArbitrary(index + 1, position as Position),
  ),
);

function listMoveSets(moves: readonly Move[], moveCount: number): Move[][] {
  if (moveCount === 0) return [[]];
  return moves.flatMap((move, index) =>
    listMoveSets(moves.slice(index + 1), moveCount - 1).map((otherMoves) => [move, ...otherMoves]),
  );
}

/**
 * The most points of any valid plan with `moveCount` moves for the next deadline and none after it,
 * found by evaluating each one in the planner. `-Infinity` when none is valid.
 */
export function searchExhaustively(
  { game, projections, state }: SuggestionRequest,
  moveCount: number,
): number {
  const memberIds = state.members.map(({ playerId }) => playerId);
  const moves = memberIds.flatMap((outId) =>
    game.players
      .filter(({ id }) => !memberIds.includes(id))
      .filter(({ position }) => position === game.playersById.get(outId)?.position)
      .map(({ id }) => ({ outId, inId: id })),
  );
  const totals = listMoveSets(moves, moveCount).map((moveSet) => {
    const plannedMoves = moveSet.map(({ outId, inId }) => createMove(game, outId, inId));
    const steps = evaluatePlan(game, state, [
      { gameweek: state.gameweek, chip: null, moves: plannedMoves },
    ]);
    return steps.some(findStepProblem) ? -Infinity : calculatePlanPoints(game, projections, steps);
  });
  return Math.max(...totals);
}
