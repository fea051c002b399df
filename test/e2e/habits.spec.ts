import { householdOnMondayThe4th, openDay } from './support/calendar';
import { expect, test } from './support/fixtures';
import { button, card, heading, openParent, openTab, signIn } from './support/steps';

const THREE_A_WEEK = { repeat: 'weekdays', weekdays: [1, 3, 5], trusted: true };

test('Streaks: excusing Wednesday leaves a streak of 2 and a rate of 2 of 2', async ({
  newDevice,
  clock,
}) => {
  const { home, date, goTo } = await householdOnMondayThe4th(clock);
  const mia = await home.addChild('Mia');
  const piano = await home.addTask('Piano', [mia], THREE_A_WEEK);
  await home.report(piano, mia);
  await goTo(8);
  await home.report(piano, mia);
  const page = await newDevice();
  await signIn(page, home.email);
  await openParent(page);
  await expect(button(page, /^Mia, .* 2 of 3/)).toBeVisible();

  await openTab(page, 'History');
  const wednesday = await openDay(page, date(6));
  await button(wednesday, /^Piano/).click();
  await button(wednesday, 'Excuse').click();
  await expect(button(wednesday, 'Count again')).toBeVisible();
  await button(wednesday, 'Close').click();
  await expect(page.getByLabel('Undo: Piano for Mia')).toHaveCount(2);
  await openTab(page, 'Home');
  await button(page, /^Mia, /).click();
  await expect(card(page, 'Piano')).toContainText('2 of 2 · 2 in a row');
});

test('Habits: ten weeks give the figures, a finding and a graduation that can be undone', async ({
  newDevice,
  clock,
}) => {
  const { home, date, goTo } = await householdOnMondayThe4th(clock);
  const mia = await home.addChild('Mia');
  await home.addChild('Sam');
  const bed = await home.addTask('Make bed', [mia], THREE_A_WEEK);
  const piano = await home.addTask('Piano', [mia], THREE_A_WEEK);
  // Of thirty days, the bed is missed on the eighth and the piano on every Monday.
  for (let turn = 0; turn < 30; turn++) {
    if (turn > 0) await goTo(4 + 7 * Math.floor(turn / 3) + 2 * (turn % 3));
    if (turn !== 7) await home.report(bed, mia);
    if (turn % 3 > 0) await home.report(piano, mia);
  }
  await goTo(74);
  await home.addTask('Post the card', [mia], { repeat: 'once', date: date(74) });
  const page = await newDevice();
  await signIn(page, home.email);
  await openParent(page);
  await button(page, 'Ready to graduate: Mia has kept up “Make bed” for ten weeks.').click();

  await expect(card(page, 'Make bed')).toContainText('11 of 11 · 22 in a rowStrong');
  await expect(card(page, 'Piano')).toContainText('8 of 11 · 2 in a rowGrowing');
  await expect(card(page, 'Piano').getByLabel('Done: 8. Missed: 3. Excused: 0. Waiting: 1.')).toBeVisible();
  await expect(page.getByText(/^Often missed/)).toHaveText(['Often missed on Mondays']);
  await expect(card(page, 'Week by week')).toContainText(`${'83%'.repeat(7)}0%`);
  await expect(card(page, 'Post the card')).toBeHidden();

  await button(page, /^Graduate: /).click();
  await button(page, 'Graduate').click();
  await expect(card(page, 'Make bed')).toContainText('Mia does this without points');
  expect(await home.report(bed, mia)).toMatchObject({ status: 'approved', pointsAwarded: 0 });
  await expect(card(page, 'Make bed')).toContainText('12 of 12 · 23 in a row');
  await button(page, 'Undo graduation: Make bed').click();
  await expect(button(page, 'Graduate: Make bed')).toBeVisible();

  await page.getByRole('radio', { name: 'Sam' }).click();
  await expect(heading(page, 'No habits yet')).toBeVisible();
  await button(page, 'Edit Sam').click();
  await expect(button(page, 'Save child')).toBeVisible();
});
