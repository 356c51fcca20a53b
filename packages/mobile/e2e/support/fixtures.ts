// The `test` of every browser test: phones in their own browser contexts, on
// roads without earlier tests' reports, and no console error.

import {
  test as base,
  expect,
  type APIRequestContext,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { PERMISSION_KEY, POSE_KEY } from '../../dev/browser/previewHandle';
import { DEMO_POSES } from '../../dev/device/demoPoses';
import { TOKEN_KEY } from '../../dev/device/simulatedAdapters';
import type { Pose } from '../../dev/device/SimulatedCar';
import type { PermissionStatus } from '../../src/platform/types';
import type { PreferencesState } from '../../src/store/preferencesSlice';
import { Phone } from './Phone';
import { applySafeArea } from './safeArea';
import { createSession } from './sessions';

export interface PhoneOptions extends Pick<
  BrowserContextOptions,
  'viewport' | 'locale'
> {
  /** Starts at onboarding, before any permission. */
  isFreshInstall?: boolean;
  permission?: PermissionStatus;
  pose?: Pose;
  preferences?: Partial<PreferencesState>;
  /** Starts with a session for this email address, created through the API. */
  signedInAs?: string;
}

// Chromium logs every 4xx response, and tests provoke refusals on purpose.
const EXPECTED_CONSOLE_ERROR =
  /Failed to load resource: (.* status of 4\d\d|net::ERR_)/;

/** redux-persist encodes each field of a slice as JSON by itself. */
function createStoredSlice(sliceName: string, state: object) {
  const fields = Object.entries(state).map(([name, value]) => [
    name,
    JSON.stringify(value),
  ]);
  return {
    name: `persist:${sliceName}`,
    value: JSON.stringify(Object.fromEntries(fields)),
  };
}

async function createStoredItems(
  request: APIRequestContext,
  {
    isFreshInstall,
    permission,
    pose = DEMO_POSES.pocitos,
    preferences,
    signedInAs,
  }: PhoneOptions
) {
  const items = [
    {
      name: PERMISSION_KEY,
      value: permission ?? (isFreshInstall ? 'undetermined' : 'granted'),
    },
    { name: POSE_KEY, value: JSON.stringify(pose) },
    createStoredSlice('preferences', {
      hasCompletedOnboarding: !isFreshInstall,
      ...preferences,
    }),
  ];
  if (!signedInAs) return items;
  const { token, user } = await createSession(request, signedInAs);
  return [
    ...items,
    { name: TOKEN_KEY, value: token },
    createStoredSlice('session', { user }),
  ];
}

export const test = base.extend<{
  openPhone(options?: PhoneOptions): Promise<Phone>;
}>({
  async openPhone(
    { browser, baseURL, request, viewport, locale, contextOptions },
    provide
  ) {
    await expect(await request.post('/api/dev/reset')).toBeOK();
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provide(async (options = {}) => {
      const context = await browser.newContext({
        ...contextOptions,
        viewport: options.viewport ?? viewport,
        locale: options.locale ?? locale,
        storageState: {
          cookies: [],
          origins: [
            {
              origin: baseURL!,
              localStorage: await createStoredItems(request, options),
            },
          ],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error =>
        consoleErrors.push(error.stack ?? error.message)
      );
      page.on('console', message => {
        if (
          message.type() === 'error' &&
          !EXPECTED_CONSOLE_ERROR.test(message.text())
        ) {
          consoleErrors.push(message.text());
        }
      });
      await applySafeArea(page);
      await page.goto('/');
      return new Phone(page);
    });

    // Closing a context aborts its requests, which the page can log as errors.
    const errorsBeforeClose = [...new Set(consoleErrors)];
    await Promise.all(contexts.map(context => context.close()));
    expect(errorsBeforeClose).toEqual([]);
  },
});

export { expect };
