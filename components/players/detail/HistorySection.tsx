import type { ReactElement } from 'react';

import { PointsChart } from '@/components/players/PointsChart';
import { SectionFallback } from '@/components/shell/SectionFallback';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { usePointsHistories } from '@/hooks/stats/usePointsHistories';
import { calculateAveragePoints } from '@/lib/domain/players/pointsHistory';
import { formatDecimal } from '@/lib/format/numbers';

const BAR_HEIGHT = 96;
const SKELETON_HEIGHT = 158;

export function HistorySection({ playerId }: { playerId: number }): ReactElement {
  const {
    histories: [history],
    status,
  } = usePointsHistories([playerId]);
  const averagePoints = calculateAveragePoints(history ?? []);
  return (
    <>
      <SectionHeader
        label="Points history"
        trailingText={
          averagePoints === null
            ? undefined
            : `Average ${formatDecimal(averagePoints, 1)} when playing`
        }
      />
      {history ? (
        <Card>
          <PointsChart history={history} barHeight={BAR_HEIGHT} />
        </Card>
      ) : (
        <SectionFallback
          status={status}
          subject="Points history"
          skeletonHeight={SKELETON_HEIGHT}
        />
      )}
    </>
  );
}
