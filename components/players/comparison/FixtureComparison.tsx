import type { ReactElement } from 'react';

import { describeFixtures } from '@/components/fixtures/describeFixtures';
import { SectionFallback } from '@/components/shell/SectionFallback';
import { Card } from '@/components/ui/Card';
import { describeDifficulties, DifficultyCell } from '@/components/ui/DifficultyCell';
import { useClubSchedule } from '@/hooks/useClubSchedule';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useGame } from '@/hooks/useGame';
import { useSeasonFixturesQuery } from '@/hooks/useGameQueries';
import { listClubFixtures } from '@/lib/domain/fixtures/clubSchedule';
import type { Player } from '@/types/player';

import { ComparisonRow } from './ComparisonRow';

const CELL_HEIGHT = 36;
const SKELETON_HEIGHT = 220;

interface FixtureComparisonProps {
  players: readonly Player[];
  gameweekIds: readonly number[];
}

export function FixtureComparison({ players, gameweekIds }: FixtureComparisonProps): ReactElement {
  const game = useGame();
  const status = useDataStatus([useSeasonFixturesQuery()]);
  const schedule = useClubSchedule();
  if (!schedule)
    return <SectionFallback status={status} subject="Fixtures" skeletonHeight={SKELETON_HEIGHT} />;

  return (
    <Card isPadded={false}>
      {gameweekIds.map((gameweek) => {
        const label = `Gameweek ${gameweek}`;
        const cells = players.map((player) => ({
          player,
          fixtures: describeFixtures(game, listClubFixtures(schedule, player.clubId, gameweek)),
        }));
        const spokenCells = cells.map(
          ({ player, fixtures }) => `${player.name}: ${describeDifficulties(fixtures)}`,
        );
        return (
          <ComparisonRow
            key={gameweek}
            label={label}
            accessibilityLabel={[label, ...spokenCells].join('. ')}
          >
            {cells.map(({ player, fixtures }) => (
              <DifficultyCell
                key={player.id}
                fixtures={fixtures}
                height={CELL_HEIGHT}
                isNumberVisible
              />
            ))}
          </ComparisonRow>
        );
      })}
    </Card>
  );
}
