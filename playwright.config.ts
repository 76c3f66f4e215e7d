import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './packages/server/dev/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  // Each worker runs a browser and a server.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Animating a map on software WebGL takes most of a test's time.
    reducedMotion: 'reduce',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'tests', testIgnore: '**/screens/*.spec.ts' },
    { name: 'accessibility', testDir: 'e2e/screens' },
    {
      name: 'screenshots',
      testDir: 'e2e/screens',
      timeout: 600_000,
      use: { shouldLoadTiles: true },
    },
  ],
});
