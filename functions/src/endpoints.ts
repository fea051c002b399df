import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall, onRequest, type CallableRequest, type HttpsFunction } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import type { Access } from '@domain/commands/declare';
import type { Instant } from '@domain/days';

import { finishAllClosings } from './identity/closing';
import type { Mailer } from './mail/mailer';
import { runCommand } from './runCommand';

/** Functions, because secrets can be read only while a call is being served. */
interface Parts {
  mailer: () => Mailer;
  hashKey: () => string;
  clock: (request?: CallableRequest) => Instant;
  options?: GlobalOptions;
}

// A caller can put anything at the front of this header. Google's front end adds the last entry.
const networkAddress = ({ rawRequest }: CallableRequest) =>
  String(rawRequest.headers['x-forwarded-for'] ?? rawRequest.ip)
    .replace(/^.*,/, '')
    .trim();

/** In seconds: the longest that Chromium allows. */
const PREFLIGHT_LASTS = 7200;

export function createEndpoints({ mailer, hashKey, clock, options }: Parts) {
  const app = initializeApp();
  const backend = () => ({ db: getFirestore(app), auth: getAuth(app), hashKey: hashKey() });

  const callable = (serves: (access: Access) => boolean) =>
    onCall({ ...options }, (request) =>
      runCommand(
        { data: request.data, claims: request.auth?.token, serves },
        { ...backend(), mailer: mailer(), now: clock(request), ip: networkAddress(request) },
      ),
    );

  /** A bare callable makes a browser ask leave before every call, which costs a round trip. */
  const withLastingPreflight = (serve: HttpsFunction) =>
    onRequest({ ...options, cors: false }, (request, response) => {
      response.set('Access-Control-Max-Age', String(PREFLIGHT_LASTS));
      return serve(request, response);
    });

  return {
    visitor: callable((access) => access === 'visitor'),
    household: withLastingPreflight(callable((access) => access !== 'visitor')),
    sweep: onSchedule({ ...options, schedule: 'every day 03:00', timeoutSeconds: 1800 }, () =>
      finishAllClosings(backend()),
    ),
  };
}
