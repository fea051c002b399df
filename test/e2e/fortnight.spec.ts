import { uniqueAddress } from '../support/inbox';
import { householdOnMondayThe4th, openDay } from './support/calendar';
import { expect, test } from './support/fixtures';
import { PIN } from './support/household';
import {
  balance,
  button,
  card,
  choose,
  enterAddressAndCode,
  field,
  heading,
  leaveChild,
  lock,
  openChild,
  openParent,
  openTab,
  signIn,
  tapPin,
} from './support/steps';

const confirm = (page, name) => button(page.getByRole('dialog').last(), name).click();
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).check();

/** By key: yesterday's news may arrive above the cards and move them in the middle of a click. */
async function report(page, title) {
  const done = button(page, `Done: ${title}`);
  await done.press('Enter');
  await expect(done).toBeHidden();
}

async function addTask(page, { title, points, who }, more) {
  await button(page, 'New task').click();
  await field(page, 'Title').fill(title);
  await choose(page, String(points));
  for (const name of who) await tick(page, name);
  await more();
  await button(page, 'Save task').click();
}

async function planTheFortnight(page) {
  await button(page, 'Add a child').click();
  await field(page, 'Name').fill('Ben');
  await button(page, 'Save child').click();
  await choose(page, '3–5');
  await button(page, /^Add 5 tasks/).click();

  await addTask(page, { title: 'Open curtains', points: 2, who: ['Mia'] }, async () => {
    await button(page, /^More options/).click();
    await choose(page, 'Morning');
    await page.getByRole('switch', { name: 'Trusted task' }).check();
  });
  await addTask(page, { title: 'Dishes', points: 5, who: ['Mia', 'Sam'] }, () => choose(page, 'Take turns'));
  await addTask(page, { title: 'Walk the dog', points: 10, who: ['Mia', 'Sam'] }, async () => {
    await choose(page, 'Anyone');
    await choose(page, 'More');
    await field(page, 'Every how many days?').fill('2');
  });

  await button(page, 'Reward').click();
  await field(page, 'Title').fill('Game hour');
  await field(page, 'Cost').fill('15');
  await choose(page, 'Chosen children');
  await tick(page, 'Sam');
  await choose(page, 'Per week');
  await button(page, 'Save reward').click();
}

async function inSettings(page, row, work) {
  await openTab(page, 'Settings');
  await button(page, row).click();
  await work();
  await button(page, 'Back').click();
}

async function makeOwnDevice(page, whose) {
  await openParent(page);
  await inSettings(page, /^Devices/, async () => {
    await button(page, 'Change use: This device').click();
    await choose(page, whose);
    await field(page, 'Your PIN').fill(PIN);
    await confirm(page, 'Save');
    await expect(card(page, 'This device')).toContainText(whose);
  });
  await lock(page);
  await page.reload();
}

test('Fortnight: two parents, three children and three devices end on the balances worked out', async ({
  page: kitchen,
  newDevice,
  clock,
}) => {
  // It takes four minutes on two slow cores.
  test.setTimeout(600_000);
  const { home, date, goTo } = await householdOnMondayThe4th(clock);
  for (const name of ['Mia', 'Sam']) await home.addChild(name);
  const [parent, sams] = [await newDevice(), await newDevice()];
  const secondAddress = uniqueAddress();

  await signIn(kitchen, home.email);
  await openParent(kitchen);
  await planTheFortnight(kitchen);
  await inSettings(kitchen, /^Parents/, async () => {
    await button(kitchen, 'Invite a parent').click();
    await field(kitchen, 'Their e-mail').fill(secondAddress);
    await field(kitchen, 'Your PIN').fill(PIN);
    await button(kitchen, 'Send invitation').click();
  });
  await lock(kitchen);

  await parent.goto('/');
  await enterAddressAndCode(parent, secondAddress);
  await button(parent, 'Accept').click();
  await makeOwnDevice(parent, "A parent's own");
  await signIn(sams, home.email);
  await makeOwnDevice(sams, "Sam's own");

  async function mend(day, row, action, status) {
    await openTab(parent, 'History');
    const popup = await openDay(parent, date(day));
    await button(popup, row).click();
    await button(popup, action).click();
    await expect(button(popup, status)).toBeVisible();
    await button(popup, 'Close').click();
  }

  const mornings = {
    async 6() {
      await openTab(parent, 'History');
      await button(parent, 'Undo: Get dressed for Ben').click();
      await confirm(parent, 'Undo approval');
      await openTab(parent, 'Approvals');
      await button(parent, 'Reject Get dressed for Ben').click();
    },
    async 8() {
      await mend(
        7,
        'Open curtains, Mia · 2 points, Missed',
        'Record as done',
        'Open curtains, Mia · +2, Approved',
      );
      await mend(8, 'Dishes, Mia · 5 points, Open', 'Hand to Sam', 'Dishes, Sam · 5 points, Open');
    },
    async 9() {
      await openTab(sams, 'Rewards');
      await button(sams, 'Choose something to save for').click();
      await confirm(sams, /^Game hour/);
      await expect(button(sams, /^Saving for Game hour, 15 of 15/)).toBeVisible();
      await button(sams, 'Apply: Game hour').click();
      await openTab(parent, 'Approvals');
      await button(parent, 'Approve Game hour for Sam').click();
      await expect(heading(sams, '20 points available')).toBeVisible();
      await expect(card(card(sams, 'Choose a reward'), 'Game hour')).toContainText('back next week');
      await openTab(sams, 'Today');
    },
    async 12() {
      await inSettings(parent, /^Days off/, async () => {
        await choose(parent, 'Ben');
        await parent.getByLabel('First day').fill(date(11));
        await button(parent, 'Give 2 days off').click();
        await expect(heading(parent, 'Off now')).toBeVisible();
      });
    },
    14: () => mend(13, 'Dishes, Sam · 5 points, Missed', 'Excuse', 'Dishes, Sam · 5 points, Excused'),
    async 15() {
      await openTab(parent, 'Home');
      await button(parent, 'Give or take points').click();
      await choose(parent, 'Mia');
      await choose(parent, 'Take');
      await field(parent, 'Points').fill('3');
      await field(parent, 'Reason').fill('Spent at the fair');
      await button(parent, 'Take points').click();
    },
  };

  const [teeth, curtains, dishes, dog] = ['Brush teeth', 'Open curtains', 'Dishes', 'Walk the dog'];
  const days = {
    4: { Ben: [teeth], Mia: [curtains, dishes], Sam: [dog] },
    5: { Ben: [teeth, 'Get dressed'], Mia: [curtains], Sam: [dishes] },
    6: { Ben: [teeth], Mia: [curtains, dishes, dog] },
    7: { Ben: [teeth], Sam: [dishes] },
    8: { Ben: [teeth], Mia: [curtains], Sam: [dishes, dog] },
    9: { Ben: [teeth], Mia: [curtains], Sam: [dishes] },
    10: { Ben: [teeth], Mia: [curtains, dishes, dog] },
    11: { Mia: [curtains], Sam: [dishes] },
    12: { Mia: [curtains, dishes], Sam: [dog] },
    13: { Ben: [teeth], Mia: [curtains] },
    14: { Ben: [teeth], Mia: [curtains, dishes, dog] },
    15: { Ben: [teeth], Mia: [curtains], Sam: [dishes] },
    16: { Ben: [teeth], Mia: [curtains, dishes], Sam: [dog] },
    17: { Ben: [teeth], Mia: [curtains], Sam: [dishes] },
  };

  for (const [day, done] of Object.entries(days)) {
    await test.step(`The ${day}th`, async () => {
      if (day !== '4') await goTo(Number(day));
      // Closing a day restarts listeners, and the emulator may drop a report that meets one starting.
      await home.send('sync', {});
      await tapPin(parent);
      await mornings[day]?.();
      await openTab(parent, 'Approvals');

      for (const [name, titles] of Object.entries(done)) {
        if (name !== 'Sam') await openChild(kitchen, name);
        for (const title of titles) {
          await report(name === 'Sam' ? sams : kitchen, title);
          if (title === curtains) await expect(card(kitchen, title)).toContainText('Approved');
          else await expect(button(parent, `Approve ${title} for ${name}`)).toBeVisible();
        }
        if (name !== 'Sam') await leaveChild(kitchen);
      }

      const untrusted = Object.values(done)
        .flat()
        .filter((title) => title !== curtains);
      await button(parent, untrusted.length > 1 ? `Approve ${untrusted.length} tasks` : /^Approve /).click();
      await expect(parent.getByText(/tasks approved|approved, \+/)).toBeVisible();
    });
  }

  await openTab(parent, 'Home');
  // Twelve brushings at 2. Of the second week, five days count, with five tasks each.
  await expect(button(parent, /^Ben, 24 points, 20% · 5 of 25/)).toBeVisible();
  // Curtains 14 × 2, dishes 6 × 5 and the dog 3 × 10, less 3.
  await expect(button(parent, /^Mia, 85 points, 100% · 11 of 11/)).toBeVisible();
  // Dishes 7 × 5 and the dog 4 × 10, less the game hour.
  await expect(button(parent, /^Sam, 60 points, 100% · 5 of 5/)).toBeVisible();
  await expect(balance(sams)).toHaveAccessibleName('60 points');
  await openChild(kitchen, 'Mia');
  await expect(balance(kitchen)).toHaveAccessibleName('85 points');
});
