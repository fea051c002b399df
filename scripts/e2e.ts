import { runBrowserTests } from './lib/browserTests';
import { exportDevEntry } from './lib/devEntry';
import { requireChromium } from './lib/prerequisites';
import { runScript } from './lib/script';
import { ensureServices } from './lib/services';

runScript(async () => {
  requireChromium();
  const [folder] = await Promise.all([exportDevEntry(), ensureServices()]);
  await runBrowserTests(folder, process.argv.slice(2));
});
