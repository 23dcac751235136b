import type { ColorProp } from 'react-native-android-widget';

import { COLOR_THEMES, type ColorTheme } from '@/constants/colorThemes';

/** Equals the widget's `name` in both plugin configurations of app.json. */
export const WIDGET_NAME = 'LivePoints';

export type WidgetSize = 'small' | 'medium' | 'large';

export type WidgetColors = Record<
  'background' | 'text' | 'muted' | 'primary' | 'warning' | 'divider',
  ColorProp
>;

interface WidgetMetrics {
  /** Font sizes, in points or dp. */
  pointsSize: number;
  headlineSize: number;
  detailSize: number;
  rowSize: number;
  footnoteSize: number;
  maxMatchCount: number;
}

export interface WidgetStyle {
  colors: Record<ColorTheme['name'], WidgetColors>;
  metrics: Record<WidgetSize, WidgetMetrics>;
}

function selectColors({ colors }: ColorTheme): WidgetColors {
  return {
    background: colors.surfaceRaised,
    text: colors.onSurface,
    muted: colors.onSurfaceVariant,
    primary: colors.primaryText,
    warning: colors.warning,
    divider: colors.outline,
  } as WidgetColors;
}

/** A widget follows the phone's colour scheme and uses the system font. */
export const WIDGET_STYLE: WidgetStyle = {
  colors: { dark: selectColors(COLOR_THEMES.dark), light: selectColors(COLOR_THEMES.light) },
  metrics: {
    small: {
      pointsSize: 38,
      headlineSize: 22,
      detailSize: 13,
      rowSize: 13,
      footnoteSize: 11,
      maxMatchCount: 0,
    },
    medium: {
      pointsSize: 34,
      headlineSize: 18,
      detailSize: 12,
      rowSize: 10,
      footnoteSize: 10,
      maxMatchCount: 2,
    },
    large: {
      pointsSize: 34,
      headlineSize: 26,
      detailSize: 14,
      rowSize: 14,
      footnoteSize: 11,
      maxMatchCount: 6,
    },
  },
};
