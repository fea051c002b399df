import type { CommandName, InputOf, ResultOf } from '@domain/commands/catalog';
import type { Instant } from '@domain/days';
import { Refusal } from '@domain/refusals';

import { Books } from './books';
import type { Storage } from './storage';
import { summarise } from './summarise';
import { upkeepDue } from './upkeep';

/** All that a command on the books knows of the world. */
export interface BookCall {
  storage: Storage;
  uid: string;
  /** The child whose own device is calling, unless a parent has unlocked it. */
  onlyFor: string | null;
  now: Instant;
  /** Tells the parents that something new waits for them. It never throws. */
  announce: (event: 'report' | 'request') => Promise<void>;
}

export type BookCommand<Name extends CommandName> = (
  input: InputOf<Name>,
  call: BookCall,
) => Promise<ResultOf<Name>>;

type Work<Result> = (books: Books) => Result | Promise<Result>;

const transact = <Result>({ storage, uid, now }: BookCall, work: Work<Result>) =>
  storage(async (transaction) => {
    const family = await transaction.family();
    // The family may have been transferred or closed since the caller was checked.
    if (family?.ownerIdentity !== uid) throw new Refusal('noFamily');
    const books = new Books(transaction, family, now);
    const result = await work(books);
    await summarise(books);
    books.flush();
    return result;
  });

/** Runs `work` in one transaction on books that are up to date, then any upkeep that it caused. */
export async function withBooks<Result>(call: BookCall, work: Work<Result>): Promise<Result> {
  const done = await transact(call, async (books) => {
    const page = upkeepDue(books);
    if (!page) return { result: await work(books), leftUpkeep: upkeepDue(books) !== undefined };
    await page();
    return undefined;
  });
  if (!done) return withBooks(call, work);
  if (done.leftUpkeep) await catchUp(call);
  return done.result;
}

export const catchUp = (call: BookCall) => withBooks(call, () => undefined);
