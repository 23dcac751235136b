import type { Page } from 'playwright-core';

/** Signs in as the manager of entry 1001, then opens `path`. */
export async function signIn(page: Page, path: string): Promise<void> {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('tab', { name: 'Pick Team' }).waitFor();
  await page.goto(path);
}
