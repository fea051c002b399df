import { randomUUID } from 'node:crypto';
import { FUNCTIONS_URL, LOOPBACK, PORTS, PROJECT_ID } from '../../../dev/localServices';
import { wallClock } from '../../../domain/zones';
import { uniqueAddress } from '../../support/inbox';
import { planning } from '../../support/planning';
import { nextCode } from './inbox';

export const PIN = '1234';

const SIGN_IN_URL = `http://${LOOPBACK}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulated`;

const FAMILIES_URL = `http://${LOOPBACK}:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/families`;

async function post(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** A zone where it is now around noon, so that no test meets a real midnight. */
export function middayZone() {
  const behind = new Date().getUTCHours() - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

/** Signs in a parent's device that has no screen, and acts through the real functions. */
export async function connectParent(email, { clock, timeZone = middayZone() } = {}) {
  const headers = { 'x-forwarded-for': `2001:db8::${randomUUID().slice(0, 4)}` };
  const now = () => clock?.now() ?? Date.now();
  const today = () => wallClock(timeZone, now()).day;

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

  const attemptId = randomUUID();
  await send('requestCode', { email, attemptId, language: 'en' }, 'visitor');
  const code = await nextCode(email);
  const { token } = await send('verifyCode', { email, attemptId, code, deviceLabel: 'Old phone' }, 'visitor');
  headers.authorization = `Bearer ${(await post(SIGN_IN_URL, { token, returnSecureToken: true })).idToken}`;

  const canRead = async (familyId) => (await fetch(`${FAMILIES_URL}/${familyId}/children`, { headers })).ok;
  return { email, canRead, ...planning({ send, today, now }) };
}

/** Sets up a new family from such a device. */
export async function createHousehold({
  clock,
  timeZone = middayZone(),
  name = 'The Parkers',
  email = uniqueAddress(),
} = {}) {
  const parent = await connectParent(email, { clock, timeZone });
  const id = randomUUID();
  await parent.send('createFamily', { id, name, pin: PIN, timeZone, weekStart: 1, language: 'en' });
  return { ...parent, id, canRead: () => parent.canRead(id) };
}
