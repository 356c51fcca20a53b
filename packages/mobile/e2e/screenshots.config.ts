// Captures every screen and state, with sample reports and traffic on the map.

import { defineConfig } from '@playwright/test';
import { createBaseConfig } from './support/baseConfig';

export default defineConfig(createBaseConfig({}), {
  testMatch: '*.screens.ts',
  timeout: 300_000,
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
});
