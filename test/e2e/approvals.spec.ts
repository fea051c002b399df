import { expect, test } from './support/fixtures';
import { createHousehold } from './support/household';
import { button, card, field, heading, lock, openChild, openParent, openTab, signIn } from './support/steps';

async function openApprovals(page, home) {
  await signIn(page, home.email);
  await openParent(page);
  await button(page, 'Review').click();
}

test('Approvals: one tap approves every task at its current points, and Undo brings them back', async ({
  page,
}) => {
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  const bed = await home.addTask('Make bed', [mia]);
  const fish = await home.addTask('Feed the fish', [mia], { points: 3 });
  const teeth = await home.addTask('Brush teeth', [mia], { points: 2 });
  for (const task of [bed, fish, teeth]) await home.report(task, mia);
  await home.send('deleteTask', { id: fish });
  await home.send('graduate', { id: teeth, revision: 1, childId: mia, graduated: true });
  await home.givePoints(mia, 10);
  await home.apply(await home.addReward('Ice cream', 10), mia, 10);
  await openApprovals(page, home);

  await expect(card(page, '(deleted task)')).toContainText('+3');
  await expect(card(page, 'Brush teeth')).toContainText('0 now, +2 when reported');
  await button(page, 'Approve 3 tasks').click();
  await expect(page.getByText('3 tasks approved')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('3 decisions undone')).toBeVisible();
  await button(page, 'Approve 3 tasks').click();
  await expect(page.getByText('3 tasks approved')).toBeVisible();

  await button(page, 'Approve Ice cream for Mia').click();
  await expect(heading(page, 'All clear')).toBeVisible();
  await openTab(page, 'Home');
  await expect(button(page, /^Mia, 8 points, 100% · 3 of 3/)).toBeVisible();
});

test('Approvals: a rejection carries a typed note, never a phrase of praise', async ({ page }) => {
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  for (const title of ['Make bed', 'Tidy up']) await home.report(await home.addTask(title, [mia]), mia);
  await openApprovals(page, home);

  await button(page, 'Add a note to Make bed for Mia').click();
  await field(page, 'Note for Mia').fill('x'.repeat(101));
  await button(page, 'Reject Make bed for Mia').click();
  await expect(card(page, 'Make bed')).toContainText('Use at most 100 characters.');
  await field(page, 'Note for Mia').fill('The pillow too, please');
  await button(page, 'Reject Make bed for Mia').click();
  await expect(page.getByText('Make bed rejected for Mia')).toBeVisible();

  const chip = card(page, 'Tidy up').getByRole('checkbox');
  const phrase = await chip.innerText();
  await chip.check();
  await button(page, 'Reject Tidy up for Mia').click();
  await expect(page.getByText('Tidy up rejected for Mia')).toBeVisible();

  await lock(page);
  expect(await button(page, 'Undo').count()).toBe(0);
  await openChild(page, 'Mia');
  await expect(card(page, 'Make bed')).toContainText('The pillow too, please');
  await expect(button(page, 'Try again: Tidy up')).toBeVisible();
  await expect(card(page, 'Tidy up')).not.toContainText(phrase);
});
