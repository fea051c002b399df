import { addDays } from '@domain/days';

import { childFields, fieldsOf, keyOf, refOf, rewardFields, taskFields, verdict } from './plans';

/** For each command, how often it comes up and a way to make a likely input from the family as it stands. */
export function randomCommands(home, { pick, chance, uuid }) {
  const some = (items, odds = 0.6) => items.filter(() => chance(odds));
  const any = (shelf, where = () => true) =>
    (chance(0.98) && pick(home.all(shelf).filter(where))) || {
      id: uuid(),
      revision: 1,
      cost: 1,
      childIds: [],
    };
  const day = (...offsets) => addDays(home.calendar.today, pick(offsets));
  const note = () => pick([null, 'Well done']);
  const childIds = () => [...new Set([any('children'), ...some(home.all('children'))].map(({ id }) => id))];
  const named = ({ id, revision }) => ({ id, revision });

  const schedule = () => ({
    repeat: pick(['daily', 'daily', 'daily', 'daily', 'weekdays', 'monthly', 'once']),
    date: day(-1, 0, 0, 2),
    interval: pick([1, 1, 1, 2]),
    weekdays: [1, ...some([0, 2, 3, 4, 5, 6])],
    monthDay: pick([1, 15, 31]),
    startDate: day(-1, 0, 0, 1),
    endDate: chance(0.15) ? day(1, 5) : null,
    points: pick([1, 5, 20]),
    trusted: chance(0.3),
  });

  const rejected = () => home.all('occurrences').filter(({ status }) => status === 'rejected');

  /** A fresh card, one that was acted on, or a sibling's card for the same chore. */
  function card(...offsets) {
    const task = any('tasks');
    const childId = (chance(0.9) && pick(task.childIds)) || any('children').id;
    const fresh = { taskId: task.id, childId, date: day(...offsets) };
    const touched = (chance(0.5) && pick(rejected())) || pick(home.all('occurrences').slice(-8));
    const key = keyOf(touched ? pick([fresh, fresh, touched, { ...touched, childId }]) : fresh);
    return { ...key, revision: home.row(key.taskId, key.childId, key.date)?.revision ?? 0 };
  }

  const items = (...statuses) =>
    [...home.all('occurrences'), ...home.all('requests')].filter(({ status }) => statuses.includes(status));
  const newTask = () => taskFields(childIds(), { ...schedule(), sharing: pick(['each', 'turns', 'anyone']) });
  const newReward = () =>
    rewardFields(pick([3, 10]), {
      childIds: pick([null, childIds()]),
      limit: pick([null, { times: 1, per: 'week' }]),
    });

  // prettier-ignore
  return {
    sync: [3, () => ({})],
    setCalendar: [1, () => ({ timeZone: pick(['Pacific/Kiritimati', 'Europe/Paris', 'Pacific/Pago_Pago']), weekStart: pick([0, 1]) })],
    addPause: [2, () => ({ id: uuid(), fields: { childId: pick([null, any('children').id]), from: day(-61, -30, -4, -2), to: day(-2, -1, 0, 2) } })],
    endPause: [2, () => ({ id: pick(home.family.pauses)?.id ?? uuid(), keepPast: chance(0.5) })],
    addChild: [1, () => ({ id: uuid(), fields: childFields('Mia') })],
    deleteChild: [1, () => ({ id: home.all('children').length > 2 ? any('children').id : uuid() })],
    addToPlan: [3, () => ({ tasks: [{ id: uuid(), fields: newTask() }], rewards: [{ id: uuid(), fields: newReward() }] })],
    editTask: [3, (task = any('tasks')) => ({
      ...named(task),
      fields: task.title ? { ...fieldsOf(task), ...pick([schedule(), { childIds: childIds() }, { sharing: newTask().sharing }]) } : newTask(),
    })],
    archiveTask: [2, () => ({ ...named(any('tasks')), archived: chance(0.4) })],
    deleteTask: [1, () => ({ id: any('tasks').id })],
    orderTasks: [1, () => ({ ids: some(home.all('tasks')).map(({ id }) => id).reverse() })],
    handOverTurn: [2, () => ({ ...named(any('tasks', (task) => task.sharing === 'turns')), date: day(-1, 0, 0, 1), childId: any('children').id })],
    graduate: [1, () => ({ ...named(any('tasks')), childId: any('children').id, graduated: chance(0.6) })],
    deleteReward: [1, () => ({ id: any('rewards').id })],
    actOnTask: [25, () => ({ id: uuid(), kind: pick(['report', 'report', 'report', 'undo', 'retry']), ...keyOf(card(0, 0, 0, 0, -1, -3, 1)), at: home.now })],
    applyForReward: [7, ({ id, cost } = any('rewards')) => ({ id: uuid(), rewardId: id, childId: any('children').id, cost })],
    cancelRequest: [2, () => named(any('requests'))],
    seeMoments: [1, () => ({ childId: any('children').id, ids: some(home.all('moments')).map(({ id }) => id) })],
    decide: [10, () => ({ decisions: some(items('reported', 'pending')).map((item) => verdict(item, chance(0.6), note())) })],
    undoDecisions: [7, () => ({ items: Array.from({ length: pick([1, 1, 3]) }, () => refOf(pick(chance(0.3) ? rejected() : items('approved', 'granted', 'declined').slice(-8)) ?? any('requests'))) })],
    recordTask: [5, () => ({ ...card(0, 0, -1, -2, -35, 1), note: note() })],
    excuse: [5, () => ({ ...card(0, -1, 1, 2, 40), excused: chance(0.7) })],
    adjustPoints: [3, () => ({ id: uuid(), fields: { childId: any('children').id, direction: pick(['give', 'take']), points: pick([4, 15]), note: 'Because' } })],
    sendPraise: [2, () => ({ id: uuid(), fields: { childId: any('children').id, note: 'So kind', points: pick([0, 5]) } })],
  };
}
