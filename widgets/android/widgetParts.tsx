import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { GAPS, SIZES } from '@/constants/tokens';
import type { WidgetSummary } from '@/types/widget';

import { WIDGET_STYLE, type WidgetColors, type WidgetSize } from '../widgetStyle';

// The library calls these components as plain functions: they can use no hooks or fragments.

/** Takes an equal share of the parent's remaining height. */
const STRETCH_STYLE = { flex: 1, height: 0 };

export interface PartProps {
  summary: WidgetSummary;
  colors: WidgetColors;
  size: WidgetSize;
}

/** The widget is a bitmap of a fixed size, so larger system text would be cut off. */
function Label({
  text,
  maxLines = 1,
  ...style
}: TextWidgetStyle & { text: string; maxLines?: number }): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={style}
    />
  );
}

/** A row whose `leading` part is truncated so that its `trailing` part fits. */
export function SplitRow({
  leading,
  trailing,
  isStretched,
}: {
  leading: ReactElement;
  trailing: ReactElement;
  isStretched?: boolean;
}): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        ...(isStretched && STRETCH_STYLE),
        flexDirection: 'row',
        alignItems: 'center',
      }}
    >
      <FlexWidget style={{ flex: 1, width: 0, marginRight: GAPS.xs }}>{leading}</FlexWidget>
      {trailing}
    </FlexWidget>
  );
}

export function Overline({ summary, colors, size }: PartProps): ReactElement {
  const text = size === 'large' ? `${summary.overline} · ${summary.teamName}` : summary.overline;
  return (
    <Label
      text={(summary.isLive ? '● ' : '') + text.toUpperCase()}
      fontSize={WIDGET_STYLE.metrics[size].footnoteSize}
      fontWeight="600"
      color={colors.primary}
    />
  );
}

export function Headline({ summary, colors, size }: PartProps): ReactElement {
  const { pointsSize, headlineSize } = WIDGET_STYLE.metrics[size];
  return (
    <Label
      text={summary.headline}
      maxLines={size === 'large' ? 1 : 2}
      fontSize={summary.kind === 'score' ? pointsSize : headlineSize}
      fontWeight="700"
      color={colors.text}
    />
  );
}

export function Detail({ summary, colors, size }: PartProps): ReactElement {
  return (
    <Label
      text={summary.detail}
      maxLines={summary.kind === 'prompt' ? 3 : 1}
      fontSize={WIDGET_STYLE.metrics[size].detailSize}
      fontWeight="600"
      color={summary.isDetailEstimate ? colors.warning : colors.muted}
    />
  );
}

export function UpdatedText({ summary, colors, size }: PartProps): ReactElement {
  return (
    <Label
      text={summary.updatedText}
      fontSize={WIDGET_STYLE.metrics[size].footnoteSize}
      color={colors.muted}
    />
  );
}

export function Captain({ summary, colors, size }: PartProps): ReactElement {
  // Truncated in the middle, so that a long name does not hide the points.
  return (
    <TextWidget
      text={summary.captain}
      maxLines={1}
      truncate="MIDDLE"
      allowFontScaling={false}
      style={{ fontSize: WIDGET_STYLE.metrics[size].detailSize, color: colors.text }}
    />
  );
}

function Columns({
  rows,
  size,
  isStretched,
}: {
  rows: ReactElement[];
  size: WidgetSize;
  isStretched?: boolean;
}): ReactElement {
  const splitIndex = Math.ceil(rows.length / 2);
  // An empty row keeps the rows of both columns level.
  const emptyRows =
    rows.length % 2 === 1
      ? [<FlexWidget key="empty" style={isStretched ? STRETCH_STYLE : {}} />]
      : [];
  const columnStyle = {
    flex: 1,
    width: 0,
    height: isStretched ? 'match_parent' : 'wrap_content',
  } as const;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        ...(isStretched && STRETCH_STYLE),
        flexDirection: 'row',
        flexGap: size === 'large' ? GAPS.lg : GAPS.sm,
      }}
    >
      <FlexWidget style={columnStyle}>{rows.slice(0, splitIndex)}</FlexWidget>
      <FlexWidget style={columnStyle}>{[...rows.slice(splitIndex), ...emptyRows]}</FlexWidget>
    </FlexWidget>
  );
}

export function Lineup({ summary, colors, size }: PartProps): ReactElement {
  const fontSize = WIDGET_STYLE.metrics[size].rowSize;
  const rows = summary.lineup.map(({ name, points, isPlaying }) => (
    <SplitRow
      key={name}
      isStretched
      leading={<Label text={name} fontSize={fontSize} color={colors.text} />}
      trailing={
        <Label
          text={points}
          fontSize={fontSize}
          fontWeight="700"
          color={isPlaying ? colors.primary : colors.text}
        />
      }
    />
  ));
  return <Columns rows={rows} size={size} isStretched />;
}

export function Matches({ summary, colors, size }: PartProps): ReactElement {
  const { footnoteSize, maxMatchCount } = WIDGET_STYLE.metrics[size];
  const rows = summary.matches
    .slice(0, maxMatchCount)
    .map(({ score, minute }) => (
      <SplitRow
        key={score}
        leading={<Label text={score} fontSize={footnoteSize} color={colors.muted} />}
        trailing={
          <Label text={minute} fontSize={footnoteSize} fontWeight="600" color={colors.primary} />
        }
      />
    ));
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <FlexWidget
        style={{
          width: 'match_parent',
          height: SIZES.border,
          marginVertical: size === 'large' ? GAPS.sm : GAPS.xxs,
          backgroundColor: colors.divider,
        }}
      />
      <Columns rows={rows} size={size} />
    </FlexWidget>
  );
}
