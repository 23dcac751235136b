import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import type { ReactElement } from 'react';

import type { Tone } from '@/constants/colorThemes';
import { SIZES } from '@/constants/tokens';
import { useColorTheme } from '@/hooks/useColorTheme';

interface IconProps {
  /** The name of a Font Awesome 6 Free solid icon. */
  name: string;
  size?: number;
  tone?: Tone;
  /** A theme colour that overrides `tone`. */
  color?: string;
}

/** Decorative: the enclosing control or text carries the accessible name. */
export function Icon({ name, size = SIZES.icon, tone = 'muted', color }: IconProps): ReactElement {
  const { tones } = useColorTheme();
  return <FontAwesome6 solid aria-hidden name={name} size={size} color={color ?? tones[tone]} />;
}
