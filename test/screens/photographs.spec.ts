import path from 'node:path';
import { test } from '../e2e/support/fixtures';
import { waitUntilInstalled } from '../e2e/support/installed';
import { frame, photograph } from './camera';
import { ON_PURPOSE } from './catalogue/mishaps';
import { everyScreen, expectShown, TOURS, walk } from './catalogue/tours';
import { castFor } from './states';
import { photoName, VIEWS } from './views';

const { folder, names, states, views } = JSON.parse(process.env.SCREENS_PLAN);

async function goOffline(page) {
  await waitUntilInstalled(page);
  await page.context().setOffline(true);
}

for (const state of states) {
  const wanted = (entry) =>
    entry.states.includes(state) && (names.length === 0 || names.some((name) => entry.name.includes(name)));

  for (const [tour, screens] of Object.entries(TOURS)) {
    if (!everyScreen(screens).some(wanted)) continue;

    test(`${tour}, ${state}`, async ({ newDevice, expectFault }) => {
      expectFault(ON_PURPOSE);
      const page = await newDevice({ serviceWorkers: state === 'offline' ? 'allow' : 'block' });
      const cast = await castFor(state);

      async function show(entry, view) {
        await frame(page, view);
        // A list that gains or loses a column draws its rows anew, which shuts a row's sheet.
        if (await entry.proof(page).isHidden()) await entry.open(page, cast);
        await expectShown(page, entry);
      }

      async function visit(entry) {
        // No sooner, because in a browser the PIN needs a connection.
        if (state === 'offline') await goOffline(page);
        for (const view of views) {
          await show(entry, VIEWS[view]);
          await photograph(page, VIEWS[view], path.join(folder, photoName(entry.name, state, view)));
        }
        await show(entry, VIEWS['390']);
      }

      await walk(screens, { page, cast, wanted, visit });
    });
  }
}
