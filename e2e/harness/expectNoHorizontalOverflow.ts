import type { Page } from 'playwright-core';

import { waitForAnimations } from './saveScreenshot';

/** Runs in the page. Describes each text that crosses the left or right edge of the viewport. */
function listOverflowingTexts(): string[] {
  const tolerancePx = 1;
  const viewportWidth = document.documentElement.clientWidth;

  function isInHorizontalScrollView(element: Element | null): boolean {
    if (!element) return false;
    const isScrollable = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
    return isScrollable || isInHorizontalScrollView(element.parentElement);
  }

  // react-native-web gives every outermost Text element dir="auto".
  return Array.from(document.querySelectorAll('[dir="auto"], input'))
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .filter((element) => !isInHorizontalScrollView(element.parentElement))
    .flatMap((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -tolerancePx || right > viewportWidth + tolerancePx
        ? [`"${element.textContent}" spans x=${left} to x=${right} of ${viewportWidth}`]
        : [];
    });
}

/** Asserts that the page does not scroll sideways and that no text leaves the viewport sideways. */
export async function expectNoHorizontalOverflow(page: Page): Promise<void> {
  await waitForAnimations(page);
  expect(await page.evaluate(listOverflowingTexts)).toEqual([]);

  const overflowPx = await page.evaluate(
    () => document.documentElement.scrollWidth - document.documentElement.clientWidth,
  );
  expect(overflowPx).toBe(0);
}
