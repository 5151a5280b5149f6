import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  // Flows share the one project in which the emulated functions run.
  workers: 1,
  retries: 0,
  reporter: 'list',
  reportSlowTests: null,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: chromiumLaunchOptions(), screenshot: 'only-on-failure' },
});
