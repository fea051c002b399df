import { randomUUID } from 'node:crypto';
import { FUNCTIONS_URL, LOOPBACK, PORTS } from '../../../dev/localServices';
import { wallClock } from '../../../domain/zones';
import { uniqueAddress } from '../../support/inbox';
import { nextCode } from './inbox';

export const PIN = '1234';

const SIGN_IN_URL = `http://${LOOPBACK}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulated`;

const LOOKS = [
  { icon: 'fox', color: '#E4572E' },
  { icon: 'whale', color: '#1F66B0' },
  { icon: 'owl', color: '#7A52B3' },
];

async function post(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** A zone where it is now around noon, so that no test meets a real midnight. */
function middayZone() {
  const behind = new Date().getUTCHours() - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

/** Sets up a family through the real functions, from a parent's device that has no screen. */
export async function createHousehold({ clock, timeZone = middayZone(), name = 'The Parkers' } = {}) {
  const email = uniqueAddress();
  const headers = { 'x-forwarded-for': `2001:db8::${randomUUID().slice(0, 4)}` };
  const now = () => clock?.now() ?? Date.now();
  const today = () => wallClock(timeZone, now()).day;
  let childCount = 0;

  async function send(command, input = {}, endpoint = 'household') {
    const data = { name: command, input };
    const { result: reply } = await post(
      `${FUNCTIONS_URL}/${endpoint}`,
      { data },
      { ...headers, ...clock?.headers() },
    );
    if (reply.ok) return reply.result;
    if (reply.refused.reason !== 'parentModeNeeded')
      throw new Error(`${command} was refused: ${reply.refused.reason}`);
    await send('unlock', { pin: PIN });
    return send(command, input);
  }

  async function create(command, inputFor) {
    const id = randomUUID();
    await send(command, inputFor(id));
    return id;
  }

  const attemptId = randomUUID();
  await send('requestCode', { email, attemptId, language: 'en' }, 'visitor');
  const code = await nextCode(email);
  const { token } = await send('verifyCode', { email, attemptId, code, deviceLabel: 'Old phone' }, 'visitor');
  headers.authorization = `Bearer ${(await post(SIGN_IN_URL, { token, returnSecureToken: true })).idToken}`;

  return {
    id: await create('createFamily', (id) => ({
      id,
      name,
      pin: PIN,
      timeZone,
      weekStart: 1,
      language: 'en',
    })),
    email,
    today,
    send,

    // Each of these gives the id of what it made.
    addChild: (name, fields = {}) =>
      create('addChild', (id) => ({
        id,
        fields: { name, ...LOOKS[childCount++ % LOOKS.length], pictureView: false, ...fields },
      })),

    addTask(title, childIds, fields = {}) {
      const schedule = {
        repeat: 'daily',
        date: null,
        interval: 1,
        weekdays: [],
        monthDay: null,
        startDate: today(),
        endDate: null,
      };
      const rest = {
        icon: 'bed',
        points: 5,
        sharing: 'each',
        dueTime: null,
        dayPart: 'anytime',
        steps: [],
        trusted: false,
      };
      return create('addToPlan', (id) => ({
        tasks: [{ id, fields: { title, childIds, ...schedule, ...rest, ...fields } }],
        rewards: [],
      }));
    },

    addReward: (title, cost, fields = {}) =>
      create('addToPlan', (id) => ({
        tasks: [],
        rewards: [
          {
            id,
            fields: { title, cost, icon: 'iceCream', active: true, childIds: null, limit: null, ...fields },
          },
        ],
      })),

    givePoints: (childId, points) =>
      create('adjustPoints', (id) => ({
        id,
        fields: { childId, direction: 'give', points, note: 'To start with' },
      })),

    apply: (rewardId, childId, cost) => create('applyForReward', (id) => ({ id, rewardId, childId, cost })),

    /** Gives the occurrence, which `approve` takes. */
    report: (taskId, childId) =>
      send('actOnTask', { id: randomUUID(), kind: 'report', taskId, childId, date: today(), at: now() }),

    approve: ({ id, revision }, { approve = true, note = null } = {}) =>
      send('decide', { decisions: [{ kind: 'task', id, revision, approve, note }] }),
  };
}
