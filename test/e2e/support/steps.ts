import { expect, type Locator, type Page } from '@playwright/test';
import { PIN } from './household';
import { nextCode } from './inbox';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const heading = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('heading', { name, exact: true });
export const field = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('textbox', { name, exact: true });
/** A card or row, by its title. */
export const card = (scope: Scope, name: string | RegExp) => scope.getByRole('group', { name, exact: true });

/** A child's balance: the first points on their screen. */
export const balance = (page: Page) => page.getByRole('img', { name: /^\d+ points?$/ }).first();

export const choose = (scope: Scope, name: string) => scope.getByRole('radio', { name, exact: true }).click();

export const expectPicker = (page: Page) => expect(heading(page, "Who's here?")).toBeVisible();

/** From Welcome, as far as the accepted code. */
export async function enterAddressAndCode(page: Page, email: string) {
  await field(page, "Parent's e-mail").fill(email);
  await button(page, 'Send me a code').click();
  await field(page, '6-digit code').fill(await nextCode(email));
}

/** Signs in to an existing family, ending on the picker. */
export async function signIn(page: Page, email: string) {
  await page.goto('/');
  await enterAddressAndCode(page, email);
  await expectPicker(page);
}

export async function tapPin(page: Page, pin = PIN) {
  for (const digit of pin) await button(page, digit).click();
}

/** From the picker to the dashboard. */
export async function openParent(page: Page, pin = PIN) {
  await button(page, /^Parent/).click();
  await tapPin(page, pin);
  await expect(button(page, 'Lock')).toBeVisible();
}

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** From any of the parent's tabs to the picker. */
export async function lock(page: Page) {
  await openTab(page, 'Home');
  await button(page, 'Lock').click();
  await expectPicker(page);
}

export async function openChild(page: Page, name: string) {
  await button(page, new RegExp(`^${name}(,|$)`)).click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

export async function leaveChild(page: Page) {
  await button(page, 'Switch profile').click();
  await expectPicker(page);
}
