import { HOUR } from '@domain/days';
import { TRANSFER_CODE } from '@domain/limits';

import { confirmAccess } from '../../access';
import type { Handler } from '../../call';
import { spend } from '../../identity/allowances';
import { keyedHash, randomCode } from '../../identity/secrets';
import { sendLetter } from '../../mail/sendLetter';
import { expiringAt } from '../../store/records';
import { transferRef } from '../../store/refs';

export const issueTransfer: Handler<'issueTransfer'> = async ({ language }, call) => {
  const { db, familyId, device, mailer, now } = call;
  const code = randomCode(TRANSFER_CODE.alphabet, TRANSFER_CODE.length);
  const expiresAt = now + TRANSFER_CODE.lasts;

  await db.runTransaction(async (tx) => {
    await confirmAccess(tx, call, 'founder');
    await spend(tx, call, 'transfersIssued', device.email);
    tx.set(transferRef(db, familyId), {
      codeHash: keyedHash(call, 'transfer', code),
      founder: device.email,
      usedAt: null,
      usedBy: null,
      ...expiringAt(expiresAt),
    });
  });

  const mailed = await sendLetter(mailer, device.email, language, (say) =>
    say.transfer(code, TRANSFER_CODE.lasts / HOUR),
  );
  return { code, expiresAt, mailed };
};
