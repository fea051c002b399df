import { getFirestore } from 'firebase-admin/firestore';
import { createEndpoints } from '@functions/endpoints';
import { createSmtpMailer } from '@functions/mail/smtpMailer';
import { CLOCK_OFFSET_HEADER, LOOPBACK, PORTS } from '../localServices';
import { retryLostLocks } from './retryLostLocks';

const mailer = createSmtpMailer({
  host: LOOPBACK,
  port: PORTS.smtp,
  from: 'Tidyfinch <hello@tidyfinch.example>',
  requireTls: false,
});

export const { visitor, household, sweep } = createEndpoints({
  mailer: () => mailer,
  hashKey: () => 'a-key-that-only-the-emulators-ever-use',
  // The offset travels with each call, so tests that run side by side keep their own time.
  clock: (request) => Date.now() + (Number(request?.rawRequest.headers[CLOCK_OFFSET_HEADER]) || 0),
});

retryLostLocks(getFirestore());
