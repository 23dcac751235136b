import type { ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';

import type { Tone } from '@/constants/colorThemes';
import { SIZES } from '@/constants/tokens';
import { useColorTheme } from '@/hooks/useColorTheme';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';

import { AppText } from './AppText';

const STROKE_WIDTH = 4;

interface PercentageRingProps {
  /** The ring is full from 100; the label shows the unclamped value. */
  progressPct: number;
  tone?: Tone;
  size?: number;
}

export function PercentageRing({
  progressPct,
  tone = 'primary',
  size = SIZES.row,
}: PercentageRingProps): ReactElement {
  const { colors, tones } = useColorTheme();
  const fontScale = useDenseFontScale();
  return (
    <CircularProgress
      size={size * fontScale}
      width={STROKE_WIDTH}
      fill={progressPct}
      rotation={0}
      tintColor={tone === 'primary' ? colors.primary : tones[tone]}
      backgroundColor={colors.track}
    >
      {() => <AppText variant="numberMicro">{`${Math.round(progressPct)}%`}</AppText>}
    </CircularProgress>
  );
}
