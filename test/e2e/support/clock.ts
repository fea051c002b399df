import type { BrowserContext } from '@playwright/test';
import { CLOCK_OFFSET_HEADER } from '../../../dev/localServices';
import { addCallHeaders } from './callHeaders';

/** One time for a test's devices and for the functions they call. It keeps ticking after a move. */
export class SharedClock {
  private offset = 0;
  private contexts = new Set<BrowserContext>();

  now() {
    return Date.now() + this.offset;
  }

  /** For calls that a test sends to the functions itself. */
  headers() {
    return { [CLOCK_OFFSET_HEADER]: String(this.offset) };
  }

  async attach(context: BrowserContext) {
    this.contexts.add(context);
    context.on('close', () => this.contexts.delete(context));
    await context.clock.install({ time: this.now() });
    await addCallHeaders(context, () => this.headers());
  }

  /** Jumps ahead like a device waking from sleep: each timer that fell due fires once. */
  async advance(milliseconds: number) {
    if (milliseconds < 0) throw new Error('The clock only moves forward: the rules compare with real time.');
    this.offset += milliseconds;
    await Promise.all([...this.contexts].map((context) => jump(context, milliseconds, this.now())));
  }

  advanceTo(time: Date | number) {
    return this.advance(Number(time) - this.now());
  }
}

/**
 * Timers move by at most this, enough for the wait until midnight; only the date moves further. Once
 * fast-forwards add up to 25 days, Playwright's timers overflow and stop in each newly loaded page.
 */
const LONGEST_JUMP = 26 * 60 * 60 * 1000;

async function jump({ clock }: BrowserContext, milliseconds: number, target: number) {
  if (milliseconds > LONGEST_JUMP) await clock.setSystemTime(target - LONGEST_JUMP);
  await clock.fastForward(Math.min(milliseconds, LONGEST_JUMP));
}
