import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { DataFallback } from '@/components/shell/DataFallback';
import { openPlayerDetail } from '@/components/shell/navigation';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Stat } from '@/components/ui/Stat';
import { StatRow } from '@/components/ui/StatRow';
import { Tag } from '@/components/ui/Tag';
import type { StatusTone } from '@/constants/colorThemes';
import { SIZES } from '@/constants/tokens';
import { useProjections } from '@/hooks/advice/useProjections';
import type { LineupEditor } from '@/hooks/lineup/useLineupEditor';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useGame } from '@/hooks/useGame';
import { useSeasonFixturesQuery } from '@/hooks/useGameQueries';
import { listPlayers } from '@/lib/domain/game/gameIndex';
import { listBenchIds } from '@/lib/domain/lineup/lineup';
import { adviseLineup, type LineupAdvice } from '@/lib/domain/lineup/lineupAdvice';
import { getExpectedPoints } from '@/lib/domain/projections/projections';
import { formatDecimal, formatSignedNumber } from '@/lib/format/numbers';

import { describeFormation } from './describeLineup';

/** Proposes the lineup with the most expected points, as an unsaved edit. */
export function BestLineupSheet({
  editor,
  onClose,
}: {
  editor: LineupEditor;
  onClose: () => void;
}): ReactElement {
  const game = useGame();
  const isFocused = useIsFocused();
  const projections = useProjections();
  const status = useDataStatus([useSeasonFixturesQuery()]);
  const { gameweek } = editor.state;
  const getPoints =
    projections &&
    ((playerId: number): number => getExpectedPoints(projections, playerId, gameweek));
  const advice = getPoints && adviseLineup(game, editor.lineup, editor.chip, getPoints);

  function applyAdvice(): void {
    if (advice) editor.setLineup(advice.lineup);
    onClose();
  }

  return (
    <Sheet
      isOpen={isFocused}
      onClose={onClose}
      overline={`Gameweek ${gameweek} estimate`}
      title="Best XI"
      footer={
        advice?.hasChanges ? <Button label="Use this lineup" onPress={applyAdvice} /> : undefined
      }
    >
      {advice ? (
        <AdviceSummary advice={advice} getPoints={getPoints} />
      ) : (
        <DataFallback status={status} skeleton={<SkeletonList rowCount={4} />} />
      )}
    </Sheet>
  );
}

function AdviceSummary({
  advice,
  getPoints,
}: {
  advice: LineupAdvice;
  getPoints: (playerId: number) => number;
}): ReactElement {
  const game = useGame();
  const { lineup, hasChanges, bestPoints, currentPoints } = advice;
  const benchNames = listPlayers(game, listBenchIds(lineup).slice(1)).map(
    ({ name }, index) => `${index + 1} ${name}`,
  );

  function renderRows(playerIds: number[], label: string, tone: StatusTone): ReactElement[] {
    return listPlayers(game, playerIds).map((player) => (
      <ListRow
        key={`${label}-${player.id}`}
        title={player.name}
        accessibilityLabel={`${player.name}, ${label}, ${formatDecimal(getPoints(player.id), 1)} expected points`}
        hasChevron={false}
        onPress={() => openPlayerDetail(player.id)}
        leading={<PlayerShirt player={player} size={SIZES.shirtSmall} />}
        trailing={
          <>
            <Tag label={label} tone={tone} />
            <AppText variant="number" tone="warning">
              {formatDecimal(getPoints(player.id), 1)}
            </AppText>
          </>
        }
      />
    ));
  }

  return (
    <>
      <Card footer={<NoticeBar variant="strip" message="Expected points are estimates" />}>
        <StatRow>
          <Stat label="Formation" value={describeFormation(game, lineup)} />
          <Stat label="Expected" value={formatDecimal(bestPoints, 1)} tone="warning" />
          <Stat
            label="Gain"
            value={formatSignedNumber(bestPoints - currentPoints, 1)}
            tone="warning"
            align="right"
          />
        </StatRow>
      </Card>
      {!hasChanges && (
        <NoticeBar tone="positive" icon="circle-check" message="You already have the best lineup" />
      )}
      <RowGroup>
        {renderRows(advice.promotedIds, 'Start', 'positive')}
        {renderRows(advice.benchedIds, 'Bench', 'error')}
        {renderRows([lineup.captainId], 'Captain', 'neutral')}
        {renderRows([lineup.viceId], 'Vice-captain', 'neutral')}
        <ListRow title="Bench order" subtitle={benchNames.join(' · ')} />
      </RowGroup>
    </>
  );
}
