import type { BrowserContext } from '@playwright/test';
import { LOOPBACK } from '../../../dev/localServices';

/** An empty host is a data: or blob: address. */
const LOCAL_HOSTS = ['', 'localhost', LOOPBACK];

/** Written by the browser or by Playwright, not by the app. */
const BROWSER_LINES = [
  /^Failed to load resource: /,
  /^Service Worker registration blocked by Playwright/,
  /cleardot\.gif.* Content Security Policy/,
];

/** Calls `report` for each thing that fails a test whatever it asserts. */
export function watchForFaults(context: BrowserContext, report: (fault: string) => void) {
  context.on('request', async (request) => {
    if (LOCAL_HOSTS.includes(new URL(request.url()).hostname)) return;
    await request.response().catch(() => null);
    // One that the page's own policy stopped was never sent.
    if (request.failure()?.errorText !== 'csp') report(`left loopback: ${request.url()}`);
  });
  context.on('weberror', (failure) => report(`page error: ${failure.error().stack ?? failure.error()}`));
  context.on('console', (line) => {
    const serious = ['error', 'warning'].includes(line.type());
    if (serious && !BROWSER_LINES.some((known) => known.test(line.text()))) {
      report(`console ${line.type()}: ${line.text()}`);
    }
  });
}
