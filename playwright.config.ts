import { defineConfig } from '@playwright/test';
import { PORTS } from './dev/localServices';
import { launchOptions, PHONE } from './test/support/chromium';

// Workers inherit this, so runs that overlap keep their results apart.
process.env.E2E_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: `${__dirname}/test-results/${process.env.E2E_RUN}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: process.env.E2E_BASE_URL ?? `http://localhost:${PORTS.expo}`,
    launchOptions,
    actionTimeout: 30_000,
    // Installing copies the whole app into each new device. Tests of an offline launch allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
