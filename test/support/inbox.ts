import { randomUUID } from 'node:crypto';
import type { Mail } from 'maildev';
import { INBOX_URL } from '../../dev/localServices';

/** Tests share the emulators and the inbox, so each works with addresses of its own. */
export const uniqueAddress = (name = 'parent') => `${name}.${randomUUID().slice(0, 13)}@example.com`;

/** Oldest first. */
export async function mailsTo(address: string): Promise<Mail[]> {
  const response = await fetch(`${INBOX_URL}/email?${new URLSearchParams({ 'headers.to': address })}`);
  return response.json();
}
