import type { Transaction } from 'firebase-admin/firestore';

import { MINUTE } from '@domain/days';
import { MAILED_CODE } from '@domain/limits';
import type { Language } from '@domain/looks';
import { Refusal } from '@domain/refusals';

import type { VisitorCall } from '../call';
import { sendLetter } from '../mail/sendLetter';
import { commitThenRefuse } from '../store/commitThenRefuse';
import { expiringAt, type MailedCode } from '../store/records';
import { root } from '../store/refs';
import { readMeter } from './allowances';
import { addressTag, keyedHash, randomCode, sameHash } from './secrets';

/** Each attempt has a code of its own, so one device's request never voids another's. */
interface Attempt {
  purpose: 'signIn' | 'pinReset';
  email: string;
  attemptId: string;
}

const hashOf = (call: VisitorCall, { purpose, email, attemptId }: Attempt, ...code: string[]) =>
  keyedHash(call, purpose, email, attemptId, ...code);

const codeRef = (call: VisitorCall, attempt: Attempt) => root(call.db, 'codes').doc(hashOf(call, attempt));

const readSendingMeters = (tx: Transaction, call: VisitorCall, { purpose, email }: Attempt) =>
  Promise.all([
    readMeter(tx, call, 'codesMailed', email),
    readMeter(tx, call, `${purpose}CodesUnused`, email),
  ]);

/** Resolves to the code that this one replaces. */
const storeCode = (call: VisitorCall, attempt: Attempt, codeHash: string) =>
  call.db.runTransaction(async (tx) => {
    const ref = codeRef(call, attempt);
    const [row, meters] = await Promise.all([tx.get(ref), readSendingMeters(tx, call, attempt)]);
    const earlier = row.data();
    const until = earlier ? earlier.sentAt + MAILED_CODE.resendAfter : 0;
    if (until > call.now) throw new Refusal('resendTooSoon', { until });

    for (const meter of meters) {
      meter.requireRoom();
      meter.add(1);
    }
    tx.set(ref, {
      addressTag: addressTag(call, attempt.email),
      codeHash,
      sentAt: call.now,
      wrongTries: 0,
      usedBy: null,
      ...expiringAt(call.now + MAILED_CODE.lasts),
    });
    return earlier;
  });

/** A mail that never left costs no allowance, starts no wait and leaves the earlier code working. */
const takeBackCode = (call: VisitorCall, attempt: Attempt, codeHash: string, earlier?: MailedCode) =>
  call.db.runTransaction(async (tx) => {
    const ref = codeRef(call, attempt);
    const [row, meters] = await Promise.all([tx.get(ref), readSendingMeters(tx, call, attempt)]);
    if (row.data()?.codeHash !== codeHash) return;

    for (const meter of meters) meter.add(-1);
    if (earlier) tx.set(ref, earlier);
    else tx.delete(ref);
  });

export async function mailCode(call: VisitorCall, attempt: Attempt, language: Language) {
  const code = randomCode('0123456789', MAILED_CODE.digits);
  const codeHash = hashOf(call, attempt, code);
  const earlier = await storeCode(call, attempt, codeHash);

  const mailed = await sendLetter(call.mailer, attempt.email, language, (say) =>
    say[attempt.purpose](code, MAILED_CODE.lasts / MINUTE),
  );
  if (mailed) return;
  await takeBackCode(call, attempt, codeHash, earlier);
  throw new Refusal('mailFailed');
}

/**
 * Counts a wrong code, or runs `redeem` in the same transaction that uses up a right one. `redeem` is
 * told which device has used the code already, if any, and answers with the device that uses it now.
 */
export const redeemCode = <Result extends { deviceId: string }>(
  call: VisitorCall,
  attempt: Attempt,
  code: string,
  redeem: (tx: Transaction, usedBy: string | null) => Promise<Result>,
) =>
  commitThenRefuse<Result>(call.db, async (tx) => {
    const ref = codeRef(call, attempt);
    const [row, wrongTries, unused] = await Promise.all([
      tx.get(ref),
      readMeter(tx, call, `${attempt.purpose}WrongTries`, attempt.email),
      readMeter(tx, call, `${attempt.purpose}CodesUnused`, attempt.email),
    ]);
    wrongTries.requireRoom();
    const stored = row.data();
    if (!stored || stored.expiresAt <= call.now || stored.wrongTries >= MAILED_CODE.tries) {
      throw new Refusal('codeExpired');
    }

    if (!sameHash(stored.codeHash, hashOf(call, attempt, code))) {
      wrongTries.add(1);
      tx.update(ref, { wrongTries: stored.wrongTries + 1 });
      return new Refusal('wrongCode', { triesLeft: MAILED_CODE.tries - stored.wrongTries - 1 });
    }

    const result = await redeem(tx, stored.usedBy);
    // A right guess writes the same rows as a wrong one, so that it cannot overtake a crowd of them.
    wrongTries.add(0);
    if (!stored.usedBy) unused.add(-1);
    tx.update(ref, { usedBy: result.deviceId });
    return result;
  });
