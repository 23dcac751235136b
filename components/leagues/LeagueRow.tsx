import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimatedNumber } from '@/components/ui/AnimatedNumber';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { describeRankChange, RankMovement } from '@/components/ui/RankMovement';
import { GAPS } from '@/constants/tokens';
import { useLeagueGameweekId } from '@/hooks/leagues/useLeaguePages';
import {
  useClassicRankEstimate,
  useHeadToHeadRankEstimate,
  type RankEstimate,
} from '@/hooks/leagues/useRankEstimate';
import { getRankChange } from '@/lib/domain/leagues/liveTable';
import { formatCount, formatInteger, formatOrdinal } from '@/lib/format/numbers';
import type { League } from '@/types/league';

import { openLeague } from './navigation';

export function ClassicLeagueRow({ league }: { league: League }): ReactElement {
  return <LeagueRow league={league} estimate={useClassicRankEstimate(league)} />;
}

export function HeadToHeadLeagueRow({ league }: { league: League }): ReactElement {
  return <LeagueRow league={league} estimate={useHeadToHeadRankEstimate(league)} />;
}

function describeOfficialRank({ rank, memberCount }: League, isEstimated: boolean): string {
  if (rank === null) return 'Not ranked yet';
  if (!isEstimated)
    return memberCount === null ? 'Official rank' : formatCount(memberCount, 'team');
  const total = memberCount === null ? '' : ` of ${formatInteger(memberCount)}`;
  return `Officially ${formatOrdinal(rank)}${total}`;
}

function LeagueRow({
  league,
  estimate,
}: {
  league: League;
  estimate: RankEstimate | null;
}): ReactElement {
  const hasStarted = useLeagueGameweekId(league) !== null;
  const rank = estimate?.liveRank ?? league.rank;
  const rankChange =
    rank === null ? 0 : getRankChange(estimate ? estimate.previousRank : league.lastRank, rank);
  const subtitle = hasStarted
    ? describeOfficialRank(league, estimate !== null)
    : `Starts in Gameweek ${league.firstGameweek}`;
  const spokenRank =
    rank !== null &&
    `${estimate ? 'estimated live rank' : 'rank'} ${formatInteger(rank)}, ${describeRankChange(rankChange)}`;

  return (
    <ListRow
      title={league.name}
      subtitle={subtitle}
      accessibilityLabel={[league.name, spokenRank, subtitle].filter(Boolean).join(', ')}
      onPress={() => openLeague(league.id)}
      trailing={
        rank !== null && (
          <View style={styles.rank}>
            <AnimatedNumber
              value={formatInteger(rank)}
              variant="numberMedium"
              tone={estimate ? 'warning' : 'default'}
            />
            <View style={styles.movement}>
              {rankChange !== 0 && <RankMovement rankChange={rankChange} />}
              <AppText variant="micro" tone={estimate ? 'warning' : 'muted'}>
                {estimate ? 'Live' : 'Official'}
              </AppText>
            </View>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  rank: { alignItems: 'flex-end', paddingVertical: GAPS.xxs },
  movement: { flexDirection: 'row', alignItems: 'center', gap: GAPS.sm },
});
