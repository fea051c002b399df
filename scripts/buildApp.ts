import { readSettings } from '../src/config/settings';
import { exportPhones, exportWeb } from './lib/exportApp';
import { fromRoot } from './lib/paths';
import { run } from './lib/run';
import { Problem, runScript } from './lib/script';

/** With no settings at all the bundles can still be checked. Some settings mean a release, which needs all. */
async function checkSettings() {
  const { stdout } = await run('expo', ['config', '--type', 'public', '--json'], { stdout: 'pipe' });
  const { settings, problems } = readSettings(JSON.parse(String(stdout)).extra.firebase);
  if (problems.length === 0) return;

  const advice = [...problems, 'Copy .env.example to .env and fill it in.'].join('\n');
  if (Object.values(settings).some(Boolean)) throw new Problem(advice);
  console.warn(`${advice}\nUntil then, the built app shows this notice in place of its first screen.\n`);
}

runScript(async () => {
  await checkSettings();
  console.log('Exporting for web…');
  await exportWeb(fromRoot(), fromRoot('dist'));
  console.log('Exporting for iOS and Android…');
  await exportPhones(fromRoot(), fromRoot('dist/phones'));
  console.log('The web app is in dist/, and the phone bundles are in dist/phones/.');
});
