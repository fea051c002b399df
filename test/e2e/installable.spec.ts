import { cp, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { writeServiceWorker } from '../../scripts/lib/serviceWorker';
import { serveFolder } from '../support/serveFolder';
import { test as base, expect } from './support/fixtures';
import { waitUntilInstalled } from './support/installed';

const CHUNKS = '/_expo/static/js/web';

/** A host of its own, with a copy of the export that the test may replace. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  site: async ({}, provide, testInfo) => {
    expect(process.env.E2E_EXPORT, 'These tests need an export: use `npm run test:e2e`.').toBeDefined();
    const folder = testInfo.outputPath('site');
    await cp(process.env.E2E_EXPORT, folder, { recursive: true });
    const host = await serveFolder(folder);
    await provide({ ...host, folder });
    host.close();
  },
});
test.use({ serviceWorkers: 'allow' });

const welcome = (page) => page.getByRole('button', { name: 'Send me a code' });
const newEntryScript = (page) => page.locator(`script[src^="${CHUNKS}/next-"]`).first();

/** As in a real release, every chunk gets a new name and the old ones are gone. Returns the old addresses. */
async function releaseNewVersion(folder) {
  const names = await readdir(path.join(folder, CHUNKS));
  const chunk = (name) => path.join(folder, CHUNKS, name);
  for (const file of [path.join(folder, 'index.html'), ...names.map(chunk)]) {
    await writeFile(file, (await readFile(file, 'utf8')).replaceAll(`${CHUNKS}/`, `${CHUNKS}/next-`));
  }
  for (const name of names) await rename(chunk(name), chunk(`next-${name}`));
  await writeServiceWorker(folder);
  return names.map((name) => `${CHUNKS}/${name}`);
}

const unavailable = (page, addresses) =>
  page.evaluate(async (all) => {
    const found = await Promise.all(
      all.map((address) => fetch(address, { cache: 'no-store' }).catch(() => null)),
    );
    return all.filter((_, index) => !found[index]?.ok);
  }, addresses);

test('the web app can be installed to a home screen', async ({ page, context, site }) => {
  await page.goto(site.url);
  const devtools = await context.newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);

  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Tidyfinch', display: 'standalone', start_url: '/' });
  for (const { src, sizes } of manifest.icons) {
    const size = await page.evaluate(async (address) => {
      const { width, height } = await createImageBitmap(await (await fetch(address)).blob());
      return `${width}x${height}`;
    }, src);
    expect(size).toBe(sizes);
  }
});

test('the web app opens offline, with every chunk, font and picture', async ({ page, context, site }) => {
  await page.goto(site.url);
  await expect(welcome(page)).toBeVisible();
  await waitUntilInstalled(page);
  site.close();
  await context.setOffline(true);

  await page.reload();

  await expect(welcome(page)).toBeVisible();
  const files = (await readdir(site.folder, { recursive: true }))
    .filter((file) => /^(_expo|assets).*\.(js|ttf|webp|png)$/.test(file))
    .map((file) => `/${file}`);
  expect(files.length).toBeGreaterThan(100);
  expect(await unavailable(page, files)).toEqual([]);
});

test('a new version takes over at a launch, once no open page needs the old one', async ({
  page,
  context,
  site,
}) => {
  await page.goto(site.url);
  await expect(welcome(page)).toBeVisible();
  await waitUntilInstalled(page);
  const oldChunks = await releaseNewVersion(site.folder);

  const later = await context.newPage();
  await later.goto(site.url);
  await expect
    .poll(() => later.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state), {
      timeout: 60_000,
    })
    .toBe('installed');
  await later.reload();
  await expect(welcome(later)).toBeVisible();
  await expect(newEntryScript(later)).not.toBeAttached();
  expect(await unavailable(page, oldChunks)).toEqual([]);

  await page.close();
  await later.reload({ waitUntil: 'commit' });

  await expect(newEntryScript(later)).toBeAttached();
  await expect(welcome(later)).toBeVisible();
});
