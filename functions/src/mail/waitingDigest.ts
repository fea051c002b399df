import { warn } from 'firebase-functions/logger';

import { HOUR } from '@domain/days';

import type { FamilyCall } from '../call';
import { lookUp, lookUpInFamily } from '../store/lookups';
import type { Digest } from '../store/records';
import { digestRef, familyRef, prefsRef } from '../store/refs';
import { sendLetter } from './sendLetter';

const TOGGLES = { report: 'onReport', request: 'onRequest' } as const;

type WaitingEvent = keyof typeof TOGGLES;

const isDue = (last: Digest | undefined, { now }: FamilyCall) => !last || now >= last.sentAt + HOUR;

async function countWaiting({ db, familyId }: FamilyCall) {
  const [reports, requests] = await Promise.all([
    lookUpInFamily(db, familyId, 'occurrencesWithStatus', 'reported').count().get(),
    lookUpInFamily(db, familyId, 'requestsWithStatus', 'pending').count().get(),
  ]);
  return reports.data().count + requests.data().count;
}

// The hour stays claimed even if the mail fails, so a dead mail server slows one report and not each.
const claimHour = (call: FamilyCall) =>
  call.db.runTransaction(async (tx) => {
    const ref = digestRef(call.db, call.familyId);
    const family = (await tx.get(familyRef(call.db, call.familyId))).data();
    if (family?.ownerIdentity !== call.uid || !isDue((await tx.get(ref)).data(), call)) return null;
    tx.set(ref, { sentAt: call.now });
    return family;
  });

async function mailIfWanted(call: FamilyCall, event: WaitingEvent) {
  const { db, familyId, mailer, uid } = call;
  const prefs = (await prefsRef(db, familyId).get()).data();
  if (!prefs?.byEmail || !prefs[TOGGLES[event]]) return;
  if (!isDue((await digestRef(db, familyId).get()).data(), call)) return;

  const count = await countWaiting(call);
  const family = count > 0 && (await claimHour(call));
  if (!family) return;

  const addresses = await lookUp(db, 'addressesOfAccount', uid).get();
  await Promise.all(
    addresses.docs.map((row) =>
      sendLetter(mailer, row.data().email, family.language, (say) => say.waiting(count)),
    ),
  );
}

/** Tells parents who asked for it how much is waiting, at most once an hour. It never throws. */
export const mailWaitingDigest = (call: FamilyCall, event: WaitingEvent) =>
  mailIfWanted(call, event).catch((error) => warn('The waiting digest failed', { cause: String(error) }));
