import { randomBytes, randomUUID } from 'node:crypto';

import type { CommandName, InputOf } from '@domain/commands/catalog';
import type { VisitorCall } from '@functions/call';
import type { Mail } from '@functions/mail/mailer';
import { runCommand } from '@functions/runCommand';
import { familyRef } from '@functions/store/refs';

/** What the ID token of a device would hold after signing in with this custom token. */
function claimsOf(token: string): object {
  const { uid, claims } = JSON.parse(Buffer.from(token.split('.')[1] ?? '', 'base64url').toString());
  return { uid, ...claims, firebase: { sign_in_provider: 'custom' } };
}

/** Signs in by mailed code, creates an empty family and signs out again, as a parent's phone would. */
export async function foundFamily(
  backend: Pick<VisitorCall, 'db' | 'auth' | 'now'>,
  email: string,
  fields: InputOf<'createFamily'>,
) {
  let code = '';
  const mailer = { send: async ({ text }: Mail) => void (code = /\d{6}/.exec(text)?.[0] ?? '') };
  // Only a label for the limits, from the range kept for documentation.
  const ip = `2001:db8:${randomBytes(2).toString('hex')}::1`;
  const call = { ...backend, mailer, hashKey: randomUUID(), ip };

  async function run<Name extends CommandName>(name: Name, input: InputOf<Name>, claims?: object) {
    const reply = await runCommand({ data: { name, input }, claims }, call);
    if (!reply.ok) throw new Error(`${name} was refused for ${email}: ${reply.refused.reason}`);
    return reply.result;
  }

  const attempt = { email, attemptId: randomUUID() };
  await run('requestCode', { ...attempt, language: fields.language });
  const signIn = await run('verifyCode', { ...attempt, code, deviceLabel: 'First phone' });
  const claims = claimsOf((signIn as { token: string }).token);
  await run('createFamily', fields, claims).finally(() => run('signOut', {}, claims));

  const family = (await familyRef(backend.db, fields.id).get()).data();
  if (!family) throw new Error(`The family of ${email} was not stored`);
  return family;
}
