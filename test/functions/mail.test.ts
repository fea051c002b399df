import { randomUUID } from 'node:crypto';

import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { MINUTE } from '@domain/days';
import { LANGUAGES } from '@domain/looks';
import { createSmtpMailer } from '@functions/mail/smtpMailer';

import { LOOPBACK } from '../../dev/localServices';
import { uniqueAddress } from '../support/inbox';
import { FAMILY_PIN, invite, makeFamily, signIn } from './support/household';
import { createServer } from './support/server';

const warn = vi.hoisted(() => vi.fn());
vi.mock('firebase-functions/logger', () => ({ warn }));

const newRequest = (language = 'en') => ({ email: uniqueAddress(), attemptId: randomUUID(), language });

async function startSmtp(behaviour = {}, settings = {}) {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    async onData(stream, { user, envelope }, done) {
      received.push({
        user,
        to: envelope.rcptTo.map(({ address }) => address),
        raw: (await stream.toArray()).join(''),
      });
      done();
    },
    ...behaviour,
  });
  await new Promise((resolve) => smtp.listen(0, LOOPBACK, resolve));
  const stop = () => new Promise((resolve) => smtp.close(resolve));
  onTestFinished(stop);

  const { port } = smtp.server.address();
  const from = 'Tidyfinch <hello@tidyfinch.example>';
  return {
    received,
    stop,
    mailer: createSmtpMailer({ host: LOOPBACK, port, from, requireTls: false, ...settings }),
  };
}

test('mail goes out over SMTP with the configured login, as text and HTML', async () => {
  const server = createServer();
  const onAuth = ({ username, password }, _session, done) => done(null, { user: `${username}:${password}` });
  const { mailer, received } = await startSmtp({ onAuth }, { user: 'finch', password: 'seeds' });
  server.mailer = mailer;
  const request = newRequest();

  await server.caller().run('requestCode', request);

  expect(received).toMatchObject([{ user: 'finch:seeds', to: [request.email] }]);
  expect(received[0].raw).toMatch(/From: Tidyfinch <hello@tidyfinch.example>.*text\/plain.*text\/html/s);
});

test.each([
  ['is down', () => startSmtp().then((smtp) => smtp.stop().then(() => smtp))],
  ['never greets', () => startSmtp({ onConnect() {} })],
  ['stalls halfway', () => startSmtp({ onRcptTo() {} })],
  [
    'refuses',
    () => startSmtp({ onRcptTo: ({ address }, _session, done) => done(new Error(`No ${address}`)) }),
  ],
  ['offers no TLS where it is required', () => startSmtp({}, { requireTls: true })],
])('a server that %s gives mailFailed, and the parent can try again at once', async (_fault, start) => {
  const server = createServer();
  const working = server.mailer;
  const { mailer, received } = await start();
  const [visitor, request] = [server.caller(), newRequest()];
  warn.mockClear();

  server.mailer = mailer;
  expect(await visitor.refusal('requestCode', request)).toBe('mailFailed');
  expect(received).toEqual([]);
  expect(warn).toHaveBeenCalledOnce();
  expect(JSON.stringify(warn.mock.calls)).not.toContain(request.email);

  server.mailer = working;
  expect(await visitor.refusal('requestCode', request)).toBeNull();
});

describe('while mail is failing', () => {
  const failing = { send: () => Promise.reject(new Error('down')) };

  test('no allowance is used up, and the code already sent still works', async () => {
    const server = createServer();
    const working = server.mailer;
    const [visitor, request] = [server.caller(), newRequest()];
    const { email, attemptId } = request;
    await visitor.run('requestCode', request);
    const code = server.codeFor(email);
    server.advance(MINUTE);

    server.mailer = failing;
    for (let count = 0; count < 35; count++)
      expect(await visitor.refusal('requestCode', request)).toBe('mailFailed');

    expect(await visitor.refusal('verifyCode', { email, attemptId, code, deviceLabel: 'Phone' })).toBeNull();
    server.mailer = working;
    expect(await visitor.refusal('requestCode', { ...request, attemptId: randomUUID() })).toBeNull();
  });

  test('an invitation and a transfer code still work, and say that they were not mailed', async () => {
    const server = createServer();
    const [founder, guest] = [await makeFamily(server), await signIn(server)];
    server.mailer = failing;

    expect(await invite(founder, guest.email)).toEqual({ mailed: false });
    expect(await guest.run('findInvitations')).toHaveLength(1);
    const { code, mailed } = await founder.run('issueTransfer', { language: 'en' });
    expect(mailed).toBe(false);
    expect(await guest.refusal('redeemTransfer', { code })).toBeNull();
  });
});

describe.each(LANGUAGES)('in %s', (language) => {
  test('the code is the sign-in mail’s only run of six digits', async () => {
    const server = createServer();
    const request = newRequest(language);
    await server.caller().run('requestCode', request);
    const [{ subject, text, html }] = server.mails;

    for (const part of [subject, text, html])
      expect(part.match(/\d{6,}/g)).toEqual([server.codeFor(request.email)]);
    expect(html).toContain(`lang="${language}"`);
  });

  test('a family’s name stays text', async () => {
    const server = createServer();
    const name = '<a href="x">D&D</a>\nBcc: x';
    const founder = await makeFamily(server, { name });
    await founder.run('inviteParent', { email: uniqueAddress(), pin: FAMILY_PIN, language });
    const { subject, text, html } = server.mails.at(-1);

    expect(text).toContain(name);
    expect(html).toContain('&#60;a href=&#34;x&#34;&#62;D&#38;D&#60;/a&#62;');
    expect(subject).not.toContain('Bcc');
  });
});
