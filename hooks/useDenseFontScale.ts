import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALES } from '@/constants/tokens';

/** The factor by which the system text size enlarges grid text, for sizing its columns. */
export function useDenseFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALES.dense);
}
