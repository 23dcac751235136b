import { useWindowDimensions } from 'react-native';

import { useDenseFontScale } from './useDenseFontScale';

const MIN_REGULAR_WIDTH = 390;

/** True if a line holds less text than on a 390 pt screen at the default text size. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width / useDenseFontScale() < MIN_REGULAR_WIDTH;
}
