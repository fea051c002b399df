import { randomUUID } from 'node:crypto';

import { uniqueAddress } from '../../support/inbox';

export const FAMILY_PIN = '2468';

/** The device that a custom token signs in. */
export function deviceFrom(server, { token }, email) {
  const { uid, claims: own } = JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
  const claims = { uid, ...own, firebase: { sign_in_provider: 'custom' } };
  const caller = server.caller(claims);

  return {
    ...caller,
    uid,
    email,
    token,
    claims,
    deviceId: own.device,
    record: () => server.read(`accounts/${uid}/devices/${own.device}`),
    unlock: (pin = FAMILY_PIN) => caller.run('unlock', { pin }),
  };
}

/** Each call is another device. */
export async function signIn(server, email = uniqueAddress()) {
  const visitor = server.caller();
  const attempt = { email, attemptId: randomUUID() };
  await visitor.run('requestCode', { ...attempt, language: 'en' });
  const code = server.codeFor(email);
  return deviceFrom(
    server,
    await visitor.run('verifyCode', { ...attempt, code, deviceLabel: 'Phone' }),
    email,
  );
}

export const familyFields = (fields = {}) => ({
  id: randomUUID(),
  name: 'The Parkers',
  pin: FAMILY_PIN,
  timeZone: 'America/New_York',
  weekStart: 1,
  language: 'en',
  ...fields,
});

/** The founder's device, which holds the parent role for five minutes of the server's clock. */
export async function makeFamily(server, { email = uniqueAddress(), ...fields } = {}) {
  const founder = await signIn(server, email);
  const family = familyFields(fields);
  await founder.run('createFamily', family);
  return { ...founder, familyId: family.id, path: `families/${family.id}` };
}

export const invite = (founder, email) =>
  founder.run('inviteParent', { email, pin: FAMILY_PIN, language: 'en' });

/** An invited parent's device, after accepting and before unlocking. */
export async function joinFamily(server, founder, email = uniqueAddress()) {
  await invite(founder, email);
  const guest = await signIn(server, email);
  return deviceFrom(server, await guest.run('acceptInvitation', { familyId: founder.familyId }), email);
}

/** One family, and a caller of every kind. */
export async function makeCallers(server) {
  const founder = await makeFamily(server);
  const invitedParent = await joinFamily(server, founder);
  await invitedParent.unlock();
  const ended = await signIn(server, founder.email);
  await ended.unlock();
  await ended.run('signOut');

  return {
    signedOut: server.caller(),
    otherProvider: server.caller({ ...founder.claims, firebase: { sign_in_provider: 'password' } }),
    ended,
    newcomer: await signIn(server),
    stranger: await makeFamily(server),
    locked: await signIn(server, founder.email),
    invitedParent,
    founder,
  };
}
