import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { stripVTControlCharacters } from 'node:util';
import waitOn from 'wait-on';
import { ADMIN_ENV, FUNCTIONS_URL, LOOPBACK, PORTS, PROJECT_ID } from '../../dev/localServices';
import { assembleEmulatorProject } from './emulatorProject';
import { requireEmulatorTools, requireFreePort } from './prerequisites';
import { run, runTypeScript } from './run';
import { fail, Problem } from './script';

/**
 * The Functions emulator starts a process, which takes over a second, whenever all of a function's are busy.
 * Capping the calls in flight and starting that many beforehand means no call ever waits for one.
 */
const CALLS_IN_FLIGHT = 3;
const CALLABLES = ['visitor', 'household'];

/** The CLI's progress lines and tables. Warnings, errors and the functions' own logs are shown. */
const ROUTINE = [
  /^(i |✔|\+ |[┌│├└]|\s*$)/,
  /Serving at port|Emulator Hub host|Other reserved ports|Issues\? Report|Emulator UI is not starting/,
  /will drop support for Java|Env variable override|Using node@\d+ from host/,
  /Callable request verification passed/,
];

const ping = (callable: string) =>
  fetch(`${FUNCTIONS_URL}/${callable}`, { method: 'OPTIONS', signal: AbortSignal.timeout(60_000) });

function mustKeepRunning(child: Promise<unknown>, sentence: string) {
  const stopped = () => fail(new Problem(sentence));
  child.then(stopped, stopped);
}

async function startEmulators(host: string) {
  const folder = await assembleEmulatorProject(host);
  const { METADATA_SERVER_DETECTION, GCE_METADATA_HOST } = ADMIN_ENV;
  const cli = run(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    {
      cwd: folder,
      env: {
        METADATA_SERVER_DETECTION,
        GCE_METADATA_HOST,
        XDG_CONFIG_HOME: folder,
        FUNCTIONS_EMULATOR_PARALLEL: String(CALLS_IN_FLIGHT),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        npm_config_offline: 'true',
      },
      // Out of Ctrl-C's reach: on a second signal the CLI quits at once and leaves Java running.
      detached: process.platform !== 'win32',
      stdout: 'pipe',
      buffer: false,
    },
  );
  mustKeepRunning(cli, `The Firebase emulators stopped: their logs are in ${folder}.`);

  await new Promise<void>((ready) => {
    createInterface(cli.stdout as Readable).on('line', (coloured) => {
      const line = stripVTControlCharacters(coloured);
      if (line.includes('All emulators ready')) ready();
      else if (!ROUTINE.some((routine) => routine.test(line))) console.log(line);
    });
  });
  for (const callable of CALLABLES) {
    await Promise.all(Array.from({ length: CALLS_IN_FLIGHT }, () => ping(callable)));
  }
}

async function startInbox(printMail: boolean) {
  const inbox = runTypeScript('dev/inbox.ts', { stdout: printMail ? 'inherit' : 'ignore' });
  mustKeepRunning(inbox, 'The local inbox stopped.');
  await waitOn({ resources: [PORTS.smtp, PORTS.inbox].map((port) => `tcp:${LOOPBACK}:${port}`) });
}

/** Starts the emulators and the inbox, until the script ends. `host` is where the emulators listen. */
export async function startServices({ host = LOOPBACK, printMail = false } = {}) {
  await requireEmulatorTools();
  await requireFreePort(PORTS.auth, 'the Auth emulator');
  await requireFreePort(PORTS.firestore, 'the Firestore emulator');
  await requireFreePort(PORTS.functions, 'the Functions emulator');
  await requireFreePort(PORTS.smtp, 'the local mail server');
  await requireFreePort(PORTS.inbox, 'the inbox page');

  console.log('Starting the Firebase emulators and the inbox…');
  await Promise.all([startEmulators(host), startInbox(printMail)]);
}

/** Uses the services of a running `npm run dev`, or else starts them. */
export async function ensureServices() {
  const answer = await ping('visitor').catch(() => null);
  if (answer?.status === 204) console.log('Using the emulators and inbox that are already running.');
  else await startServices();
}
