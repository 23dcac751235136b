import { Divider, HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  truncationMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetMatch, WidgetPlayer, WidgetSummary } from '@/types/widget';

import type { WidgetStyle } from '../widgetStyle';

/** Both are absent in the placeholder that iOS draws before the first summary. */
export interface IosWidgetProps {
  summary?: WidgetSummary;
  style?: WidgetStyle;
}

/**
 * Babel compiles this function to a string, which the widget extension evaluates. It can use only
 * its parameters and the imports from `@expo/ui`, so its helpers are nested.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  if (!props.summary || !props.style) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Open Armband</Text>;
  }

  const summary = props.summary;
  const isLarge = environment.widgetFamily === 'systemLarge';
  const hasLineup = environment.widgetFamily !== 'systemSmall' && summary.lineup.length > 0;
  const metrics = props.style.metrics[hasLineup ? (isLarge ? 'large' : 'medium') : 'small'];
  const colors = props.style.colors[environment.colorScheme === 'light' ? 'light' : 'dark'];
  // The lineup's height on the smallest phone, shared by 6 rows, or by 8 under bench boost.
  const largeLineupHeight = summary.matches.length > 0 ? 160 : 210;
  const rowHeight = (isLarge ? largeLineupHeight : 96) / Math.ceil(summary.lineup.length / 2);
  const fillWidth = frame({ maxWidth: Infinity, alignment: 'leading' });

  function renderText(
    text: string,
    size: number,
    color: string,
    weight: 'regular' | 'semibold' | 'bold',
    maxLineCount: number,
  ): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size, weight }),
          foregroundStyle(color),
          monospacedDigit(),
          lineLimit(maxLineCount),
          minimumScaleFactor(0.8),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderOverline(text: string): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size: metrics.footnoteSize, weight: 'semibold' }),
          foregroundStyle(colors.primary),
          kerning(0.6),
          lineLimit(1),
          minimumScaleFactor(0.8),
        ]}
      >
        {(summary.isLive ? '● ' : '') + text.toUpperCase()}
      </Text>
    );
  }

  function renderPlayer(player: WidgetPlayer): ReactElement {
    return (
      <HStack key={player.name} spacing={0} modifiers={[frame({ height: rowHeight })]}>
        {renderText(player.name, metrics.rowSize, colors.text, 'regular', 1)}
        <Spacer minLength={4} />
        {renderText(
          player.points,
          metrics.rowSize,
          player.isPlaying ? colors.primary : colors.text,
          'bold',
          1,
        )}
      </HStack>
    );
  }

  function renderMatch(match: WidgetMatch): ReactElement {
    return (
      <HStack key={match.score} spacing={3}>
        {renderText(match.score, metrics.footnoteSize, colors.muted, 'regular', 1)}
        {renderText(match.minute, metrics.footnoteSize, colors.primary, 'semibold', 1)}
      </HStack>
    );
  }

  function renderColumns(rows: ReactElement[]): ReactElement {
    const splitIndex = Math.ceil(rows.length / 2);
    return (
      <HStack alignment="top" spacing={isLarge ? 20 : 8}>
        <VStack alignment="leading" spacing={0} modifiers={[fillWidth]}>
          {rows.slice(0, splitIndex)}
        </VStack>
        <VStack alignment="leading" spacing={0} modifiers={[fillWidth]}>
          {rows.slice(splitIndex)}
        </VStack>
      </HStack>
    );
  }

  const isScore = summary.kind === 'score';
  const headline = renderText(
    summary.headline,
    isScore ? metrics.pointsSize : metrics.headlineSize,
    colors.text,
    'bold',
    isScore || isLarge ? 1 : 2,
  );
  const detail = renderText(
    summary.detail,
    metrics.detailSize,
    summary.isDetailEstimate ? colors.warning : colors.muted,
    'semibold',
    summary.kind === 'prompt' ? 3 : 1,
  );
  const updatedText = renderText(
    summary.updatedText,
    metrics.footnoteSize,
    colors.muted,
    'regular',
    1,
  );
  const matches = summary.matches.slice(0, metrics.maxMatchCount).map(renderMatch);
  const lineup = (
    <VStack alignment="leading" spacing={isLarge ? 6 : 2}>
      {renderColumns(summary.lineup.map(renderPlayer))}
      <Spacer minLength={0} />
      {matches.length > 0 && <Divider />}
      {renderColumns(matches)}
    </VStack>
  );
  const scoreColumn = (
    <VStack alignment="leading" spacing={1}>
      {renderOverline(summary.overline)}
      {summary.kind === 'prompt' && <Spacer minLength={0} />}
      {headline}
      {detail}
      <Spacer minLength={0} />
      {/* Truncated in the middle, so that a long name does not hide the points. */}
      {summary.captain !== '' && (
        <HStack modifiers={[truncationMode('middle')]}>
          {renderText(summary.captain, metrics.detailSize, colors.text, 'regular', 1)}
        </HStack>
      )}
      {summary.updatedText !== '' && updatedText}
    </VStack>
  );

  function renderContent(): ReactElement {
    if (!hasLineup) return scoreColumn;
    if (!isLarge) {
      return (
        <HStack alignment="top" spacing={10}>
          <VStack modifiers={[frame({ width: 96, alignment: 'leading' })]}>{scoreColumn}</VStack>
          {lineup}
        </HStack>
      );
    }
    return (
      <VStack alignment="leading" spacing={4}>
        <HStack spacing={0}>
          {renderOverline(summary.overline + ' · ' + summary.teamName)}
          <Spacer minLength={8} />
          <HStack modifiers={[layoutPriority(1)]}>{updatedText}</HStack>
        </HStack>
        <HStack alignment="firstTextBaseline" spacing={8}>
          {headline}
          {detail}
        </HStack>
        {lineup}
      </VStack>
    );
  }

  return (
    <VStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        // iOS 16 adds no content margins.
        padding({ all: environment.widgetContentMargins ? 0 : 16 }),
        containerBackground(colors.background, 'widget'),
        widgetURL(summary.url),
        accessibilityElement('ignore'),
        accessibilityLabel(summary.accessibilityLabel),
      ]}
    >
      {renderContent()}
    </VStack>
  );
}
