import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getClubKit, GOALKEEPER_KIT } from '@/constants/kits';
import { SIZES } from '@/constants/tokens';
import { useColorTheme } from '@/hooks/useColorTheme';

const ASPECT_RATIO = 40 / 36;
const SILHOUETTE_PATH =
  'M14.5 1Q20 6 25.5 1L30 2.5L39.4 8.5L35 17.5L30 15V35.4H10V15L5 17.5L0.6 8.5L10 2.5Z';
const BODY_PATH = 'M14.5 1Q20 6 25.5 1L30 2.5V35.4H10V2.5Z';
const STRIPES_PATH = 'M13.5 1.4L14.5 1L17.5 3V35.4H13.5ZM22.5 3L25.5 1L26.5 1.4V35.4H22.5Z';

interface ShirtProps {
  clubShortName: string;
  isGoalkeeper?: boolean;
  /** The width. */
  size?: number;
}

export const Shirt = memo(function Shirt({
  clubShortName,
  isGoalkeeper = false,
  size = SIZES.shirt,
}: ShirtProps): ReactElement {
  const { colors } = useColorTheme();
  const kit = isGoalkeeper ? GOALKEEPER_KIT : getClubKit(clubShortName);
  return (
    <Svg aria-hidden width={size} height={size / ASPECT_RATIO} viewBox="0 0 40 36">
      <Path d={SILHOUETTE_PATH} fill={kit.sleeves} />
      <Path d={BODY_PATH} fill={kit.body} />
      {kit.stripes !== undefined && <Path d={STRIPES_PATH} fill={kit.stripes} />}
      <Path
        d={SILHOUETTE_PATH}
        fill="none"
        stroke={colors.shirtOutline}
        strokeWidth={0.9}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
