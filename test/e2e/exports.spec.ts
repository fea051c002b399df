import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { addDays, DAY, startOfWeek } from '../../domain/days';
import { expect, test } from './support/fixtures';
import { createHousehold } from './support/household';
import { button, openParent, openTab, signIn } from './support/steps';

async function openExports(page, home) {
  await signIn(page, home.email);
  await openParent(page);
  await openTab(page, 'Settings');
  await button(page, 'Print and export').click();
}

async function download(page, title) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, `Export: ${title}`).click()]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

const columnsOf = ({ text }, ...names) =>
  Papa.parse(text, { header: true, delimiter: ',' }).data.map((row) => names.map((name) => row[name]));

test('Export: the ledger and history as CSV, and everything as JSON', async ({ page, clock }) => {
  const home = await createHousehold({ clock });
  const yesterday = home.today();
  const zoe = await home.addChild('Zoë');
  const sum = await home.addTask('=1+1', [zoe], { points: 12 });
  const gone = await home.addTask('Water plants', [zoe], { points: 3 });
  await home.addTask('Read, then sleep', [zoe]);
  await home.approve(await home.report(sum, zoe), { note: 'Très "bien"' });
  await home.approve(await home.report(gone, zoe));
  const request = await home.apply(await home.addReward('Crêpe', 10), zoe, 10);
  await home.send('decide', {
    decisions: [{ kind: 'reward', id: request, revision: 1, approve: true, note: null }],
  });
  await home.send('deleteTask', { id: gone });
  await clock.advance(DAY);
  const today = home.today();
  await openExports(page, home);

  const ledger = await download(page, 'Points history');
  expect(ledger.name).toBe(`tidyfinch-points-${today}.csv`);
  expect(ledger.text).toMatch(/^\uFEFFDate,Time,Child,/);
  expect(columnsOf(ledger, 'Date', 'Child', 'Type', 'Title', 'Points', 'Balance', 'Note')).toEqual([
    [yesterday, 'Zoë', 'Task', "'=1+1", '12', '12', 'Très "bien"'],
    [yesterday, 'Zoë', 'Task', '(deleted task)', '3', '15', ''],
    [yesterday, 'Zoë', 'Reward', 'Crêpe', '-10', '5', ''],
  ]);
  // The family lives where it is about noon, whatever the browser's zone.
  expect(columnsOf(ledger, 'Time')[0][0]).toMatch(/^1[23]:\d\d$/);

  const history = await download(page, 'Task history');
  expect(columnsOf(history, 'Date', 'Task', 'Status', 'Points', 'Points awarded')).toEqual([
    [yesterday, "'=1+1", 'Approved', '12', '12'],
    [yesterday, 'Read, then sleep', 'Missed', '5', '0'],
    [yesterday, '(deleted task)', 'Approved', '3', '3'],
    [today, "'=1+1", 'Open', '12', '0'],
    [today, 'Read, then sleep', 'Open', '5', '0'],
  ]);

  const everything = JSON.parse((await download(page, "All the family's data")).text);
  expect(everything).toMatchObject({
    family: { name: 'The Parkers' },
    children: [{ name: 'Zoë', pointsBalance: 5 }],
    rewards: [{ title: 'Crêpe' }],
    requests: [{ status: 'granted' }],
  });
  expect([everything.tasks.length, everything.ledger.length, everything.occurrences.length]).toEqual([
    2, 3, 5,
  ]);
});

test("Export: next week's fridge chart shows turns and days off", async ({ page }) => {
  const home = await createHousehold();
  const monday = addDays(startOfWeek(home.today(), 1), 7);
  const mia = await home.addChild('Mia');
  const ben = await home.addChild('<i>Ben</i>');
  await home.addChild('Baby');
  await home.addTask('<img src=x> & "bed"', [mia]);
  await home.addTask('Dishes', [mia, ben], { sharing: 'turns', startDate: monday, icon: 'plate' });
  await home.send('addPause', {
    id: crypto.randomUUID(),
    fields: { childId: mia, from: addDays(monday, 4), to: addDays(monday, 4) },
  });
  await openExports(page, home);
  await page.getByRole('radio', { name: 'Next week' }).click();
  await page.evaluate(() =>
    document.addEventListener(
      'load',
      ({ target }) => {
        if (target.contentWindow) target.contentWindow.print = () => (window.printed = target.srcdoc);
      },
      true,
    ),
  );
  await button(page, 'Print or save as PDF').click();
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();

  await page.route('/chart', (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await page.goto('/chart');
  await expect(page.getByRole('heading')).toHaveText(["Mia's week", "<i>Ben</i>'s week"]);
  const marksOf = (name) =>
    page
      .getByRole('row', { name })
      .evaluateAll((rows) =>
        rows.map((row) => [...row.querySelectorAll('td')].map((cell) => cell.dataset.mark).join(' ')),
      );
  expect(await marksOf('<img src=x> & "bed"')).toEqual(['todo todo todo todo dayOff todo todo']);
  expect(await marksOf('Dishes')).toEqual([
    'todo sibling todo sibling dayOff sibling todo',
    'sibling todo sibling todo sibling todo sibling',
  ]);
  expect(await page.evaluate(() => [...document.images].every((image) => image.naturalWidth > 0))).toBe(true);
  for (const format of ['A4', 'Letter']) {
    expect((await page.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  }
});
