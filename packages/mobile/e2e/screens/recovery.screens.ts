// The screen that replaces the app when stored data makes rendering fail.

import { expect, test } from '@playwright/test';
import { captureScreen, scaleText, VIEWPORTS } from '../support/captureScreen';
import { applySafeArea } from '../support/safeArea';
import { findButton } from '../support/screenSteps';

// `openPhone` would fail the test, because React logs the rendering error.
test('recovery', async ({ page }) => {
  await page.addInitScript(() => {
    localStorage.setItem(
      'persist:preferences',
      JSON.stringify({ hasCompletedOnboarding: 'true' })
    );
    localStorage.setItem(
      'persist:recentPlaces',
      JSON.stringify({ places: '[null]' })
    );
  });
  await applySafeArea(page);
  await page.goto('/');
  await expect(findButton(page, 'Reset the app')).toBeVisible();
  await captureScreen(page, 'recovery');
  await findButton(page, 'Reset the app').click();
  await captureScreen(page, 'recovery-reset');
  await findButton(page, 'Cancel').click();

  await page.setViewportSize(VIEWPORTS.landscape);
  await applySafeArea(page);
  await scaleText(page, 1.3);
  await findButton(page, 'Reset the app').scrollIntoViewIfNeeded();
  await captureScreen(page, 'recovery-landscape');
});
