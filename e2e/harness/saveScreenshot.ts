import path from 'node:path';

import type { Page } from 'playwright-core';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../output/screenshots');
const QUIET_PERIOD_MS = 250;
/** Bounds the wait on a screen whose animation repeats forever, such as a loading skeleton. */
const ANIMATION_TIMEOUT_MS = 2_000;

/** Waits until the DOM stops changing. Reanimated animates by writing inline styles. */
export function waitForAnimations(page: Page): Promise<void> {
  return page.evaluate(
    ({ quietPeriodMs, timeoutMs }) =>
      new Promise<void>((resolve) => {
        const finishWait = (): void => {
          observer.disconnect();
          resolve();
        };
        let quietTimer = setTimeout(finishWait, quietPeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(finishWait, quietPeriodMs);
        });
        observer.observe(document.body, { attributes: true, childList: true, subtree: true });
        setTimeout(finishWait, timeoutMs);
      }),
    { quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: ANIMATION_TIMEOUT_MS },
  );
}

/** Writes the viewport to e2e/output/screenshots/`name`.png once fonts and animations are done. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForFunction(() => document.fonts.status === 'loaded');
  await waitForAnimations(page);
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`),
    animations: 'disabled',
  });
}
