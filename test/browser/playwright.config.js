import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from '../support/chromium.js';

// A test words days and works out ages as its phones do, also while only one of the two zones is in a new year.
process.env.TZ = PHONE.timezoneId;

export default defineConfig({
  testMatch: '**/*.test.js',
  outputDir: `../.output/browser-${process.env.KULIS_PORT}`,
  reporter: 'list',
  // Every test starts by emptying the one database.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // On the emulator, a listener can miss a write made just as it starts.
  retries: process.env.CI ? 1 : 0,
  timeout: 120 * 1000,
  expect: { timeout: 20 * 1000 },
  use: { launchOptions, actionTimeout: 20 * 1000, screenshot: 'only-on-failure' },
});
