import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { SCREENS } from './e2e/support/screens.ts';
import { findChromium } from './scripts/support/programs.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  outputDir: '.cache/browser-results',
  fullyParallel: true,
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These limits only catch a hang. A busy machine must never fail a test.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: Object.entries(SCREENS).map(([name, use]) => ({ name, use })),
});
