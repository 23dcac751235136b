import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionFallback } from '@/components/shell/SectionFallback';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS, RADII, SIZES } from '@/constants/tokens';
import { useProjections } from '@/hooks/advice/useProjections';
import { createThemedStyles } from '@/hooks/useColorTheme';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useSeasonFixturesQuery } from '@/hooks/useGameQueries';
import { formatCount, formatDecimal } from '@/lib/format/numbers';
import {
  POINTS_SOURCES,
  type GameweekProjection,
  type PlayerProjection,
  type PointsSource,
} from '@/types/projection';

import { DetailLine } from './DetailLine';

const SKELETON_HEIGHT = 220;
/** A smaller contribution would be shown as 0.0. */
const MIN_LISTED_POINTS = 0.05;
const SOURCE_LABELS: Record<PointsSource, string> = {
  minutes: 'Playing time',
  goals: 'Goals',
  assists: 'Assists',
  cleanSheet: 'Clean sheet',
  goalsConceded: 'Goals conceded',
  saves: 'Saves',
  defensiveContribution: 'Defensive contribution',
  bonus: 'Bonus',
  yellowCards: 'Yellow cards',
};

function describeAssumptions({ fixtureCount, expectedMinutes }: GameweekProjection): string {
  if (fixtureCount === 0) return 'No match in this gameweek';
  const minutes = Math.round(expectedMinutes);
  if (minutes === 0) return 'Not expected to play';
  return `${formatCount(fixtureCount, 'match', 'matches')}, about ${formatCount(minutes, 'minute')}`;
}

function ProjectionCard({
  projection: { gameweeks, totalPoints },
}: {
  projection: PlayerProjection;
}): ReactElement {
  const styles = useThemedStyles();
  const [selectedGameweek, setSelectedGameweek] = useState<number | null>(null);
  const selected = gameweeks.find(({ gameweek }) => gameweek === selectedGameweek) ?? gameweeks[0];
  const totalText = `${formatDecimal(totalPoints, 1)} in ${formatCount(gameweeks.length, 'gameweek')}`;

  return (
    <Card footer={<NoticeBar variant="strip" message="Estimate" trailingText={totalText} />}>
      <View role="tablist" style={styles.tabs}>
        {gameweeks.map((row) => (
          <Touchable
            key={row.gameweek}
            role="tab"
            aria-selected={row === selected}
            accessibilityLabel={`Gameweek ${row.gameweek}, ${formatDecimal(row.expectedPoints, 1)} expected points`}
            onPress={() => setSelectedGameweek(row.gameweek)}
            style={[styles.tab, row === selected && styles.selectedTab]}
          >
            <AppText variant="tiny" tone="muted">{`GW ${row.gameweek}`}</AppText>
            <AppText variant="number" tone="warning">
              {formatDecimal(row.expectedPoints, 1)}
            </AppText>
          </Touchable>
        ))}
      </View>
      {selected && (
        <>
          <AppText variant="captionStrong" style={styles.assumptions}>
            {describeAssumptions(selected)}
          </AppText>
          {POINTS_SOURCES.filter(
            (source) => Math.abs(selected.pointsBySource[source]) >= MIN_LISTED_POINTS,
          ).map((source) => (
            <DetailLine
              key={source}
              isEstimate
              label={SOURCE_LABELS[source]}
              value={formatDecimal(selected.pointsBySource[source], 1)}
            />
          ))}
        </>
      )}
    </Card>
  );
}

/** Renders nothing after the last deadline of the season. */
export function ExpectedPointsSection({ playerId }: { playerId: number }): ReactElement | null {
  const status = useDataStatus([useSeasonFixturesQuery()]);
  const projections = useProjections();
  const projection = projections?.byPlayerId.get(playerId);
  if (projections?.gameweekIds.length === 0) return null;
  return (
    <>
      <SectionHeader label="Expected points" />
      {projection ? (
        <ProjectionCard projection={projection} />
      ) : (
        <SectionFallback
          status={status}
          subject="Expected points"
          skeletonHeight={SKELETON_HEIGHT}
        />
      )}
    </>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', gap: GAPS.xs, marginHorizontal: -GAPS.xs },
  tab: {
    flex: 1,
    minHeight: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
  },
  selectedTab: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  assumptions: { paddingTop: GAPS.md, paddingBottom: GAPS.xs },
}));
