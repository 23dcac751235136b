import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colorThemes';
import { GAPS, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';
import type { FeedEvent } from '@/types/feed';

type EventKind = FeedEvent['kind'];

const ICONS: Record<
  Exclude<EventKind, 'yellowCards' | 'redCards'>,
  { name: string; tone?: Tone }
> = {
  minutes: { name: 'stopwatch' },
  goals: { name: 'futbol', tone: 'default' },
  assists: { name: 'a', tone: 'muted' },
  cleanSheet: { name: 'shield' },
  goalsConceded: { name: 'shield-halved', tone: 'error' },
  ownGoals: { name: 'futbol', tone: 'error' },
  penaltiesSaved: { name: 'hand', tone: 'default' },
  penaltiesMissed: { name: 'circle-xmark', tone: 'error' },
  saves: { name: 'hand' },
  defensiveContribution: { name: 'shield-halved' },
  bonus: { name: 'star' },
  other: { name: 'pen' },
  substitution: { name: 'right-left' },
  captaincy: { name: 'copyright' },
  lineupCorrection: { name: 'rotate-left' },
};

export function EventIcon({ kind }: { kind: EventKind }): ReactElement {
  const styles = useThemedStyles();
  return (
    <View style={styles.box}>
      {kind === 'yellowCards' || kind === 'redCards' ? (
        <View style={[styles.card, styles[kind]]} />
      ) : (
        <Icon {...ICONS[kind]} size={SIZES.iconSmall} />
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  box: { width: SIZES.icon, alignItems: 'center' },
  card: { width: GAPS.sm + SIZES.border, height: SIZES.iconSmall, borderRadius: GAPS.xxs },
  yellowCards: { backgroundColor: colors.yellowCard },
  redCards: { backgroundColor: colors.error },
}));
