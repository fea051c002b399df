import { randomBytes, randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { runCommand } from '@functions/runCommand';

import { PROJECT_ID } from '../../../dev/localServices';
import { adminApp } from './adminApp';

/** From the range kept for documentation. It only labels a caller; nothing connects to it. */
export const uniqueIp = () => `2001:db8::${randomBytes(6).toString('hex').match(/..../g).join(':')}`;

/** The real commands, run in this process against the emulators, with a recording mailer and a still clock. */
export function createServer({ projectId = PROJECT_ID, now = Date.now() as number | string } = {}) {
  const app = adminApp(projectId);

  const server = {
    db: getFirestore(app),
    auth: getAuth(app),
    hashKey: 'a-key-that-only-the-tests-ever-use',
    now: new Date(now).getTime(),
    mails: [],
    mailer: { send: async (mail) => void server.mails.push(mail) },

    advance: (milliseconds) => void (server.now += milliseconds),
    setTime: (time) => void (server.now = new Date(time).getTime()),
    mailsTo: (email) => server.mails.filter(({ to }) => to === email),
    codeFor: (email) => /\d{6}/.exec(server.mailsTo(email).at(-1).text)[0],
    read: async (path) => (await server.db.doc(path).get()).data(),
    list: async (path) => (await server.db.collection(path).get()).docs.map((row) => row.data()),

    /** `claims` are those of an ID token. Without any, the caller is signed out. */
    caller(claims?, ip = uniqueIp()) {
      const post = (data) => {
        const { db, auth, mailer, hashKey, now } = server;
        return runCommand({ data, claims }, { db, auth, mailer, hashKey, now, ip });
      };
      const send = (name, input: unknown = {}) => post({ name, input });

      return {
        /** Takes any envelope, as it is. */
        post,
        /** Resolves to the whole reply. */
        send,
        /** Resolves to the result, and throws on a refusal. */
        async run(name, input?) {
          const reply = await send(name, input);
          if (!reply.ok) throw new Error(`${name} was refused: ${JSON.stringify(reply.refused)}`);
          return reply.result;
        },
        /** Resolves to the reason, or to null if the command went through. */
        async refusal(name, input?) {
          const reply = await send(name, input);
          return reply.ok ? null : reply.refused.reason;
        },
      };
    },
  };
  return server;
}

/** With a database and users that no other test touches. */
export const createLoneServer = (options = {}) =>
  createServer({ ...options, projectId: `demo-${randomUUID().slice(0, 13)}` });
