import type { Transaction } from 'firebase-admin/firestore';

import { DAY, HOUR } from '@domain/days';
import { Refusal } from '@domain/refusals';

import type { VisitorCall } from '../call';
import { expiringAt } from '../store/records';
import { root } from '../store/refs';
import { addressTag, keyedHash } from './secrets';

interface Allowance {
  per: ('email' | 'ip')[];
  times: number;
  within: number;
}

// One caller runs out well before an address does, so one stranger cannot lock a parent out.
export const ALLOWANCES = {
  codesMailed: [{ per: ['ip'], times: 120, within: HOUR }],
  signInCodesUnused: [
    { per: ['email', 'ip'], times: 10, within: HOUR },
    { per: ['email'], times: 30, within: HOUR },
  ],
  signInWrongTries: [
    { per: ['email', 'ip'], times: 15, within: DAY },
    { per: ['email'], times: 50, within: DAY },
  ],
  pinResetCodesUnused: [{ per: ['email'], times: 5, within: HOUR }],
  pinResetWrongTries: [{ per: ['email'], times: 25, within: DAY }],
  transfersIssued: [{ per: ['email'], times: 10, within: HOUR }],
  transferTries: [
    { per: ['email'], times: 10, within: HOUR },
    { per: ['ip'], times: 60, within: HOUR },
  ],
  invitationsSent: [{ per: ['email'], times: 10, within: DAY }],
} satisfies Record<string, Allowance[]>;

/** Reads what is used so far. Counting is a second step, as a transaction's reads precede its writes. */
export async function readMeter(
  tx: Transaction,
  call: VisitorCall,
  name: keyof typeof ALLOWANCES,
  email: string,
) {
  const subjects = { email, ip: call.ip };

  const rows = await Promise.all(
    ALLOWANCES[name].map(async ({ per, times, within }: Allowance) => {
      const ref = root(call.db, 'usage').doc(
        keyedHash(call, name, ...per, ...per.map((key) => subjects[key])),
      );
      const stored = (await tx.get(ref)).data();
      const tag = per.includes('email') ? addressTag(call, email) : null;
      const fresh = { addressTag: tag, count: 0, ...expiringAt(call.now + within) };
      return { ref, times, usage: stored && stored.expiresAt > call.now ? stored : fresh };
    }),
  );

  return {
    requireRoom() {
      const ends = rows
        .filter(({ usage, times }) => usage.count >= times)
        .map(({ usage }) => usage.expiresAt);
      if (ends.length > 0) throw new Refusal('tooManyTries', { until: Math.max(...ends) });
    },
    add(amount: number) {
      for (const { ref, usage } of rows) tx.set(ref, { ...usage, count: Math.max(0, usage.count + amount) });
    },
  };
}

/** Uses up one, or refuses. It must be the transaction's last read. */
export async function spend(...what: Parameters<typeof readMeter>) {
  const meter = await readMeter(...what);
  meter.requireRoom();
  meter.add(1);
}
