import { defineConfig } from '@playwright/test';

import { METRO_PORT, METRO_SETTINGS, PREVIEW_URL } from './dev/preview/addresses';
import { findChromium } from './e2e/support/chromium';
import { SCREEN_SIZES } from './e2e/support/screen-sizes';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build-preview.ts',
  forbidOnly: Boolean(process.env.CI),
  // The report marks a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // Each test runs a server and a browser.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: SCREEN_SIZES.phone.viewport,
    locale: 'en-US',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts', timeout: 480_000 },
  ],
  webServer: {
    command: `npx expo start --port ${METRO_PORT}`,
    env: { ...METRO_SETTINGS, EXPO_OFFLINE: '1' },
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
