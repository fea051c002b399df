import { expect, type Locator, type Page } from '@playwright/test';
import { button, heading, openTab } from '../../e2e/support/steps';
import type { Cast, State } from '../states';

type Step = (page: Page, cast: Cast) => Promise<unknown>;
type Name = string | RegExp;

export interface Screen {
  name: string;
  /** Its file under app/, as an address. Sheets and other looks of one screen have none. */
  route?: string;
  /** What a browser's tab calls a route. */
  title?: string;
  states: State[];
  /** From the entry that holds this one, and back to it. */
  open: Step;
  close: Step;
  /** Visible once it is open. */
  proof: (page: Page) => Locator;
  within?: Screen[];
}

export const stay: Step = async () => {};

export const tap = (name: Name) => (page: Page) => button(page, name).first().click();

export const pick = (name: string) => (page: Page) => page.getByRole('radio', { name, exact: true }).click();

export const inOrder =
  (...steps: Step[]): Step =>
  async (page, cast) => {
    for (const step of steps) await step(page, cast);
  };

export const headed = (name: Name) => (page: Page) => heading(page, name).first();

export const saying = (text: Name) => (page: Page) => page.getByText(text).filter({ visible: true }).first();

/** A screen with a Back button, whose heading is its title. */
export const screen = (name: string, route: string, title: string, rest: Partial<Screen> = {}): Screen => ({
  name,
  route,
  title,
  states: ['full'],
  open: tap(title),
  close: tap('Back'),
  proof: headed(title),
  ...rest,
});

export const tab = (name: string, route: string, title: string, rest: Partial<Screen>) =>
  screen(name, route, title, {
    open: (page) => openTab(page, title),
    close: (page) => page.getByRole('tab').first().click(),
    proof: (page) => page.getByRole('tab', { name: title, selected: true }),
    ...rest,
  });

export function sheet(name: string, label: Name, rest: Partial<Screen> = {}): Screen {
  const proof = (page: Page) => page.getByRole('dialog', { name: label });
  async function close(page: Page) {
    await button(proof(page), 'Close').click();
    await expect(proof(page)).toBeHidden();
  }
  return { name, states: ['full'], open: tap(label), close, proof, ...rest };
}

/** Another look of the screen or sheet that holds it. */
export const look = (
  name: string,
  open: Step,
  proof: Screen['proof'],
  rest: Partial<Screen> = {},
): Screen => ({
  name,
  states: ['full'],
  open,
  close: stay,
  proof,
  ...rest,
});

/** A form after a try that it turns down. */
export const refused = (name: string, open: Step, message: Name) =>
  look(`${name}-refused`, open, saying(message), { states: ['error'] });
