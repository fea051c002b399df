import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

interface Keyed {
  hashKey: string;
}

export const keyedHash = ({ hashKey }: Keyed, ...parts: string[]) =>
  createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('hex');

export const sameHash = (a: string, b: string) => timingSafeEqual(Buffer.from(a), Buffer.from(b));

export const randomCode = (alphabet: string, length: number) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** Marks a short-lived row as an address's, so that Close Account finds it, without naming the address. */
export const addressTag = (keyed: Keyed, email: string) => keyedHash(keyed, 'address', email);
