// Saves the current screen in both themes and checks it with axe.

import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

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

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // Phones scroll by touch, and screen readers scroll by themselves.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`)
    );
}

export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitUntilDrawn(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.png`),
    });
    expect
      .soft(await listSeriousViolations(page), `axe on ${name}, ${colorScheme}`)
      .toEqual([]);
  }
}
