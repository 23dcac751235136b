import { COLOR_THEMES } from '@/constants/colorThemes';
import { listExpectedTexts, WIDGET_SUMMARIES } from '@/dev/testing/widgetSummaries';

import { renderAndroidWidget } from './AndroidWidget';

// The function that the library applies to a layout before drawing it. It has no public export.
const { buildWidgetTree } = jest.requireActual(
  'react-native-android-widget/src/api/build-widget-tree',
);

interface WidgetNode {
  props: { text?: string; color?: string };
  children: WidgetNode[];
}

const DIMENSIONS = {
  small: { width: 160, height: 170 },
  medium: { width: 340, height: 170 },
  large: { width: 340, height: 360 },
};

function listNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...node.children.flatMap(listNodes)];
}

function listTexts(root: WidgetNode) {
  return listNodes(root).flatMap(({ props }) => props.text ?? []);
}

describe.each(Object.entries(DIMENSIONS))('%s', (size, dimensions) => {
  test.each(Object.entries(WIDGET_SUMMARIES))('shows the %s state', (_, summary) => {
    const texts = listTexts(buildWidgetTree(renderAndroidWidget(summary, dimensions).dark));

    expect(texts).toEqual(
      expect.arrayContaining([
        expect.stringContaining(summary.overline.toUpperCase()),
        ...listExpectedTexts(summary, size !== 'small'),
      ]),
    );
  });

  test('links to the team', () => {
    expect(
      buildWidgetTree(renderAndroidWidget(WIDGET_SUMMARIES.live, dimensions).dark).props,
    ).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'armband:///?teamId=2026-1001' },
    });
  });
});

test('the small size omits the lineup', () => {
  const tree = buildWidgetTree(renderAndroidWidget(WIDGET_SUMMARIES.live, DIMENSIONS.small).dark);

  expect(listTexts(tree)).toEqual([
    '● GW 1',
    '19',
    '25 projected',
    'Player 10 (C) 10',
    'Updated Sat 12:30',
  ]);
});

test('the large size names the team', () => {
  const tree = buildWidgetTree(renderAndroidWidget(WIDGET_SUMMARIES.live, DIMENSIONS.large).dark);

  expect(listTexts(tree)).toContain('● GW 1 · NORTHBANK XI');
});

test.each(['dark', 'light'] as const)('the projected total is amber in the %s scheme', (scheme) => {
  const tree = buildWidgetTree(
    renderAndroidWidget(WIDGET_SUMMARIES.live, DIMENSIONS.small)[scheme],
  );

  expect(listNodes(tree).find(({ props }) => props.text === '25 projected')?.props.color).toBe(
    COLOR_THEMES[scheme].colors.warning,
  );
});
