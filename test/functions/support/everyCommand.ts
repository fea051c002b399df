import { randomUUID } from 'node:crypto';

import { uniqueAddress } from '../../support/inbox';
import { FAMILY_PIN as pin, familyFields, makeCallers } from './household';
import { createLoneServer } from './server';
import { snapshotOf } from './snapshot';

const date = '2027-01-11';
const language = 'en';
const [id, attemptId, childId, siblingId, taskId, turnsId, rewardId, requestId, pauseId] = Array.from(
  { length: 9 },
  () => randomUUID(),
);

const child = { name: 'Mia', icon: 'fox', color: '#E4572E', pictureView: false };
const reward = {
  title: 'Ice cream',
  icon: 'iceCream',
  cost: 10,
  active: true,
  childIds: [childId],
  limit: { times: 5, per: 'day' },
};
const pause = { childId, from: '2027-02-01', to: '2027-02-03' };
const gift = { childId, direction: 'give', points: 50, note: 'Birthday' };
const task = {
  title: 'Make bed',
  icon: 'bed',
  points: 5,
  childIds: [childId, siblingId],
  sharing: 'each',
  repeat: 'weekdays',
  date: null,
  interval: 1,
  weekdays: [1],
  monthDay: null,
  startDate: date,
  endDate: null,
  dueTime: '08:00',
  dayPart: 'morning',
  steps: ['Pillow'],
  trusted: false,
};

async function furnish(server, founder) {
  for (const id of [childId, siblingId]) await founder.run('addChild', { id, fields: child });
  await founder.run('addToPlan', {
    tasks: [
      { id: taskId, fields: task },
      { id: turnsId, fields: { ...task, sharing: 'turns' } },
    ],
    rewards: [{ id: rewardId, fields: reward }],
  });
  await founder.run('addPause', { id: pauseId, fields: pause });
  await founder.run('adjustPoints', { id: randomUUID(), fields: gift });
  await founder.run('applyForReward', { id: requestId, rewardId, childId, cost: 10 });
  return founder.run('actOnTask', {
    id: randomUUID(),
    kind: 'report',
    taskId,
    childId,
    date,
    at: server.now,
  });
}

const inputsFor = ({ founder, invitedParent, locked }, report) => ({
  requestCode: { email: uniqueAddress(), attemptId, language },
  verifyCode: { email: founder.email, attemptId, code: '123456', deviceLabel: 'Phone' },
  signOut: {},
  createFamily: familyFields(),
  closeAccount: { confirmation: 'DELETE' },
  unlock: { pin },
  renewParentMode: {},
  lock: {},
  changePin: { currentPin: pin, pin: '1357' },
  requestPinReset: { attemptId, language },
  resetPin: { attemptId: id, code: '123456', pin },
  issueTransfer: { language },
  redeemTransfer: { code: 'ABCD2345' },
  inviteParent: { email: uniqueAddress(), pin, language },
  findInvitations: {},
  acceptInvitation: { familyId: founder.familyId },
  declineInvitation: { familyId: founder.familyId },
  removeParent: { email: invitedParent.email },
  leaveFamily: {},
  setDeviceRole: { deviceId: locked.deviceId, role: 'child', childId, pin },
  endDevice: { deviceId: locked.deviceId },

  sync: {},
  setCalendar: { timeZone: 'Europe/London', weekStart: 0 },
  addPause: { id, fields: pause },
  endPause: { id: pauseId, keepPast: false },
  addChild: { id, fields: child },
  deleteChild: { id: childId },
  addToPlan: { tasks: [{ id, fields: task }], rewards: [{ id, fields: reward }] },
  editTask: { id: taskId, revision: 1, fields: { ...task, points: 6 } },
  archiveTask: { id: taskId, revision: 1, archived: true },
  deleteTask: { id: taskId },
  orderTasks: { ids: [turnsId, taskId] },
  handOverTurn: { id: turnsId, revision: 1, date, childId: siblingId },
  graduate: { id: taskId, revision: 1, childId, graduated: true },
  deleteReward: { id: rewardId },

  actOnTask: { id, kind: 'report', taskId, childId: siblingId, date, at: report.reportedAt },
  applyForReward: { id, rewardId, childId, cost: 10 },
  cancelRequest: { id: requestId, revision: 1 },
  seeMoments: { childId, ids: [id] },
  decide: { decisions: [{ kind: 'task', id: report.id, revision: 1, approve: true, note: 'Well done' }] },
  undoDecisions: { items: [{ kind: 'task', id: report.id, revision: 1 }] },
  recordTask: { taskId, childId: siblingId, date, revision: 0, note: null },
  excuse: { taskId, childId: siblingId, date, revision: 0, excused: true },
  adjustPoints: { id, fields: gift },
  sendPraise: { id, fields: { childId, note: 'So kind', points: 1 } },
});

/** A furnished family in a database of its own, every kind of caller, and a sound input for each command. */
export async function setUpEveryCommand() {
  const server = createLoneServer({ now: `${date}T15:00:00Z` });
  const callers = await makeCallers(server);
  const inputs = inputsFor(callers, await furnish(server, callers.founder));
  const atStart = Object.entries(await snapshotOf(server.db));

  /** Puts back whatever was changed or removed. */
  async function restore() {
    const batch = server.db.batch();
    for (const [path, data] of atStart) batch.set(server.db.doc(path), data);
    await batch.commit();
  }

  return { server, callers, inputs, restore };
}
