import type { ReactElement } from 'react';
import { FlexWidget, type WidgetInfo } from 'react-native-android-widget';

import { GAPS, RADII } from '@/constants/tokens';
import type { WidgetSummary } from '@/types/widget';

import { WIDGET_STYLE, type WidgetSize } from '../widgetStyle';
import {
  Captain,
  Detail,
  Headline,
  Lineup,
  Matches,
  Overline,
  SplitRow,
  UpdatedText,
  type PartProps,
} from './widgetParts';

type WidgetDimensions = Pick<WidgetInfo, 'width' | 'height'>;

const MIN_LARGE_DIMENSIONS_DP = { width: 240, height: 280 };
const MIN_MEDIUM_WIDTH_DP = 280;
const SCORE_COLUMN_WIDTH_DP = 92;

function selectSize({ lineup }: WidgetSummary, { width, height }: WidgetDimensions): WidgetSize {
  if (lineup.length === 0) return 'small';
  if (width >= MIN_LARGE_DIMENSIONS_DP.width && height >= MIN_LARGE_DIMENSIONS_DP.height)
    return 'large';
  return width >= MIN_MEDIUM_WIDTH_DP ? 'medium' : 'small';
}

function SmallLayout(props: PartProps): ReactElement {
  const width = props.size === 'small' ? 'match_parent' : SCORE_COLUMN_WIDTH_DP;
  return (
    <FlexWidget style={{ width, height: 'match_parent' }}>
      <Overline {...props} />
      {props.summary.kind === 'prompt' && <FlexWidget style={{ flex: 1 }} />}
      <Headline {...props} />
      <Detail {...props} />
      <FlexWidget style={{ flex: 1 }} />
      {props.summary.captain !== '' && <Captain {...props} />}
      {props.summary.updatedText !== '' && <UpdatedText {...props} />}
    </FlexWidget>
  );
}

function MediumLayout(props: PartProps): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        flexGap: GAPS.sm,
      }}
    >
      <SmallLayout {...props} />
      <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent' }}>
        <Lineup {...props} />
        {props.summary.matches.length > 0 && <Matches {...props} />}
      </FlexWidget>
    </FlexWidget>
  );
}

function LargeLayout(props: PartProps): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      <SplitRow leading={<Overline {...props} />} trailing={<UpdatedText {...props} />} />
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: GAPS.sm }}>
        <Headline {...props} />
        <Detail {...props} />
      </FlexWidget>
      <Lineup {...props} />
      {props.summary.matches.length > 0 && <Matches {...props} />}
    </FlexWidget>
  );
}

const LAYOUTS = { small: SmallLayout, medium: MediumLayout, large: LargeLayout };

function AndroidWidget(props: PartProps): ReactElement {
  const { summary, colors, size } = props;
  const Layout = LAYOUTS[size];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: summary.url }}
      accessibilityLabel={summary.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: GAPS.md,
        borderRadius: RADII.sheet,
        backgroundColor: colors.background,
      }}
    >
      <Layout {...props} />
    </FlexWidget>
  );
}

/** Both colour schemes of the layout that fits `dimensions`. */
export function renderAndroidWidget(
  summary: WidgetSummary,
  dimensions: WidgetDimensions,
): Record<'light' | 'dark', ReactElement> {
  const size = selectSize(summary, dimensions);
  return {
    light: <AndroidWidget summary={summary} size={size} colors={WIDGET_STYLE.colors.light} />,
    dark: <AndroidWidget summary={summary} size={size} colors={WIDGET_STYLE.colors.dark} />,
  };
}
