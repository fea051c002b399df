import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { PORTS } from '../../../dev/localServices';
import { labelAsOwnCaller } from './callHeaders';
import { SharedClock } from './clock';
import { watchForFaults } from './faults';

type Preparation = (context: BrowserContext) => unknown;

/** A test's browser contexts. Each gets every preparation, whichever of the two came first. */
class Devices {
  private contexts: BrowserContext[] = [];
  private preparations: Preparation[] = [];

  async add(context: BrowserContext) {
    this.contexts.push(context);
    for (const prepare of this.preparations) await prepare(context);
  }

  async prepareEach(prepare: Preparation) {
    this.preparations.push(prepare);
    await Promise.all(this.contexts.map(prepare));
  }
}

interface Fixtures {
  devices: Devices;
  /** Opens another device, with its own storage, on a blank page. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Asking for this fixture puts all of the test's devices on it. */
  clock: SharedClock;
  /** Excuses a console line or page error that the test causes on purpose. */
  expectFault: (fault: RegExp) => void;
}

/** Against Metro, saving a file would otherwise reload the page in the middle of a test. */
const ignoreReloads: Preparation = (context) => context.routeWebSocket(/\/(hot|message)\b/, () => {});

export const test = base.extend<Fixtures>({
  devices: async ({ baseURL }, provide) => {
    const devices = new Devices();
    await devices.prepareEach(labelAsOwnCaller);
    if (baseURL?.includes(`:${PORTS.expo}`)) await devices.prepareEach(ignoreReloads);
    await provide(devices);
  },

  expectFault: [
    async ({ devices }, provide) => {
      const faults: string[] = [];
      const expected: RegExp[] = [];
      await devices.prepareEach((context) => watchForFaults(context, (fault) => faults.push(fault)));
      await provide((fault) => expected.push(fault));
      expect(faults.filter((fault) => !expected.some((known) => known.test(fault)))).toEqual([]);
    },
    { auto: true },
  ],

  context: async ({ context, devices }, provide) => {
    await devices.add(context);
    await provide(context);
  },

  newDevice: async ({ browser, devices }, provide) => {
    const opened: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      opened.push(context);
      await devices.add(context);
      return context.newPage();
    });
    await Promise.all(opened.map((context) => context.close()));
  },

  clock: async ({ devices }, provide) => {
    const clock = new SharedClock();
    await devices.prepareEach((context) => clock.attach(context));
    await provide(clock);
  },
});

export { expect };
