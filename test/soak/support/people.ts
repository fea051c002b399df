import { COMMANDS } from '@domain/commands/catalog';

import { FAMILY_PIN } from '../../functions/support/household';
import { Home } from '../../support/books/home';
import { randomCommands } from '../../support/books/randomCommands';

const BUTTONS = { open: 'report', reported: 'undo', rejected: 'retry' };

/** All three change their clocks on the same two days. */
const ZONES = ['America/New_York', 'America/Chicago', 'America/Los_Angeles'];

/** The family as one device believes it to be, however stale that is. */
function homeAsSeenBy(app) {
  const { copy, now } = app.state();
  const home = Object.assign(new Home(copy.family), { now });
  const { children, tasks, rewards } = copy;
  const occurrences = [...copy.reports, ...copy.occurrences];
  const requests = [...copy.weekRequests, ...copy.pendingRequests];
  for (const [shelf, docs] of Object.entries({ children, tasks, rewards, occurrences, requests })) {
    for (const doc of docs) home.shelf(shelf).set(doc.id, doc);
  }
  return home;
}

/** What children and parents do with whichever device they pick up. Nobody waits for the server's answer. */
export function createPeople({ dice, oracle, tally }) {
  const { pick, chance, uuid } = dice;
  let lastId;

  async function tapCard(device, card) {
    const { app } = device;
    const kind = BUTTONS[card.status];
    const acting = app.queue.act(kind, card);
    const tap = oracle.noteTap(device, lastId, kind, card);
    const hasChanged = () => app.cards().some(({ id, status }) => id === card.id && status !== card.status);
    await app.finish(acting.then(() => (tap.shown = app.isReady() && hasChanged())));
    return kind;
  }

  /** Keeps the family at a usual size for a whole year. */
  function chooseCommand(home) {
    const { actOnTask: _, ...commands } = randomCommands(home, dice);
    const count = (shelf) => home.all(shelf).length;
    if (count('children') >= 4) delete commands.addChild;
    if (count('tasks') >= 8) delete commands.addToPlan;
    const names = Object.entries(commands).flatMap(([name, [weight]]) => Array(weight).fill(name));
    const name = count('tasks') < 5 ? 'addToPlan' : chance(0.15) ? 'decide' : pick(names);
    const input = commands[name][1]();
    if (name === 'addToPlan' && count('rewards') >= 5) input.rewards = [];
    if (name === 'setCalendar') input.timeZone = pick(ZONES);
    // Deleting a child deletes the evidence too.
    return name === 'deleteChild' && chance(0.8) ? chooseCommand(home) : { name, input };
  }

  async function sendCommand({ app }) {
    const { name, input } = chooseCommand(homeAsSeenBy(app));
    if (COMMANDS[name].access === 'parent' && app.state().parentMode !== 'unlocked') {
      await app.finish(app.parentMode.unlock(FAMILY_PIN));
    }
    void (name === 'decide' ? app.decide(input.decisions) : app.server.send(name, input));
    return name === 'decide' ? 'decide' : 'other command';
  }

  function chooseLook({ app }) {
    void app.server.editChild(pick(app.state().copy.children).id, { icon: pick(['fox', 'owl', 'whale']) });
    return 'direct edit';
  }

  return {
    newId: () => (lastId = uuid()),

    async act(device) {
      const { app } = device;
      const { queue, queueUnreadable, offline, copy } = app.state();
      for (const entry of queue) if (entry.refused && chance(0.5)) void app.queue.dismiss(entry);
      if (queueUnreadable && chance(0.5)) void app.queue.dismissUnreadable();

      const cards = app.cards().filter(({ status }) => status in BUTTONS);
      const isQueued = (card) =>
        queue.some(({ action }) => card.id.endsWith(`${action.taskId}_${action.childId}`));
      const card = (chance(0.3) && pick(cards.filter(isQueued))) || pick(cards);
      const doing =
        card && chance(offline ? 0.9 : 0.55)
          ? tapCard
          : copy.children.length > 0 && chance(0.04)
            ? chooseLook
            : sendCommand;
      tally.count('Actions', await doing(device, card));
    },
  };
}
