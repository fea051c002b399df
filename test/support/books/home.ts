import { randomUUID } from 'node:crypto';

import { addDays, HOUR } from '@domain/days';
import { findOccurrence } from '@domain/occurrences';
import { Refusal } from '@domain/refusals';
import { habitOn } from '@domain/summaries';

import { MemoryFamily } from '../../../dev/sample/memoryFamily';
import { midnightOf } from '../../../dev/sample/simulate';
import { childFields, fieldsOf, keyOf, refOf, rewardFields, taskFields, verdict } from './plans';

export const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = [11, 12, 13, 14, 15].map(
  (day) => `2027-01-${day}`,
);

export const emptyFamily = (today = MONDAY, timeZone = 'America/New_York') => ({
  id: 'family',
  ownerIdentity: 'owner',
  timeZone,
  weekStart: 1,
  closedThrough: addDays(today, -1),
  lastSyncDay: today,
  pauses: [],
  purging: [],
  createdAt: midnightOf(timeZone, today) + 8 * HOUR,
});

/** Resolves to the refusal, a batch's first, or to null if the command went through. */
export const refusalOf = (command) =>
  command.then(
    (result) => result?.refused?.[0] ?? null,
    (error) => (error instanceof Refusal ? error.refused : Promise.reject(error)),
  );

export const reasonOf = async (command) => (await refusalOf(command))?.reason;

/** A family in memory, with a short way to say each thing that its members do. */
export class Home extends MemoryFamily {
  goTo(day, hour = 12) {
    this.now = midnightOf(this.family.timeZone, day) + hour * HOUR;
  }

  child = (id) => this.shelf('children').get(id);
  task = (id) => this.shelf('tasks').get(id);
  request = (id) => this.shelf('requests').get(id);
  points = (id) => ({ balance: this.child(id).pointsBalance, held: this.child(id).heldPoints });
  deltas = () => this.all('ledger').map((entry) => entry.delta);
  moments = (kind) => this.all('moments').filter((moment) => moment.kind === kind);
  summaries = (childId) => this.list({ from: 'summaries', where: [['childId', '==', childId]] });
  habit = (taskId, childId) => habitOn(this.summaries(childId), taskId, this.calendar.today);

  /** The occurrence as the app would show it. */
  row = (taskId, childId, date = this.calendar.today) =>
    findOccurrence(
      { taskId, childId, date },
      { task: this.task(taskId), rows: this.all('occurrences'), calendar: this.calendar },
    );

  async create(name, input) {
    const id = randomUUID();
    await this.run(name, input(id));
    return id;
  }

  addChild = (name) => this.create('addChild', (id) => ({ id, fields: childFields(name) }));

  addTask = (childIds, fields = {}) =>
    this.create('addToPlan', (id) => ({
      tasks: [{ id, fields: taskFields(childIds, fields) }],
      rewards: [],
    }));

  addReward = (cost, fields = {}) =>
    this.create('addToPlan', (id) => ({ tasks: [], rewards: [{ id, fields: rewardFields(cost, fields) }] }));

  pause = (childId, from, to) => this.create('addPause', (id) => ({ id, fields: { childId, from, to } }));

  adjust = (childId, delta) =>
    this.create('adjustPoints', (id) => ({
      id,
      fields: { childId, direction: delta < 0 ? 'take' : 'give', points: Math.abs(delta), note: 'Birthday' },
    }));

  apply = (rewardId, childId, cost = this.shelf('rewards').get(rewardId).cost) =>
    this.create('applyForReward', (id) => ({ id, rewardId, childId, cost })).then(this.request);

  /** Runs a command on a task at its present revision. */
  onTask = (name, id, input) => this.run(name, { id, revision: this.task(id).revision, ...input });
  edit = (id, change) => this.onTask('editTask', id, { fields: { ...fieldsOf(this.task(id)), ...change } });

  act = (kind, taskId, childId, date = this.calendar.today, id = randomUUID()) =>
    this.run('actOnTask', { id, kind, taskId, childId, date, at: this.now });

  report = (...card) => this.act('report', ...card);
  approve = (item, note = null) => this.run('decide', { decisions: [verdict(item, true, note)] });
  reject = (item, note = null) => this.run('decide', { decisions: [verdict(item, false, note)] });
  complete = async (...card) => this.approve(await this.report(...card));
  /** Undoes the decisions that were made on these reports or requests. */
  undo = (...decided) =>
    this.run('undoDecisions', {
      items: decided.map((item) => ({ ...refOf(item), revision: item.revision + 1 })),
    });
  record = (row) => this.run('recordTask', { ...keyOf(row), revision: row.revision, note: null });
  excuse = (row, excused = true) => this.run('excuse', { ...keyOf(row), revision: row.revision, excused });
}

/** Mia and Sam, and a daily task of 5 points for Mia. */
export async function makeHome({ today = MONDAY, timeZone = undefined, ...fields } = {}) {
  const home = new Home(emptyFamily(today, timeZone));
  const [mia, sam] = [await home.addChild('Mia'), await home.addChild('Sam')];
  const task = await home.addTask(fields.sharing ? [mia, sam] : [mia], fields);
  return { home, mia, sam, task };
}
