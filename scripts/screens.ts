import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { writeIndexPage } from '../test/screens/indexPage';
import { STATES, VIEWS } from '../test/screens/views';
import { runBrowserTests } from './lib/browserTests';
import { exportDevEntry } from './lib/devEntry';
import { fromRoot } from './lib/paths';
import { requireChromium } from './lib/prerequisites';
import { Problem, runScript } from './lib/script';
import { ensureServices } from './lib/services';

const someOf = (...names: string[]) => z.array(z.enum(names)).default(names);

const filters = z.strictObject({ state: someOf(...STATES), view: someOf(...Object.keys(VIEWS)) });

/** As in `npm run screens -- today plan --state longest --view 320`. Names match in part. */
function readFilters() {
  const many = { type: 'string', multiple: true } as const;
  const { values, positionals } = parseArgs({ options: { state: many, view: many }, strict: false });
  const { data, error } = filters.safeParse(values);
  if (error) throw new Problem(z.prettifyError(error));
  return { names: positionals, states: data.state, views: data.view };
}

runScript(async () => {
  const folder = fromRoot('screens');
  process.env.SCREENS_PLAN = JSON.stringify({ folder, ...readFilters() });
  requireChromium();
  const [app] = await Promise.all([exportDevEntry(), ensureServices(), mkdir(folder, { recursive: true })]);
  try {
    await runBrowserTests(app, ['--config', 'test/screens']);
  } finally {
    console.log(`The photographs are listed in ${await writeIndexPage(folder)}`);
  }
});
