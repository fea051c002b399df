import { parseArgs } from 'node:util';
import { run } from './lib/run';
import { Problem, runScript } from './lib/script';
import { ensureServices } from './lib/services';

const FULL_SCALE = { seed: 1, actions: 10_000, days: 366, families: 200, minutes: 45 };

const YEAR = 'test/soak/year.test.ts';

/** Races, guesses, bad input, other families' ids and a failing mail server. */
const SERVER_TESTS = [
  'books/races',
  'books/flows',
  'pin',
  'signIn',
  'transfer',
  'badInput',
  'access',
  'mail',
];

function readScale() {
  const options = Object.fromEntries(
    Object.keys(FULL_SCALE).map((name) => [name, { type: 'string' } as const]),
  );
  const asked = Object.entries(parseArgs({ options, strict: false }).values).map(([name, text]) => {
    if (name in FULL_SCALE && /^[1-9]\d{0,8}$/.test(String(text))) return [name, Number(text)];
    const names = Object.keys(FULL_SCALE).map((known) => `--${known}`);
    throw new Problem(`Cannot use --${name}: ${names.join(', ')} each take a whole number from 1 up.`);
  });
  return { ...FULL_SCALE, ...Object.fromEntries(asked) };
}

runScript(async () => {
  const env = { SOAK_SCALE: JSON.stringify(readScale()) };
  await ensureServices();
  const test = (...args: string[]) =>
    run('vitest', ['run', '--disableConsoleIntercept', '--maxWorkers', '1', ...args], { env });

  // The year takes as long as all the rest.
  const parts = await Promise.allSettled([
    test(YEAR),
    test('test/soak', ...SERVER_TESTS.map((name) => `test/functions/${name}.test.ts`), '--exclude', YEAR),
  ]);
  if (parts.some(({ status }) => status === 'rejected')) throw new Problem('The soak failed: see above.');
  console.log('The soak is clean.');
});
