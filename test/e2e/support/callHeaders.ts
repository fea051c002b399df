import { randomUUID } from 'node:crypto';
import type { BrowserContext } from '@playwright/test';
import { FUNCTIONS_URL } from '../../../dev/localServices';

export function addCallHeaders(context: BrowserContext, headers: () => Record<string, string>) {
  return context.route(`${FUNCTIONS_URL}/*`, (route) =>
    route.fallback({ headers: { ...route.request().headers(), ...headers() } }),
  );
}

/** The functions limit each caller, and without a label every test device would count as the same one. */
export function labelAsOwnCaller(context: BrowserContext) {
  const [, first, second] = randomUUID().split('-');
  return addCallHeaders(context, () => ({ 'x-forwarded-for': `2001:db8:${first}:${second}::1` }));
}
