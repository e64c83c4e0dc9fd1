import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/support/findChromium';

const port = Number(process.env.E2E_PORT ?? 8090);

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    locale: 'en-GB',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  // The same flows run in both projects; the second also photographs every checked screen.
  projects: [{ name: 'flows' }, { name: 'screenshots' }],
  webServer: {
    command: `expo start dev --port ${port}`,
    url: `http://localhost:${port}`,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
