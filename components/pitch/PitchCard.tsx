import { memo, type ReactElement } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { AnimatedNumber } from '@/components/ui/AnimatedNumber';
import { AppText } from '@/components/ui/AppText';
import { Shirt } from '@/components/ui/Shirt';
import { Touchable } from '@/components/ui/Touchable';
import type { PlateTone } from '@/constants/colorThemes';
import { GAPS, OPACITIES, RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles, useColorTheme } from '@/hooks/useColorTheme';

import { BADGE_SIZE, PitchBadge } from './PitchBadge';
import { SHIRT_HEIGHT } from './pitchLayout';

const MAX_FULL_SIZE_NAME_LENGTH = 10;
const FIT_TO_WIDTH = { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.75 };

export interface PitchCardProps extends Pick<AccessibilityProps, 'accessibilityHint'> {
  /** Passed to `onPress`, so that one stable handler serves every memoized card. */
  id: number;
  name: string;
  clubShortName: string;
  isGoalkeeper?: boolean;
  /** The whole card as one sentence. */
  accessibilityLabel: string;
  /** The number on the value plate. */
  value?: string | number;
  /** The small text on the value plate: minutes, opponent or "Did not play". */
  detail?: string;
  plateTone?: PlateTone;
  captainBadge?: 'C' | 'V' | 'TC';
  /** The badge is omitted for 0. */
  bonus?: number;
  isBonusConfirmed?: boolean;
  substitution?: 'in' | 'out';
  availability?: 'doubtful' | 'unavailable';
  isDimmed?: boolean;
  isSelected?: boolean;
  /** Marks a valid swap target. */
  isHighlighted?: boolean;
  onPress?: (id: number) => void;
}

export const PitchCard = memo(function PitchCard({
  id,
  name,
  clubShortName,
  isGoalkeeper,
  value,
  detail,
  plateTone = 'neutral',
  captainBadge,
  bonus = 0,
  isBonusConfirmed = false,
  substitution,
  availability,
  isDimmed = false,
  isSelected = false,
  isHighlighted = false,
  onPress,
  ...accessibilityProps
}: PitchCardProps): ReactElement {
  const styles = useThemedStyles();
  const plate = useColorTheme().plates[plateTone];

  return (
    <Touchable
      {...accessibilityProps}
      aria-selected={isSelected}
      disabled={!onPress}
      onPress={() => onPress?.(id)}
      style={[styles.card, isDimmed && styles.dimmed]}
    >
      {(isSelected || isHighlighted) && (
        <View style={[styles.ring, isSelected ? styles.selected : styles.highlighted]} />
      )}
      <View style={[styles.shirt, plateTone === 'didNotPlay' && styles.dimmed]}>
        <Shirt clubShortName={clubShortName} isGoalkeeper={isGoalkeeper} size={SIZES.shirtMedium} />
      </View>
      <View style={[styles.plate, styles.namePlate]}>
        <AppText
          variant={name.length > MAX_FULL_SIZE_NAME_LENGTH ? 'tinyStrong' : 'microStrong'}
          style={styles.text}
          {...FIT_TO_WIDTH}
        >
          {name}
        </AppText>
      </View>
      <View style={[styles.plate, styles.valuePlate, { backgroundColor: plate.background }]}>
        {value !== undefined && (
          <AnimatedNumber value={value} variant="numberSmall" color={plate.text} />
        )}
        {detail !== undefined && (
          <AppText variant="tiny" color={plate.text} style={styles.text} {...FIT_TO_WIDTH}>
            {detail}
          </AppText>
        )}
      </View>
      {captainBadge && <PitchBadge tone="captain" label={captainBadge} style={styles.topLeft} />}
      {bonus > 0 && (
        <PitchBadge
          tone={isBonusConfirmed ? 'positive' : 'warning'}
          icon="star"
          label={String(bonus)}
          style={styles.topRight}
        />
      )}
      {availability && (
        <PitchBadge
          tone={availability === 'doubtful' ? 'warning' : 'error'}
          icon={availability === 'doubtful' ? 'exclamation' : 'xmark'}
          style={styles.bottomLeft}
        />
      )}
      {substitution && (
        <PitchBadge
          tone={substitution === 'in' ? 'positive' : 'error'}
          icon={substitution === 'in' ? 'arrow-up' : 'arrow-down'}
          style={styles.bottomRight}
        />
      )}
    </Touchable>
  );
});

const useThemedStyles = createThemedStyles(({ colors, plates }) => ({
  card: { flex: 1 },
  dimmed: { opacity: OPACITIES.dimmed },
  ring: {
    position: 'absolute',
    inset: -GAPS.xxs,
    top: -GAPS.xs,
    borderRadius: RADII.sm,
    borderColor: colors.primaryText,
  },
  selected: { borderWidth: 2 * SIZES.border, backgroundColor: colors.primaryTint },
  highlighted: { borderWidth: SIZES.border, borderStyle: 'dashed' },
  shirt: { height: SHIRT_HEIGHT, alignItems: 'center' },
  plate: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAPS.xs,
    paddingHorizontal: SIZES.border,
  },
  namePlate: {
    backgroundColor: plates.name.background,
    borderTopLeftRadius: RADII.xs,
    borderTopRightRadius: RADII.xs,
    borderBottomWidth: SIZES.border,
    borderBottomColor: colors.outline,
  },
  valuePlate: { borderBottomLeftRadius: RADII.xs, borderBottomRightRadius: RADII.xs },
  text: { flexShrink: 1, letterSpacing: -0.2 },
  topLeft: { top: -GAPS.xxs, left: 0 },
  topRight: { top: -GAPS.xxs, right: 0 },
  bottomLeft: { top: SHIRT_HEIGHT - BADGE_SIZE, left: 0 },
  bottomRight: { top: SHIRT_HEIGHT - BADGE_SIZE, right: 0 },
}));
