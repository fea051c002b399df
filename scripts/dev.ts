import { parseArgs } from 'node:util';
import waitOn from 'wait-on';
import { ADMIN_ENV, INBOX_URL, LOOPBACK, PORTS } from '../dev/localServices';
import { copyPublicFolder } from './lib/devEntry';
import { requireFreePort } from './lib/prerequisites';
import { run, runTypeScript } from './lib/run';
import { fail, runScript } from './lib/script';
import { startServices } from './lib/services';

const APP_URL = `http://localhost:${PORTS.expo}`;

function startExpo(lan: boolean) {
  return run('expo', ['start', 'dev', '--port', String(PORTS.expo), lan ? '--lan' : '--localhost'], {
    stdin: 'inherit',
    env: {
      // One bundle, so that no screen waits for Metro on its first visit.
      EXPO_NO_METRO_LAZY: process.env.EXPO_NO_METRO_LAZY ?? '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  });
}

async function seedAndAnnounce() {
  await runTypeScript('dev/runSeed.ts', { env: ADMIN_ENV });
  await waitOn({ resources: [`http-get://localhost:${PORTS.expo}/status`], proxy: false });
  console.log(`
Tidyfinch is running. Ctrl-C stops it.
  App    ${APP_URL}
  Inbox  ${INBOX_URL} (each mail is printed here too)
Sign in with any address, or as the sample family in dev/README.md.
`);
}

runScript(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;

  await requireFreePort(PORTS.expo, 'Expo');
  await startServices({ host: lan ? '0.0.0.0' : LOOPBACK, printMail: true });
  await copyPublicFolder();
  seedAndAnnounce().catch(fail);
  await startExpo(lan);
});
