import { resolveLineupChip } from '@/lib/domain/lineup/editedTeam';
import { createLineup, hasSamePlayers } from '@/lib/domain/lineup/lineup';
import { isTransferChip } from '@/lib/domain/squad/chips';
import { isOpenForChanges } from '@/lib/domain/submissions/submissionRules';
import { reviewTransfers } from '@/lib/domain/submissions/transferReview';
import { getGameIndex } from '@/lib/queries/derivedData';
import { reloadMyTeam } from '@/lib/queries/managerQueries';
import type { GameIndex } from '@/types/game';
import type { ChipChoice, Lineup } from '@/types/lineup';
import type { MyTeam } from '@/types/myTeam';
import type { TransferQuote } from '@/types/submission';

import type { ActionResult } from './actionResult';
import { runManagerAction } from './runManagerAction';
import { sendSubmission, type ActionContext } from './sendSubmission';

/** The current game and team; null when the deadline of `gameweek` has passed. */
async function loadOpenState(
  { runtime, team }: ActionContext,
  gameweek: number,
  loadGame: 'fetchFresh' | 'fetchIfStale',
): Promise<{ game: GameIndex; myTeam: MyTeam } | null> {
  const [game, myTeam] = await Promise.all([
    runtime.serverData[loadGame](runtime.queries.getGameQuery()),
    reloadMyTeam(runtime, team, gameweek),
  ]);
  const gameIndex = getGameIndex(game);
  // Checked last, because the `my-team/` response corrects the clock.
  const isOpen = isOpenForChanges(gameIndex, gameweek, runtime.clock.getNowMs());
  return isOpen ? { game: gameIndex, myTeam } : null;
}

/** @param lineup A valid lineup, as the screen shows it. */
export function saveLineup(
  context: ActionContext,
  gameweek: number,
  lineup: Lineup,
  chipChoice: ChipChoice,
): Promise<ActionResult | null> {
  return runManagerAction(context, { kind: 'lineup', gameweek }, async () => {
    const state = await loadOpenState(context, gameweek, 'fetchIfStale');
    if (!state) return { kind: 'deadlinePassed' };
    const { game, myTeam } = state;

    const chip = resolveLineupChip(chipChoice, myTeam.activeChip);
    const hasChipConflict = chip !== null && isTransferChip(myTeam.activeChip);
    if (hasChipConflict || !hasSamePlayers(lineup, createLineup(game, myTeam.picks)))
      return { kind: 'teamChanged' };
    return sendSubmission({ ...context, game }, { kind: 'lineup', gameweek, lineup, chip });
  });
}

/** Reloads the team and the prices, and returns the transfers for confirmation. Sends no POST. */
export function prepareTransfers(
  context: ActionContext,
  shownQuote: TransferQuote,
): Promise<ActionResult | null> {
  const { gameweek } = shownQuote;
  return runManagerAction(context, { kind: 'transfers', gameweek }, async () => {
    const state = await loadOpenState(context, gameweek, 'fetchFresh');
    if (!state) return { kind: 'deadlinePassed' };
    const { game, myTeam } = state;
    return { kind: 'review', review: reviewTransfers(game, myTeam, shownQuote) };
  });
}

/** Sends exactly `quote`, unless one of its figures has changed while the user was reading it. */
export function submitTransfers(
  context: ActionContext,
  quote: TransferQuote,
): Promise<ActionResult | null> {
  const { gameweek } = quote;
  return runManagerAction(context, { kind: 'transfers', gameweek }, async () => {
    const state = await loadOpenState(context, gameweek, 'fetchIfStale');
    if (!state) return { kind: 'deadlinePassed' };
    const { game, myTeam } = state;

    const review = reviewTransfers(game, myTeam, quote);
    if (review.error || review.changes.length > 0) return { kind: 'outdated', quote };
    return sendSubmission({ ...context, game }, { ...review.quote, kind: 'transfers' });
  });
}
