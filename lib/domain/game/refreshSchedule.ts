import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Fixture } from '@/types/fixture';
import type { GameIndex, GameweekStatus } from '@/types/game';

import { isFixtureLive } from './fixtureState';
import {
  DEADLINE_TO_KICKOFF_MS,
  findNextGameweek,
  hasNextDeadlinePassed,
  isGameweekConfirmed,
} from './gameweeks';

/** Covers a delayed kick-off, and the minutes by which points lag behind the final whistle. */
const MATCH_WINDOW_MS = 3 * HOUR_MS;
/** New prices reach the bootstrap some minutes after the price change. */
const PRICE_UPDATE_WINDOW_MS = 30 * MINUTE_MS;

export interface CurrentGameState {
  game: GameIndex;
  status: GameweekStatus | undefined;
  /** The fixtures of the current gameweek. */
  fixtures: readonly Fixture[];
}

export type AwaitedData = 'game' | 'status' | 'scores' | 'picks';

function isInMatchWindow({ kickoffMs }: Fixture, nowMs: number): boolean {
  return kickoffMs !== null && kickoffMs <= nowMs && nowMs < kickoffMs + MATCH_WINDOW_MS;
}

/** True while a match is live, and from a kick-off time until the service reports the start. */
export function isPollingDue(fixtures: readonly Fixture[], nowMs: number): boolean {
  return fixtures.some(
    (fixture) => isFixtureLive(fixture) || (!fixture.hasStarted && isInMatchWindow(fixture, nowMs)),
  );
}

function isGameOutdated({ game, status }: CurrentGameState, nowMs: number): boolean {
  const current = game.currentGameweek;
  const hasNewGameweek = (status?.gameweek ?? 0) > (current?.id ?? 0);
  const hasNewPrices = game.priceChangeTimesMs.some(
    (timeMs) => timeMs <= nowMs && game.generatedAtMs < timeMs + PRICE_UPDATE_WINDOW_MS,
  );
  const nextDeadlineMs = findNextGameweek(game)?.deadlineMs ?? Infinity;
  // `event-status/` can fail, or stay stale, while the bootstrap has moved on.
  const isNewGameweekOverdue = nextDeadlineMs + DEADLINE_TO_KICKOFF_MS <= nowMs;
  return hasNewGameweek || hasNewPrices || isNewGameweekOverdue;
}

/** What is expected to change soon while no match is live. */
export function listAwaitedData(state: CurrentGameState, nowMs: number): AwaitedData[] {
  const { game, status, fixtures } = state;
  const current = game.currentGameweek;
  const isConfirmed = current !== null && isGameweekConfirmed(current, status);
  const isConfirmationDue =
    current !== null && !isConfirmed && fixtures.every(({ hasEnded }) => hasEnded);

  const awaitedData: AwaitedData[] = [];
  if (isGameOutdated(state, nowMs)) awaitedData.push('game');
  if (isConfirmationDue || hasNextDeadlinePassed(game, nowMs)) awaitedData.push('status');
  // A cache can still hold the provisional copy when confirmation is first reported.
  const hasProvisionalCopy = isConfirmed && fixtures.some((fixture) => !fixture.isConfirmed);
  if (hasProvisionalCopy || fixtures.some((fixture) => isInMatchWindow(fixture, nowMs)))
    awaitedData.push('scores');
  if (isConfirmed || !fixtures.some(({ hasStarted }) => hasStarted)) awaitedData.push('picks');
  return awaitedData;
}
