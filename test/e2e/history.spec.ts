import { dailyTask } from '../../domain/input/taskDraft';
import { householdOnMondayThe4th, monthCard, openDay } from './support/calendar';
import { expect, test } from './support/fixtures';
import { createHousehold } from './support/household';
import { button, card, heading, openParent, openTab, signIn } from './support/steps';

async function openHistory(newDevice, home) {
  // At noon in New York it is already tomorrow here.
  const page = await newDevice({ timezoneId: 'Asia/Tokyo' });
  await signIn(page, home.email);
  await openParent(page);
  await openTab(page, 'History');
  return page;
}

const dottedDays = (page, day) =>
  monthCard(page, day)
    .getByRole('button')
    .filter({ has: page.getByLabel('Has tasks') });

/** The list reuses its elements, so only their places tell the order. */
const expectTopDown = (rows, texts) =>
  expect
    .poll(() =>
      rows.evaluateAll((all) =>
        all
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((row) => row.textContent),
      ),
    )
    .toEqual(texts.map((text) => expect.stringContaining(text)));

const edit = (home, id, childId, fields) =>
  home.send('editTask', {
    id,
    revision: 1,
    fields: { ...dailyTask([childId], home.today()), icon: 'bed', ...fields },
  });

test('Local days: a Monday task made on Thursday the 7th is on the 11th, 18th and 25th only', async ({
  newDevice,
  clock,
}) => {
  const { home, date, goTo } = await householdOnMondayThe4th(clock);
  await goTo(7);
  await home.addTask('Bins', [await home.addChild('Mia')], {
    repeat: 'weekdays',
    weekdays: [1],
    dueTime: '20:30',
  });
  const page = await openHistory(newDevice, home);
  await expect(dottedDays(page, date(7))).toHaveText(['11', '18', '25']);
  await expect(page.locator('[aria-current=date]')).toHaveText('7');
  await expect(heading(page, 'No points yet')).toBeVisible();

  await button(page, 'Next month').click();
  await expect(dottedDays(page, date(32)).first()).toHaveText(String(Number(date(32).slice(8))));
  await button(page, 'Back to today').click();
  const popup = await openDay(page, date(11));
  await expect(popup).toContainText('1 task planned');
  await expect(button(popup, 'Bins, Mia · 5 points, Open')).toBeVisible();
});

test('Rescheduling and Repricing: past days keep their tasks, their rate and their points', async ({
  newDevice,
  clock,
}) => {
  const { home, date, goTo } = await householdOnMondayThe4th(clock);
  const mia = await home.addChild('Mia');
  const bins = await home.addTask('Bins', [mia], { repeat: 'weekdays', weekdays: [1], points: 10 });
  await goTo(11);
  await home.approve(await home.report(bins, mia));
  await goTo(18);
  await edit(home, bins, mia, { title: 'Bins', points: 1 });
  const page = await openHistory(newDevice, home);

  await expect(card(page, 'Bins')).toContainText('+10');
  expect((await dottedDays(page, date(18)).allTextContents()).slice(0, 5)).toEqual([
    '4',
    '11',
    '18',
    '19',
    '20',
  ]);
  const popup = await openDay(page, date(11));
  await expect(popup).toContainText('1 of 1 approved · 10 points');
  await expect(button(popup, 'Bins, Mia · +10, Approved')).toBeVisible();
  await button(popup, 'Close').click();
  await expect(button(await openDay(page, date(19)), 'Bins, Mia · 1 point, Open')).toBeVisible();
});

test('History: a parent records forgotten tasks, undoes a rejection and hands a turn over', async ({
  newDevice,
  clock,
}) => {
  const { home, date, goTo } = await householdOnMondayThe4th(clock);
  const [mia, sam] = [await home.addChild('Mia'), await home.addChild('Sam')];
  await home.addTask('Make bed', [mia]);
  await home.addTask('Sweep', [mia, sam], { sharing: 'anyone', points: 7 });
  await home.approve(await home.report(await home.addTask('Bins', [mia, sam], { sharing: 'turns' }), mia), {
    approve: false,
  });
  await goTo(5);
  const page = await openHistory(newDevice, home);

  const yesterday = await openDay(page, date(4));
  await button(yesterday, 'Make bed, Mia · 5 points, Missed').click();
  await button(yesterday, 'Record as done').click();
  await expect(yesterday).toContainText('1 of 2 approved · 5 points');
  await button(yesterday, 'Bins, Mia · 5 points, Rejected').click();
  await button(yesterday, 'Undo rejection').click();
  await expect(card(yesterday, 'Bins')).toContainText('Reported');
  await button(yesterday, 'Record another task').click();
  await page.getByRole('dialog', { name: 'Record another task' }).getByRole('radio', { name: 'Sam' }).click();
  await button(page, 'Record Sweep for Sam').click();
  await expect(button(yesterday, 'Sweep, Sam · +7, Approved')).toBeVisible();
  await expect(yesterday).toContainText('2 of 3 approved · 12 points');
  await button(yesterday, 'Close').click();

  const today = await openDay(page, date(5));
  await button(today, 'Bins, Sam · 5 points, Open').click();
  await button(today, 'Hand to Mia').click();
  await expect(card(today, 'Bins')).toContainText('Mia · 5 points');
  await button(today, 'Close').click();
  await expect(card(page, 'Sweep')).toContainText('+7');
  await page.getByRole('radio', { name: 'Mia' }).click();
  await expect(card(page, 'Make bed')).toContainText('+5');
  await expect(card(page, 'Sweep')).toBeHidden();
});

test('History: a grant and a decline are undone from the ledger, and a deleted task keeps its rows', async ({
  newDevice,
}) => {
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  const bed = await home.addTask('Make bed', [mia]);
  await home.givePoints(mia, 20);
  await home.approve(await home.report(bed, mia), { note: 'So tidy' });
  for (const [title, approve] of [
    ['Ice cream', true],
    ['Cinema', false],
  ]) {
    const id = await home.apply(await home.addReward(title, 10), mia, 10);
    await home.send('decide', { decisions: [{ kind: 'reward', id, revision: 1, approve, note: null }] });
  }
  await home.send('archiveTask', { id: bed, revision: 1, archived: true });
  const page = await openHistory(newDevice, home);
  await expectTopDown(card(page, /^(Ice cream|Make bed|Points given)$/), ['−10', 'So tidy”+5', '+20']);

  await button(page, 'Undo: Ice cream for Mia').click();
  await button(page, 'Undo grant').click();
  await expectTopDown(card(page, 'Ice cream'), ['Correction: grant undone+10', 'Undone−10']);
  await expect(button(page, 'Undo: Ice cream for Mia')).toBeHidden();
  await button(page, 'Declined requests').click();
  await button(page, 'Undo: Cinema for Mia').click();
  await expect(page.getByRole('tab', { name: 'Approvals, 2 waiting' })).toBeVisible();

  await expect(card(page, 'Make bed')).toBeVisible();
  await home.send('deleteTask', { id: bed });
  await expect(card(page, '(deleted task)')).toContainText('+5');
  await expect(button(await openDay(page, home.today()), '(deleted task), Mia · +5, Approved')).toBeVisible();
});
