import { act, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';

import type { RenderedApp } from '@/dev/testing/renderApp';

interface DataScreen {
  name: string;
  path: string;
  /** A text or accessibility label that needs the screen's data, in the `live` moment. */
  content: RegExp;
}

/** Every screen and view that shows data of the game service. */
const DATA_SCREENS: DataScreen[] = [
  { name: 'Live', path: '/?view=pitch', content: /^Live 63$/m },
  { name: 'Matches', path: '/?view=matches', content: /^Man City v Everton, 3 – 0/m },
  { name: 'Feed', path: '/?view=feed', content: /^Newest first$/m },
  { name: 'Leagues', path: '/leagues', content: /^Office League/m },
  { name: 'Classic league', path: '/leagues/9001', content: /^Minus Four Again, \d/m },
  { name: 'League team', path: '/leagues/9001/team/1002', content: /^Live 40$/m },
  {
    name: 'Team comparison',
    path: '/leagues/9001/compare?firstId=1001&secondId=1002',
    content: /^GW gap \+34$/m,
  },
  { name: 'Head-to-head league', path: '/leagues/9005', content: /^Minus Four Again, \d/m },
  { name: 'Pick Team', path: '/pick-team', content: /^Clayford, /m },
  { name: 'Transfers', path: '/transfers', content: /^Submit$/m },
  { name: 'Players', path: '/stats?view=players', content: /^700 players$/m },
  { name: 'Fixtures', path: '/stats?view=fixtures', content: /difficulty \d/i },
  { name: 'Prices', path: '/stats?view=prices', content: /^Likely risers$/m },
  { name: 'Player detail', path: '/player/16', content: /^80 minutes: 2$/m },
  { name: 'Player comparison', path: '/compare-players?ids=16,495', content: /Guéhi/ },
];

/** Tabs stay mounted once opened. */
export const TAB_PATHS = ['/', '/pick-team', '/transfers', '/stats', '/leagues/9001'];
/** A loading placeholder, the error screen, or a value that was not computed. */
export const DEFECT_PATTERN = /loading$|Something went wrong|\bNaN\b|\bundefined\b/im;
/** For a test that opens every screen. */
export const ALL_SCREENS_TIMEOUT_MS = 240_000;

export async function openScreen(app: RenderedApp, path: string): Promise<void> {
  await act(async () => router.navigate(path as Href));
  await app.waitUntilIdle();
}

/** The texts and accessibility labels of the screen in front, one per line. */
export function readScreenText(): string {
  const lines: string[] = [];
  function visitNode(node: ReturnType<typeof screen.toJSON> | string): void {
    if (node === null) return;
    if (typeof node === 'string') return void lines.push(node);
    if (Array.isArray(node)) return node.forEach(visitNode);
    if (node.props['aria-hidden']) return;
    lines.push(node.props.accessibilityLabel ?? '');
    node.children?.forEach(visitNode);
  }
  visitNode(screen.toJSON());
  return lines.filter(Boolean).join('\n');
}

/** Opens each screen in turn, and returns the name and text of those that `isExpected` rejects. */
export async function listUnexpectedScreens(
  app: RenderedApp,
  isExpected: (text: string, content: RegExp) => boolean,
): Promise<string[]> {
  const unexpectedScreens: string[] = [];
  for (const { name, path, content } of DATA_SCREENS) {
    await openScreen(app, path);
    const text = readScreenText();
    if (DEFECT_PATTERN.test(text) || !isExpected(text, content))
      unexpectedScreens.push(`${name}: ${text.replaceAll('\n', ' | ')}`);
  }
  return unexpectedScreens;
}

export function listScreensWithoutContent(app: RenderedApp): Promise<string[]> {
  return listUnexpectedScreens(app, (text, content) => content.test(text));
}
