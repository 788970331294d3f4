import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/server/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
