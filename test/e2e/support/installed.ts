import { expect, type Page } from '@playwright/test';

/** Waits until the app would open offline. Needs `serviceWorkers: 'allow'` and an export, not Metro. */
export async function waitUntilInstalled(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');
}
