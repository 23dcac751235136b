import type { Page } from 'playwright-core';

import { waitForAnimations } from './saveScreenshot';

/** The timeout of a test that calls `visitScreens`. */
export const VISIT_TIMEOUT_MS = 360_000;

type Label = string | RegExp;

interface ScreenVisit {
  name: string;
  /** The labels of the controls that lead here from the previous screen. */
  tapLabels: Label[];
  /** Text that appears once the screen has loaded. */
  loadedText: Label;
}

const SCREEN_VISITS: ScreenVisit[] = [
  { name: 'live', tapLabels: [], loadedText: 'Projected' },
  { name: 'matches', tapLabels: ['Matches'], loadedText: 'Bonus race' },
  { name: 'feed', tapLabels: ['Feed'], loadedText: 'Newest first' },
  { name: 'settings', tapLabels: ['Pitch', 'Settings'], loadedText: 'Followed teams' },
  { name: 'notifications', tapLabels: [/^Notifications/], loadedText: 'Goals' },
  { name: 'leagues', tapLabels: ['Back', 'Back', 'Leagues'], loadedText: /^Officially/ },
  { name: 'head-to-head', tapLabels: [/^Family Head-to-Head/], loadedText: /% to win/ },
  { name: 'standings', tapLabels: ['Back', /^Office League/], loadedText: /^[<>]?\d+%$/ },
  { name: 'ownership', tapLabels: ['Ownership'], loadedText: 'Your differentials' },
  { name: 'rival', tapLabels: ['Table', /^Minus Four Again, /], loadedText: 'Projected' },
  { name: 'team-compare', tapLabels: ['Compare with my team'], loadedText: /% v .*%/ },
  { name: 'pick-team', tapLabels: ['Pick Team'], loadedText: 'Best XI' },
  { name: 'best-lineup', tapLabels: ['Best XI'], loadedText: 'Bench order' },
  { name: 'transfers', tapLabels: ['Close', 'Transfers'], loadedText: /^Whole plan/ },
  { name: 'suggestions', tapLabels: ['Suggest transfers'], loadedText: 'Use this plan' },
  { name: 'player-picker', tapLabels: ['Close', /^Remove /], loadedText: /^\d+ found$/ },
  { name: 'fixtures', tapLabels: ['Close', 'Stats', 'Fixtures'], loadedText: 'Next 5 gameweeks' },
  { name: 'prices', tapLabels: ['Prices'], loadedText: 'Likely risers' },
  { name: 'players', tapLabels: ['Players'], loadedText: /^\d+ players$/ },
  { name: 'player-detail', tapLabels: [/, Points \d/], loadedText: 'Playing time' },
  {
    name: 'player-comparison',
    tapLabels: ['Compare', 'Choose a player', /^Add \S+,/],
    loadedText: 'Estimates',
  },
];

/** Taps the first control with `label` on the focused screen. Unfocused screens stay mounted. */
async function tapControl(page: Page, label: Label): Promise<void> {
  const focusedElements = page.locator(':visible:not([aria-hidden="true"] *)');
  await page.getByLabel(label, { exact: true }).and(focusedElements).first().tap();
  await waitForAnimations(page);
}

/**
 * Navigates from Live through the main screens and sheets in one page, and calls `onScreen` on each.
 * The active team must be in the Office League and the head-to-head league of the sample season.
 */
export async function visitScreens(
  page: Page,
  onScreen: (screenName: string) => Promise<void>,
): Promise<void> {
  for (const { name, tapLabels, loadedText } of SCREEN_VISITS) {
    for (const label of tapLabels) await tapControl(page, label);
    await page.getByText(loadedText).filter({ visible: true }).last().waitFor();
    await waitForAnimations(page);
    await onScreen(name);
  }
}
