import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimatedNumber } from '@/components/ui/AnimatedNumber';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LiveDot } from '@/components/ui/LiveDot';
import { Shirt } from '@/components/ui/Shirt';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS, SIZES } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { isFixtureLive } from '@/lib/domain/game/fixtureState';
import { getClub } from '@/lib/domain/game/gameIndex';
import { formatMatchMinute } from '@/lib/domain/matches/formatMatch';
import { formatTime } from '@/lib/format/times';
import type { Fixture } from '@/types/fixture';
import type { ScoredPick } from '@/types/score';

import { OwnedMark } from './OwnedMark';

interface MatchCardProps {
  fixture: Fixture;
  /** The user's players in this fixture. */
  picks: readonly ScoredPick[];
  nowMs: number;
  isExpanded: boolean;
  onToggle: () => void;
  /** Shown while the card is expanded. */
  children: ReactNode;
}

function describeState(fixture: Fixture, nowMs: number): { headline: string; caption: string } {
  const { homeScore, awayScore, kickoffMs, hasStarted, hasEnded } = fixture;
  if (hasStarted) {
    return {
      headline: `${homeScore ?? 0} – ${awayScore ?? 0}`,
      caption: hasEnded ? 'Full time' : formatMatchMinute(fixture),
    };
  }
  if (kickoffMs === null) return { headline: 'v', caption: 'To be arranged' };
  const isToday = differenceInCalendarDays(kickoffMs, nowMs) === 0;
  return {
    headline: formatTime(kickoffMs),
    caption: isToday ? 'Today' : format(kickoffMs, 'EEE d MMM'),
  };
}

export function MatchCard({
  fixture,
  picks,
  nowMs,
  isExpanded,
  onToggle,
  children,
}: MatchCardProps): ReactElement {
  const game = useGame();
  const homeClub = getClub(game, fixture.homeClubId);
  const awayClub = getClub(game, fixture.awayClubId);
  const isLive = isFixtureLive(fixture);
  const { headline, caption } = describeState(fixture, nowMs);
  const ownedNames = picks.map(({ pick }) => game.playersById.get(pick.playerId)?.name).join(', ');
  const accessibilityLabel = [
    `${homeClub.name} v ${awayClub.name}`,
    headline,
    isLive ? `minute ${fixture.minutes}` : caption,
    ownedNames && `your players: ${ownedNames}`,
  ]
    .filter(Boolean)
    .join(', ');

  const header = (
    <>
      <View style={styles.row}>
        <View style={styles.club}>
          <Shirt clubShortName={homeClub.shortName} size={SIZES.shirt} />
          <AppText variant="subheading">{homeClub.shortName}</AppText>
        </View>
        <View style={styles.state}>
          <AnimatedNumber variant="numberMedium" value={headline} />
          <View style={styles.caption}>
            {isLive && <LiveDot />}
            <AppText variant="micro" tone={isLive ? 'primary' : 'muted'}>
              {caption}
            </AppText>
            {fixture.hasStarted && (
              <Icon name={isExpanded ? 'angle-up' : 'angle-down'} size={SIZES.iconSmall} />
            )}
          </View>
        </View>
        <View style={[styles.club, styles.awayClub]}>
          <Shirt clubShortName={awayClub.shortName} size={SIZES.shirt} />
          <AppText variant="subheading">{awayClub.shortName}</AppText>
        </View>
      </View>
      {ownedNames !== '' && (
        <View style={styles.caption}>
          <OwnedMark />
          <AppText variant="micro" tone="primary" align="center" style={styles.ownedNames}>
            {ownedNames}
          </AppText>
        </View>
      )}
    </>
  );

  return (
    <Card isPadded={false}>
      {fixture.hasStarted ? (
        <Touchable
          accessibilityLabel={accessibilityLabel}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.header}
        >
          {header}
        </Touchable>
      ) : (
        <View accessible accessibilityLabel={accessibilityLabel} style={styles.header}>
          {header}
        </View>
      )}
      {fixture.hasStarted && isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GAPS.md, paddingVertical: GAPS.sm, gap: GAPS.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  club: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAPS.sm },
  awayClub: { flexDirection: 'row-reverse' },
  state: { alignItems: 'center' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAPS.xs,
  },
  ownedNames: { flexShrink: 1 },
});
