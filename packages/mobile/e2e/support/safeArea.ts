// Gives a page the safe area of a real phone of its size.

import type { Page } from '@playwright/test';

const PORTRAIT_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20 };
const LANDSCAPE_INSETS = { left: 47, right: 47, bottom: 21 };

export async function applySafeArea(page: Page): Promise<void> {
  const { width, height } = page.viewportSize()!;
  const portraitInsets = height < 700 ? SMALL_PHONE_INSETS : PORTRAIT_INSETS;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: width > height ? LANDSCAPE_INSETS : portraitInsets,
  });
}
