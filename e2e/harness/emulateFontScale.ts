import type { Page } from 'playwright-core';

import { TYPOGRAPHY } from '@/constants/typography';

/** `AppText` sets its font inline, so each variant is selected by its `style` attribute. */
function createScaledTextCss(fontScale: number): string {
  return Object.values(TYPOGRAPHY)
    .map(
      ({ fontFamily, fontSize, lineHeight }) =>
        `[style*="${fontFamily}"][style*="font-size: ${fontSize}px"] {
          font-size: ${fontSize * fontScale}px !important;
          line-height: ${lineHeight * fontScale}px !important;
        }`,
    )
    .join('\n');
}

/**
 * Reloads `page` as on a phone whose system text size is `fontScale`, which must not exceed
 * `MAX_FONT_SCALES.dense`. A browser has no such setting, and react-native-web reports a constant
 * `fontScale` of 1, so that constant is replaced in the served bundle.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route(/\.(bundle|js)(\?|$)/, async (route) => {
    const response = await route.fetch({ timeout: 0 });
    const body = (await response.text()).replace(/fontScale: ?1,/g, `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
  await page.reload();
  await page.addStyleTag({ content: createScaledTextCss(fontScale) });
}
