import { serveFolder } from '../../test/support/serveFolder';
import { run } from './run';

/** Runs Playwright against a web export. The services must be running. */
export async function runBrowserTests(folder: string, args: string[] = []) {
  const { url } = await serveFolder(folder);
  await run('playwright', ['test', ...args], { env: { E2E_BASE_URL: url, E2E_EXPORT: folder } });
}
