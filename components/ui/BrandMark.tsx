import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { BRAND_MARK } from '@/constants/brandMark';
import { COLOR_THEMES } from '@/constants/colorThemes';

const DEFAULT_SIZE = 84;

/** The app icon. Its colours are the same in both themes. */
export function BrandMark({ size = DEFAULT_SIZE }: { size?: number }): ReactElement {
  const { background, primary } = COLOR_THEMES.dark.colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={BRAND_MARK.viewBox}>
      <Rect
        x={0.5}
        y={0.5}
        width={99}
        height={99}
        rx={22}
        fill={background}
        stroke={primary}
        strokeOpacity={0.4}
      />
      <G transform={BRAND_MARK.transform} fill="none" stroke={background}>
        <Path d={BRAND_MARK.bandPath} fill={primary} stroke="none" />
        <Path d={BRAND_MARK.seamsPath} strokeWidth={BRAND_MARK.seamWidth} />
        <Path d={BRAND_MARK.letterPath} strokeWidth={BRAND_MARK.letterWidth} />
      </G>
    </Svg>
  );
}
