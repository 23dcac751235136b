import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPlayerDetail } from '@/components/shell/navigation';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/colorThemes';
import { GAPS, SIZES } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { formatInteger, formatSignedNumber } from '@/lib/format/numbers';
import type { FeedEvent } from '@/types/feed';

import { EventIcon } from './EventIcon';

interface FeedRowProps {
  playerId: number;
  kind: FeedEvent['kind'];
  title: string;
  subtitle: string;
  points: number;
  /** The projected total after this event. */
  totalPoints: number;
  isEstimate: boolean;
  isFirst: boolean;
  isLast: boolean;
}

function getPointsTone(points: number, isEstimate: boolean): Tone {
  if (points === 0) return 'muted';
  if (isEstimate) return 'warning';
  return points > 0 ? 'primary' : 'error';
}

/** Takes only primitives, so that a poll re-renders only the rows that it adds. */
export const FeedRow = memo(function FeedRow({
  playerId,
  kind,
  title,
  subtitle,
  points,
  totalPoints,
  isEstimate,
  isFirst,
  isLast,
}: FeedRowProps): ReactElement {
  const player = useGame().playersById.get(playerId);
  const pointsText = formatSignedNumber(points);
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <Touchable
        accessibilityLabel={`${title}, ${subtitle}, ${pointsText}, total ${totalPoints}`}
        onPress={() => openPlayerDetail(playerId)}
        style={styles.row}
      >
        {player && <PlayerShirt player={player} size={SIZES.shirt} />}
        <View style={styles.texts}>
          <AppText variant="captionStrong">{title}</AppText>
          <View style={styles.subtitleRow}>
            <EventIcon kind={kind} />
            <AppText variant="micro" tone="muted" style={styles.subtitle}>
              {subtitle}
            </AppText>
          </View>
        </View>
        <AppText variant="number" tone={getPointsTone(points, isEstimate)}>
          {pointsText}
        </AppText>
        <AppText variant="numberSmall" tone="muted" align="right" style={styles.total}>
          {formatInteger(totalPoints)}
        </AppText>
      </Touchable>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.md,
    paddingLeft: GAPS.md,
    paddingRight: GAPS.lg,
    paddingVertical: GAPS.sm,
  },
  texts: { flex: 1, gap: GAPS.xxs },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: GAPS.xs },
  subtitle: { flex: 1 },
  total: { minWidth: GAPS.xl },
});
