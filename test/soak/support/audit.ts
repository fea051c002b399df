import { expect } from 'vitest';

import { selectPhase, selectToday, selectWaiting } from '@/stores/selectors';
import { calendarOf, todayOf } from '@domain/calendar';
import { MINUTE, monthOf } from '@domain/days';
import { isShown, reckonDay } from '@domain/occurrences';

import { Home } from '../../support/books/home';
import { expectSoundBooks } from '../../support/books/invariants';

const SHELVES = ['children', 'tasks', 'rewards', 'occurrences', 'requests', 'ledger', 'moments', 'summaries'];

export const byId = (docs) => Object.fromEntries(docs.map((doc) => [doc.id, doc]));

/** Reads a whole family from Firestore, and holds it to every invariant of the books. */
export async function auditBooks({ server }, { path, list }) {
  const home = Object.assign(new Home(await server.read(path)), { now: server.now });
  for (const shelf of SHELVES) for (const doc of await list(shelf)) home.shelf(shelf).set(doc.id, doc);
  expectSoundBooks(home);
  return home;
}

async function truthOf(server, path) {
  const read = async (shelf, ...filter) => {
    const all = server.db.collection(`${path}/${shelf}`);
    return (await (filter.length > 0 ? all.where(...filter) : all).get()).docs.map((doc) => doc.data());
  };
  const family = await server.read(path);
  const today = todayOf(family, server.now);
  const [children, tasks, rewards, rows, reports, requests, summaries] = await Promise.all([
    read('children'),
    read('tasks', 'archived', '==', false),
    read('rewards'),
    read('occurrences', 'date', '==', today),
    read('occurrences', 'status', '==', 'reported'),
    read('requests', 'status', '==', 'pending'),
    read('summaries', 'month', '==', monthOf(today)),
  ]);
  const cards = reckonDay(today, tasks, rows, calendarOf(family, today)).filter(isShown);
  return { family, today, lists: [children, tasks, rewards, cards, reports, requests, summaries].map(byId) };
}

function viewOf(app) {
  const { family, children, tasks, rewards, summaries } = app.state().copy;
  const { reports, requests } = selectWaiting(app.state());
  const today = selectToday(app.state());
  const month = summaries.filter((summary) => summary.month === monthOf(today));
  return {
    family,
    today,
    lists: [children, tasks, rewards, app.cards(), reports, requests, month].map(byId),
  };
}

/** Waits until each device, by itself, is online with nothing left to send and shows what the server holds. */
export const expectAgreement = ({ clock, server }, { path }, devices, pickUp = (_device) => {}) =>
  clock.waitFor(async () => {
    for (const device of devices) await pickUp(device);
    for (const { app } of devices) {
      const { offline, identity, queue } = app.state();
      expect({ phase: selectPhase(app.state()), offline, identified: identity !== null }).toEqual({
        phase: 'ready',
        offline: false,
        identified: true,
      });
      expect(queue.filter(({ refused }) => !refused)).toEqual([]);
      expect(Math.abs(app.serverNow() - clock.now), 'the corrected clock').toBeLessThan(2 * MINUTE);
    }
    const truth = await truthOf(server, path);
    for (const { app } of devices) expect(viewOf(app)).toEqual(truth);
  });
