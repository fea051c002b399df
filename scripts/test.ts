import { runBrowserTests } from './lib/browserTests';
import { exportDevEntry } from './lib/devEntry';
import { requireChromium } from './lib/prerequisites';
import { run } from './lib/run';
import { Problem, runScript } from './lib/script';
import { ensureServices } from './lib/services';

const failed: string[] = [];

/** A failing suite has printed its own report, and does not keep the others from running. */
const suite = (name: string, running: Promise<unknown>) => running.catch(() => failed.push(name));

async function runNodeSuites() {
  await Promise.all([ensureServices(), suite('unit', run('vitest', ['run', '--project', 'unit']))]);
  await suite('emulated', run('vitest', ['run', '--project', 'emulated', '--maxWorkers', '3']));
  await suite('native', run('jest', ['--maxWorkers', '2']));
}

runScript(async () => {
  requireChromium();
  const [folder] = await Promise.all([exportDevEntry(), runNodeSuites()]);
  await suite('browser', runBrowserTests(folder));
  if (failed.length > 0) throw new Problem(`These suites failed: ${failed.join(', ')}.`);
  console.log('Every suite passed.');
});
