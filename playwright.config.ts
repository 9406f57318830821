import { defineConfig } from '@playwright/test';
import { APP_URL, usesRunningServers } from './e2e/support/environment';
import { findChromium } from './e2e/support/findChromium';

const TIME_ZONE = 'Europe/London';

// Calendar dates that a test computes in Node must match those of the browser.
process.env.TZ = TIME_ZONE;

// Playwright empties its output directory, so concurrent runs each need their own. Workers load
// this file again and inherit the value.
process.env.E2E_OUTPUT_DIR ??= `test-results/${usesRunningServers ? process.pid : 'e2e'}`;

export default defineConfig({
  testDir: process.env.E2E_TEST_DIR ?? 'e2e',
  testMatch: '*.spec.ts',
  outputDir: process.env.E2E_OUTPUT_DIR,
  tsconfig: './tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: usesRunningServers
    ? undefined
    : {
        command: 'node --import tsx e2e/servers/main.ts',
        cwd: __dirname,
        url: `${APP_URL}/app.html`,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      },
});
