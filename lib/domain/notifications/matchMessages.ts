import { HOUR_MS } from '@/constants/time';
import { describeFeedEvent, isCorrection } from '@/lib/domain/feed/describeFeedEvent';
import { getLineKey } from '@/lib/domain/feed/feedLines';
import type { FeedObservation } from '@/lib/domain/feed/updateFeed';
import { formatMatchName } from '@/lib/domain/matches/formatMatch';
import { formatInteger, formatSignedNumber } from '@/lib/format/numbers';
import type { FeedEvent } from '@/types/feed';
import type { GameIndex } from '@/types/game';
import type { NotificationKind, PushMessage } from '@/types/notification';
import type { FollowedTeam } from '@/types/team';

/** An event that is detected later than this after its kick-off appears in the feed only. */
const MAX_TIME_SINCE_KICKOFF_MS = 4 * HOUR_MS;

const MESSAGE_KINDS: Partial<Record<FeedEvent['kind'], NotificationKind>> = {
  goals: 'goal',
  assists: 'assist',
  redCards: 'redCard',
};

/** One message for each recent goal, assist and red card among `newEvents`. */
export function listMatchMessages(
  newEvents: readonly FeedEvent[],
  { score, index, observedAtMs }: FeedObservation,
  game: GameIndex,
  team: FollowedTeam,
): PushMessage[] {
  const totals = `${team.teamName}: ${formatInteger(score.livePoints)} live, ${formatInteger(score.projectedPoints)} projected`;
  return newEvents.flatMap((event) => {
    const kind = MESSAGE_KINDS[event.kind];
    const fixture = index.fixturesById.get(event.fixtureId ?? 0);
    if (!kind || !fixture || isCorrection(event)) return [];
    if (observedAtMs - (fixture.kickoffMs ?? observedAtMs) > MAX_TIME_SINCE_KICKOFF_MS) return [];

    const effect =
      event.multiplier === 0 ? 'On your bench' : `${formatSignedNumber(event.points)} points`;
    return {
      // With the value and not the revision, so a goal that is removed and restored is sent once.
      id: `${game.season}:${getLineKey(event)}:${event.value}`,
      kind,
      title: describeFeedEvent(event, game),
      body: `${effect} · ${formatMatchName(game, fixture)}\n${totals}`,
      path: `/?teamId=${encodeURIComponent(team.id)}&view=feed`,
    };
  });
}
