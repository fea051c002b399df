import { setImmediate as breathe, setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '@domain/days';

/** Listeners answer in real time, and slowly on a busy machine. */
const REAL_PATIENCE = 60_000;
const LONG_WAIT = 10_000;

/** Simulated time. It stands still while an event runs, so a slow machine never looks like a slow network. */
export function createClock(start, { patience = REAL_PATIENCE, onLongWait = async () => {} } = {}) {
  const events = [];

  const clock = {
    now: new Date(start).getTime(),

    after(milliseconds, run) {
      const event = { due: clock.now + milliseconds, run };
      events.splice(events.findLastIndex(({ due }) => due <= event.due) + 1, 0, event);
      return () => void (events.includes(event) && events.splice(events.indexOf(event), 1));
    },

    async pass(milliseconds) {
      const end = clock.now + milliseconds;
      await breathe();
      while (events[0]?.due <= end) {
        const { due, run } = events.shift();
        clock.now = Math.max(clock.now, due);
        await run();
        await breathe();
      }
      clock.now = end;
    },

    /** Every device sleeps until then. A timer that came due meanwhile fires once. */
    sleepUntil(time) {
      clock.now = Math.max(clock.now, new Date(time).getTime());
      return clock.pass(0);
    },

    /** Lets time pass until `check` no longer throws. */
    async waitFor(check) {
      const deadline = Date.now() + patience;
      let longFrom = Date.now() + LONG_WAIT;
      for (let round = 1; ; round++) {
        try {
          return await check();
        } catch (error) {
          if (Date.now() > deadline) throw error;
        }
        if (Date.now() > longFrom) {
          await onLongWait();
          longFrom = Date.now() + LONG_WAIT;
        }
        await clock.pass(200);
        await sleep(Math.min(round, 100));
      }
    },

    /** Lets time pass until the promise settles. */
    async until(promise) {
      let isSettled = false;
      void Promise.allSettled([promise]).then(() => (isSettled = true));
      const deadline = clock.now + 5 * MINUTE;
      while (!isSettled && clock.now < deadline) await clock.pass(30);
      if (!isSettled) throw new Error('It never finished.');
      return promise;
    },
  };
  return clock;
}
