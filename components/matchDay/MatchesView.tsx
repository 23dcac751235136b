import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { FadeIn } from '@/components/ui/FadeIn';
import { useNowMs } from '@/hooks/useNowMs';
import { isFixtureLive } from '@/lib/domain/game/fixtureState';
import { listFixturePicks, listMatches } from '@/lib/domain/matches/matchList';
import { toggleId } from '@/lib/domain/toggleId';
import type { GameweekScore, ScoreIndex } from '@/types/score';

import { MatchCard } from './MatchCard';
import { MatchDetailsPanel } from './MatchDetailsPanel';

interface MatchesViewProps {
  index: ScoreIndex;
  score: GameweekScore | null;
  isConfirmed: boolean;
}

export function MatchesView({ index, score, isConfirmed }: MatchesViewProps): ReactElement {
  const nowMs = useNowMs();
  const picks = score?.picks ?? [];
  const fixtures = listMatches(index, picks);
  const [expandedIds, setExpandedIds] = useState(() =>
    fixtures
      .filter(isFixtureLive)
      .slice(0, 1)
      .map(({ id }) => id),
  );

  function toggleFixture(fixtureId: number): void {
    setExpandedIds((ids) => toggleId(ids, fixtureId));
  }

  if (fixtures.length === 0) {
    return (
      <EmptyState
        icon="calendar-xmark"
        title="No matches"
        message={`No matches are scheduled in Gameweek ${index.gameweek}.`}
      />
    );
  }
  return (
    <>
      {fixtures.map((fixture, fixtureIndex) => {
        const fixturePicks = listFixturePicks(picks, fixture.id);
        return (
          <FadeIn key={fixture.id} index={fixtureIndex}>
            <MatchCard
              fixture={fixture}
              picks={fixturePicks}
              nowMs={nowMs}
              isExpanded={expandedIds.includes(fixture.id)}
              onToggle={() => toggleFixture(fixture.id)}
            >
              <MatchDetailsPanel
                fixture={fixture}
                index={index}
                picks={fixturePicks}
                isConfirmed={isConfirmed}
              />
            </MatchCard>
          </FadeIn>
        );
      })}
    </>
  );
}
