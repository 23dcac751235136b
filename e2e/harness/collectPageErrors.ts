import type { Page } from 'playwright-core';

const ALLOWED_CONSOLE_ERRORS = [
  // Chromium logs every failed request, including those that a test causes on purpose.
  /^Failed to load resource/,
  // react-native-svg passes this attribute to the DOM for the circular progress ring.
  /transform-origin/,
];

/**
 * Returns an array that receives each uncaught error, console error and request to a host outside
 * `allowedHosts` for the lifetime of `page`.
 */
export function collectPageErrors(page: Page, allowedHosts: string[]): string[] {
  const errors: string[] = [];

  page.on('pageerror', (error) => errors.push(`Uncaught error: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    const text = message.text();
    if (message.type() === 'error' && !ALLOWED_CONSOLE_ERRORS.some((rule) => rule.test(text))) {
      errors.push(`Console error: ${text}`);
    }
  });
  page.on('request', (request) => {
    // data: and blob: URLs have no host.
    const { host } = new URL(request.url());
    if (host !== '' && !allowedHosts.includes(host)) {
      errors.push(`Request to an unexpected host: ${request.url()}`);
    }
  });

  return errors;
}
