// Collects a page's uncaught exceptions and console errors.

import type { Page } from '@playwright/test';

// Chromium logs every 4xx response, and tests cause them on purpose.
const EXPECTED_CONSOLE_ERROR =
  /Failed to load resource: (.* status of 4\d\d|net::ERR_)/;

export function collectConsoleErrors(page: Page, errors: Set<string>): void {
  page.on('pageerror', error => errors.add(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(text)) {
      errors.add(text);
    }
  });
}
