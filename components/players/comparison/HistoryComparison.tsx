import type { ReactElement } from 'react';

import { PointsChart } from '@/components/players/PointsChart';
import { SectionFallback } from '@/components/shell/SectionFallback';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { usePointsHistories } from '@/hooks/stats/usePointsHistories';
import type { Player } from '@/types/player';

const BAR_HEIGHT = 48;
const SKELETON_HEIGHT = 128;

/** One chart per player, all on the same scale. */
export function HistoryComparison({ players }: { players: readonly Player[] }): ReactElement {
  const { histories, status } = usePointsHistories(players.map(({ id }) => id));
  const scaleRows = histories.flatMap((history) => history ?? []);
  return (
    <>
      {players.map(({ id, name }, index) => {
        const history = histories[index];
        return history ? (
          <Card key={id}>
            <AppText variant="captionStrong">{name}</AppText>
            <PointsChart history={history} barHeight={BAR_HEIGHT} scaleRows={scaleRows} />
          </Card>
        ) : (
          <SectionFallback
            key={id}
            status={status}
            subject={`${name}’s history`}
            skeletonHeight={SKELETON_HEIGHT}
          />
        );
      })}
    </>
  );
}
