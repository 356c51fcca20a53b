// Browser tests: the preview against the real server on its own database.

import { defineConfig } from '@playwright/test';
import { createBaseConfig } from './support/baseConfig';
import type { SuiteOptions } from './support/fixtures';

export default defineConfig<SuiteOptions>(
  createBaseConfig({ SIMULATE_DRIVERS: '0', SEED_REPORTS: '0' }),
  { testMatch: '*.spec.ts', use: { hasBlankBasemap: true } }
);
