import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { FadeIn } from '@/components/ui/FadeIn';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFeedEvents } from '@/hooks/matchDay/useFeedEvents';
import { useGame } from '@/hooks/useGame';
import { useNowMs } from '@/hooks/useNowMs';
import { describeFeedEvent, isCorrection } from '@/lib/domain/feed/describeFeedEvent';
import { formatMatchName } from '@/lib/domain/matches/formatMatch';
import { sumPoints } from '@/lib/domain/sums';
import { formatRelativeTime } from '@/lib/format/times';
import type { FeedEvent } from '@/types/feed';
import type { GameweekScore, ScoreIndex } from '@/types/score';

import { FeedRow } from './FeedRow';

/** These can still change until the gameweek is confirmed. */
const ESTIMATED_KINDS: readonly FeedEvent['kind'][] = ['bonus', 'substitution', 'captaincy'];

interface FeedViewProps {
  score: GameweekScore;
  index: ScoreIndex;
  isConfirmed: boolean;
}

export function FeedView({ score, index, isConfirmed }: FeedViewProps): ReactElement {
  const game = useGame();
  const nowMs = useNowMs();
  const events = useFeedEvents(score, index);
  const isEstimate = ({ kind }: FeedEvent): boolean =>
    !isConfirmed && ESTIMATED_KINDS.includes(kind);

  function describeContext(event: FeedEvent): string {
    const { kind, multiplier, timeMs } = event;
    const fixture = index.fixturesById.get(event.fixtureId ?? 0);
    return [
      isCorrection(event) && 'Correction',
      kind === 'substitution' && 'Auto-sub',
      fixture && formatMatchName(game, fixture),
      multiplier > 1 && `Captain ×${multiplier}`,
      multiplier === 0 && 'On your bench',
      isEstimate(event) && 'Estimate',
      timeMs !== null && formatRelativeTime(timeMs, nowMs),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  if (events.length === 0) {
    return (
      <EmptyState
        icon="bolt"
        title="Nothing yet"
        message="Goals, assists, cards and bonus changes appear here once your players kick off."
      />
    );
  }
  const rows = events.map((event, eventIndex) => (
    <FadeIn key={event.id} index={events.length - 1 - eventIndex}>
      <FeedRow
        playerId={event.playerId}
        kind={event.kind}
        title={describeFeedEvent(event, game)}
        subtitle={describeContext(event)}
        points={event.points}
        totalPoints={sumPoints(events.slice(0, eventIndex + 1))}
        isEstimate={isEstimate(event)}
        isFirst={eventIndex === events.length - 1}
        isLast={eventIndex === 0}
      />
    </FadeIn>
  ));
  return (
    <>
      <SectionHeader
        label="Newest first"
        trailingText={isConfirmed ? 'Points · Total' : 'Points · Projected'}
      />
      <View>{rows.reverse()}</View>
      {events.some(({ timeMs }) => timeMs === null) && (
        <AppText variant="micro" tone="muted" align="center">
          Changes without a time happened between Armband’s updates. They are listed by kick-off.
        </AppText>
      )}
    </>
  );
}
