import { expect } from '@playwright/test';
import { mailsTo } from '../../support/inbox';

const SIX_DIGITS = /\b\d{6}\b/;
const alreadyRead = new Map<string, number>();

/** Waits for a matching mail later than the last one read for this address, and returns the newest. */
export async function nextMail(address: string, matching = /./) {
  const unread = async () => {
    const mails = await mailsTo(address);
    const index = mails.findLastIndex(({ subject, text }) => matching.test(`${subject}\n${text}`));
    return index >= (alreadyRead.get(address) ?? 0) ? { mail: mails[index], index } : null;
  };
  await expect.poll(unread, { message: `a new mail to ${address} matching ${matching}` }).not.toBeNull();
  const { mail, index } = await unread();
  alreadyRead.set(address, index + 1);
  return mail;
}

export async function nextCode(address: string) {
  const { text } = await nextMail(address, SIX_DIGITS);
  return text.match(SIX_DIGITS)[0];
}
