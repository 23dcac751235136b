import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tag } from '@/components/ui/Tag';
import { GAPS, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';
import { useGame } from '@/hooks/useGame';
import { buildMatchDetails } from '@/lib/domain/matches/matchDetails';
import { DEFENSIVE_CONTRIBUTION_POINTS } from '@/lib/domain/scoring/pointsTable';
import { formatInteger, formatSignedNumber } from '@/lib/format/numbers';
import type { DetailedFixture } from '@/types/fixture';
import type { BonusContender, DefensiveContender } from '@/types/match';
import type { ScoredPick, ScoreIndex } from '@/types/score';

import { ContenderRow } from './ContenderRow';
import { IncidentColumn } from './IncidentColumn';

interface MatchDetailsPanelProps {
  fixture: DetailedFixture;
  index: ScoreIndex;
  picks: readonly ScoredPick[];
  isConfirmed: boolean;
}

function BonusRow({
  contender,
  leadingBps,
  isFinal,
}: {
  contender: BonusContender;
  leadingBps: number;
  isFinal: boolean;
}): ReactElement {
  const { bps, bonus } = contender;
  const bonusTone = isFinal ? 'primary' : 'warning';
  return (
    <ContenderRow
      contender={contender}
      fraction={bps / Math.max(leadingBps, 1)}
      tone={bonus > 0 ? bonusTone : 'muted'}
      valueText={formatInteger(bps)}
      spokenValue={`${bps} BPS${bonus > 0 ? `, ${bonus} ${isFinal ? 'bonus' : 'projected bonus'}` : ''}`}
      tag={
        bonus > 0 && (
          <Tag icon="star" label={String(bonus)} tone={isFinal ? 'positive' : 'warning'} />
        )
      }
    />
  );
}

function DefensiveRow({ contender }: { contender: DefensiveContender }): ReactElement {
  const { actionCount, threshold } = contender;
  const isReached = actionCount >= threshold;
  return (
    <ContenderRow
      contender={contender}
      fraction={actionCount / threshold}
      tone="primary"
      valueText={`${actionCount}/${threshold}`}
      spokenValue={`${actionCount} of ${threshold} defensive actions${isReached ? `, ${DEFENSIVE_CONTRIBUTION_POINTS} points` : ''}`}
      tag={isReached && <Tag label={formatSignedNumber(DEFENSIVE_CONTRIBUTION_POINTS)} />}
    />
  );
}

export function MatchDetailsPanel({
  fixture,
  index,
  picks,
  isConfirmed,
}: MatchDetailsPanelProps): ReactElement {
  const styles = useThemedStyles();
  const ownedIds = new Set(picks.map(({ pick }) => pick.playerId));
  const { incidents, bonusContenders, defensiveContenders } = buildMatchDetails(
    fixture,
    useGame(),
    index,
    ownedIds,
  );
  const isFinal = isConfirmed || fixture.isConfirmed;
  return (
    <View style={styles.panel}>
      {incidents.length > 0 ? (
        <View style={styles.incidents}>
          <IncidentColumn incidents={incidents} isHome />
          <IncidentColumn incidents={incidents} isHome={false} />
        </View>
      ) : (
        <AppText variant="caption" tone="muted" align="center" style={styles.incidents}>
          {fixture.hasEnded ? 'No goals or cards' : 'No goals or cards yet'}
        </AppText>
      )}
      {bonusContenders.length > 0 && (
        <SectionHeader label={isFinal ? 'Bonus' : 'Bonus race'} trailingText="BPS" />
      )}
      {bonusContenders.map((contender) => (
        <BonusRow
          key={contender.player.id}
          contender={contender}
          leadingBps={bonusContenders[0]?.bps ?? 0}
          isFinal={isFinal}
        />
      ))}
      {defensiveContenders.length > 0 && <SectionHeader label="Defensive contribution" />}
      {defensiveContenders.map((contender) => (
        <DefensiveRow key={contender.player.id} contender={contender} />
      ))}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  panel: {
    borderTopWidth: SIZES.border,
    borderTopColor: colors.outline,
    paddingHorizontal: GAPS.lg,
    paddingVertical: GAPS.sm,
  },
  incidents: { flexDirection: 'row', gap: GAPS.md, paddingVertical: GAPS.xs },
}));
