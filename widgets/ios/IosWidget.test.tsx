import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

import { COLOR_THEMES } from '@/constants/colorThemes';
import { listExpectedTexts, WIDGET_SUMMARIES } from '@/dev/testing/widgetSummaries';

import { WIDGET_STYLE } from '../widgetStyle';
import { IosWidget } from './IosWidget';

// Babel has compiled the layout to a string, which gets these from the extension's runtime.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

/** The extension's JavaScript runtime. `npm test` builds it in its `pretest` step. */
const RUNTIME_PATH = 'node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle';
const FAMILIES = ['systemSmall', 'systemMedium', 'systemLarge'];

interface WidgetNode {
  type: string;
  props: { text?: string; modifiers?: { $type: string }[]; children?: unknown };
}

const runtime = createContext({});
runInContext(readFileSync(RUNTIME_PATH, 'utf8'), runtime);
runInContext(`__expoWidgetLayout = ${IosWidget}`, runtime);

function renderWidget(
  summary: object | undefined,
  widgetFamily: string,
  colorScheme = 'dark',
): WidgetNode {
  const props = summary ? { summary, style: WIDGET_STYLE } : {};
  return runtime.__expoWidgetRender(props, { widgetFamily, colorScheme });
}

function listNodes(node: WidgetNode): WidgetNode[] {
  const children = [node.props.children].flat(Infinity).filter(Boolean) as WidgetNode[];
  return [node, ...children.flatMap(listNodes)];
}

function listTexts(root: WidgetNode) {
  return listNodes(root).flatMap(({ props }) => props.text ?? []);
}

function getModifier(node: WidgetNode | undefined, type: string) {
  return JSON.stringify(node?.props.modifiers?.find(({ $type }) => $type === type));
}

describe.each(FAMILIES)('%s', (family) => {
  test.each(Object.entries(WIDGET_SUMMARIES))('shows the %s state', (_, summary) => {
    const texts = listTexts(renderWidget(summary, family));

    expect(texts).toEqual(
      expect.arrayContaining([
        expect.stringContaining(summary.overline.toUpperCase()),
        ...listExpectedTexts(summary, family !== 'systemSmall'),
      ]),
    );
  });

  test('links to the team', () => {
    expect(getModifier(renderWidget(WIDGET_SUMMARIES.live, family), 'widgetURL')).toContain(
      'armband:///?teamId=2026-1001',
    );
  });

  test('shows a placeholder before the first summary', () => {
    expect(listTexts(renderWidget(undefined, family))).toEqual(['Open Armband']);
  });

  test('uses only views that the extension can draw', () => {
    const types = listNodes(renderWidget(WIDGET_SUMMARIES.live, family)).map(({ type }) => type);

    expect(['TextView', 'HStackView', 'VStackView', 'SpacerView', 'DividerView']).toEqual(
      expect.arrayContaining(types),
    );
  });
});

test('the small size omits the lineup', () => {
  expect(listTexts(renderWidget(WIDGET_SUMMARIES.live, 'systemSmall'))).toEqual([
    '● GW 1',
    '19',
    '25 projected',
    'Player 10 (C) 10',
    'Updated Sat 12:30',
  ]);
});

test.each(['dark', 'light'] as const)('the projected total is amber in the %s scheme', (scheme) => {
  const nodes = listNodes(renderWidget(WIDGET_SUMMARIES.live, 'systemSmall', scheme));

  expect(
    getModifier(
      nodes.find(({ props }) => props.text === '25 projected'),
      'foregroundStyle',
    ),
  ).toContain(COLOR_THEMES[scheme].colors.warning);
});
