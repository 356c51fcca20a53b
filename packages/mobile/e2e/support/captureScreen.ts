// Saves the current screen in both themes and checks it with axe.

import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type Route } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  large: { width: 430, height: 932 },
  landscape: { width: 844, height: 390 },
};

/** Enlarges all text as a phone's text size setting does. */
export async function scaleText(page: Page, factor: number): Promise<void> {
  await page.addStyleTag({
    content: `:is(div, h1)[dir='auto'] { zoom: ${factor}; }`,
  });
}

async function waitUntilDrawn(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 4; frame += 1)
      await new Promise(requestAnimationFrame);
  });
  await expect(page.locator('[data-map-idle="false"]:visible')).toHaveCount(0, {
    timeout: 60_000,
  });
}

async function listSeriousViolations(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`)
    );
}

const createAxe = (page: Page): AxeBuilder =>
  new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });

async function captureTheme(
  page: Page,
  fileName: string,
  axe: AxeBuilder
): Promise<void> {
  await waitUntilDrawn(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, fileName),
    animations: 'disabled',
  });
  expect
    .soft(await listSeriousViolations(axe), `axe on ${fileName}`)
    .toEqual([]);
}

/** Leaves the page in the other theme, because each change redraws the map. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const isDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches
  );
  await captureTheme(
    page,
    `${name}.${isDark ? 'dark' : 'light'}.png`,
    // Phones scroll by touch, and screen readers scroll by themselves.
    createAxe(page).disableRules('scrollable-region-focusable')
  );
  const colorScheme = isDark ? 'light' : 'dark';
  await page.emulateMedia({ colorScheme });
  await captureTheme(
    page,
    `${name}.${colorScheme}.png`,
    createAxe(page).withRules('color-contrast')
  );
}

/** Captures the screen that `open` leads to while requests to `url` are pending. */
export async function captureLoading(
  page: Page,
  name: string,
  url: RegExp,
  open: () => Promise<void>
): Promise<void> {
  const pendingRoutes: Route[] = [];
  await page.route(url, route => void pendingRoutes.push(route));
  await open();
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, name);
  await Promise.all(pendingRoutes.map(route => route.continue()));
  await page.unroute(url);
}
