import { expect, type Page } from '@playwright/test';
import { signIn } from '../../e2e/support/steps';
import type { Cast } from '../states';
import { abroad } from './abroad';
import { invitation, setup, welcome } from './arrival';
import { pictureView, today } from './child';
import { screen, stay, type Screen } from './entries';
import { crash, notFound, notLoaded } from './mishaps';
import { home, pinPad } from './parent';
import { plan } from './plan';
import { settings } from './settings';

const picker = screen('picker', '/', "Who's here?", {
  states: ['childless', 'empty', 'full', 'longest', 'offline'],
  open: (page, { email }) => signIn(page, email),
  close: stay,
  within: [today, pictureView, pinPad, notFound, notLoaded, crash],
});

/** Passes an entry that another tour shows. */
const through = ({ name, open, close, proof }: Screen, next: Screen): Screen => ({
  name,
  open,
  close,
  proof,
  states: [],
  within: [next],
});

/** Every screen and sheet. Each tour starts on a new device. */
export const TOURS = {
  arrival: [welcome, setup, abroad, invitation],
  child: [picker],
  parent: [through(picker, home)],
  plan: [through(picker, through(home, plan))],
  settings: [through(picker, through(home, settings))],
};

export const everyScreen = (screens: Screen[] = Object.values(TOURS).flat()): Screen[] =>
  screens.flatMap((entry) => [entry, ...everyScreen(entry.within ?? [])]);

export async function expectShown(page: Page, entry: Screen) {
  await expect(entry.proof(page), entry.name).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first(), entry.name).not.toBeInViewport();
}

interface Walk {
  page: Page;
  cast: Cast;
  wanted: (entry: Screen) => boolean;
  /** `from` is the entry that it was opened from. */
  visit: (entry: Screen, from?: Screen) => Promise<unknown>;
}

/** Opens each wanted entry as a person would, visits it and goes back. */
export async function walk(screens: Screen[], how: Walk, from?: Screen) {
  const { page, cast, wanted, visit } = how;
  for (const entry of screens.filter((candidate) => everyScreen([candidate]).some(wanted))) {
    await entry.open(page, cast);
    await expectShown(page, entry);
    if (wanted(entry)) await visit(entry, from);
    await walk(entry.within ?? [], how, entry);
    await entry.close(page, cast);
  }
}
