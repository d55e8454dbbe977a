import { defineConfig } from '@playwright/test';

import { launchOptions } from './e2e/support/browser';

const address = `http://127.0.0.1:${process.env.PORT ?? 4173}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: address,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    launchOptions,
  },
  webServer: {
    command: `serve dist --listen tcp://${new URL(address).host} --no-clipboard --no-compression --no-request-logging`,
    url: address,
    env: { NO_UPDATE_CHECK: '1' },
    reuseExistingServer: !process.env.CI,
  },
});
