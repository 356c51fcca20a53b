// Playwright settings that the tests and the screenshot capture share.

import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const API_PORT = process.env.E2E_API_PORT ?? '8001';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '5174';
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');

const API_COMMAND = 'poetry -C ../server run python -m dev --browser-tests';
const PREVIEW_COMMAND =
  'vite build --config dev/vite.config.mts --logLevel error && vite preview --config dev/vite.config.mts --logLevel silent';

const DISABLED_CHROMIUM_FEATURES = [
  // Each of these starts an unused renderer process for every browser context.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, which prevents these start-up requests.
  'AimEnabled',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export function createBaseConfig(
  serverEnvironment: Record<string, string>
): PlaywrightTestConfig {
  return {
    outputDir: path.join(MOBILE_DIRECTORY, 'test-results'),
    // Tests share the roads of one server, so they cannot run in parallel.
    workers: 1,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
      baseURL: PREVIEW_URL,
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'America/Montevideo',
      actionTimeout: 30_000,
      // Without a GPU, every animated frame of the map is drawn in software.
      contextOptions: { reducedMotion: 'reduce' },
      // Vite would compress the whole bundle again for every page load.
      extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
        args: [
          '--use-angle=swiftshader',
          '--enable-unsafe-swiftshader',
          '--disable-gpu-compositing',
          '--font-render-hinting=none',
          '--disable-lcd-text',
          `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
        ],
      },
    },
    webServer: {
      // Playwright would start a list of servers one after the other.
      command: `concurrently --kill-others --raw "${API_COMMAND}" "${PREVIEW_COMMAND}"`,
      cwd: MOBILE_DIRECTORY,
      env: {
        API_HOST: '127.0.0.1',
        API_PORT,
        PREVIEW_PORT,
        // React reports its warnings only in a development build.
        NODE_ENV: 'development',
        ...serverEnvironment,
      },
      url: `${PREVIEW_URL}/api/ready`,
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
  };
}
