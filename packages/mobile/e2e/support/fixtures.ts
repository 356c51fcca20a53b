// The `test` of every browser test: phones in their own browser contexts, on
// roads without earlier tests' reports, and no console error.

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { serveBlankBasemap } from './blankBasemap';
import { collectConsoleErrors } from './consoleErrors';
import { Phone } from './Phone';
import { applySafeArea } from './safeArea';
import { createStoredItems, type StoredState } from './storedState';

export interface SuiteOptions {
  hasBlankBasemap: boolean;
}

type PhoneOptions = StoredState &
  Pick<BrowserContextOptions, 'viewport' | 'locale'>;

interface Fixtures {
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

export const test = base.extend<SuiteOptions & Fixtures>({
  hasBlankBasemap: [false, { option: true }],

  async openPhone(
    {
      browser,
      baseURL,
      request,
      viewport,
      locale,
      contextOptions,
      hasBlankBasemap,
    },
    provide
  ) {
    await expect(await request.post('/api/dev/reset')).toBeOK();
    const contexts: BrowserContext[] = [];
    const consoleErrors = new Set<string>();

    await provide(async (options = {}) => {
      const localStorage = await createStoredItems(request, options);
      const context = await browser.newContext({
        ...contextOptions,
        viewport: options.viewport ?? viewport,
        locale: options.locale ?? locale,
        storageState: {
          cookies: [],
          origins: [{ origin: baseURL!, localStorage }],
        },
      });
      contexts.push(context);
      if (hasBlankBasemap) await serveBlankBasemap(context);
      const page = await context.newPage();
      collectConsoleErrors(page, consoleErrors);
      await applySafeArea(page);
      await page.goto('/');
      return new Phone(page);
    });

    // Closing a context aborts its requests, which the page can log as errors.
    const errorsBeforeClose = [...consoleErrors];
    await Promise.all(contexts.map(context => context.close()));
    expect(errorsBeforeClose).toEqual([]);
  },
});

export { expect };
