import type { ReactElement } from 'react';

import { FadeIn } from '@/components/ui/FadeIn';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useGame } from '@/hooks/useGame';
import type { ClubSchedule } from '@/lib/domain/fixtures/clubSchedule';
import type { StepEvaluation } from '@/lib/domain/plans/evaluatePlan';
import { countBlanksAndDoubles, listSquadPlayers } from '@/lib/domain/plans/planOutlook';
import { hasPlayer } from '@/lib/domain/squad/squadState';
import { POSITIONS } from '@/types/player';

import { describeFixtureCounts } from './describePlan';
import { SquadRow } from './SquadRow';
import { listFixtureGameweeks } from './upcomingFixtures';

interface SquadListProps {
  step: StepEvaluation;
  schedule: ClubSchedule | undefined;
  isLocked: boolean;
  onRemove: (playerId: number) => void;
}

export function SquadList({ step, schedule, isLocked, onRemove }: SquadListProps): ReactElement {
  const game = useGame();
  const players = listSquadPlayers(game, step);
  const gameweekIds = listFixtureGameweeks(game, step.gameweek);
  const sellPrices = new Map(
    step.squad.members.map(({ playerId, sellPriceTenths }) => [playerId, sellPriceTenths]),
  );

  return (
    <>
      <SectionHeader
        label={`GW ${step.gameweek} squad`}
        trailingText={
          schedule && describeFixtureCounts(countBlanksAndDoubles(game, schedule, step))
        }
      />
      {POSITIONS.map((position, index) => (
        <FadeIn key={position} index={index}>
          <RowGroup>
            {players
              .filter((player) => player.position === position)
              .map((player) => (
                <SquadRow
                  key={player.id}
                  player={player}
                  sellPriceTenths={sellPrices.get(player.id) ?? player.priceTenths}
                  schedule={schedule}
                  gameweekIds={gameweekIds}
                  isNew={!hasPlayer(step.openingState, player.id)}
                  isRemoved={step.vacantIds.includes(player.id)}
                  isLocked={isLocked}
                  onRemove={() => onRemove(player.id)}
                />
              ))}
          </RowGroup>
        </FadeIn>
      ))}
    </>
  );
}
