import { calendarOf, todayOf } from '@domain/calendar';
import { COMMANDS, type InputOf } from '@domain/commands/catalog';
import type { Instant } from '@domain/days';
import { bookCommands, type BookCommandName } from '@functions/books/bookCommands';
import type { BookCall } from '@functions/books/withBooks';

import { MemoryStorage } from './memoryStorage';

/** A family in memory that answers the real commands, on a clock that its user moves. */
export class MemoryFamily extends MemoryStorage {
  now: Instant = this.family.createdAt;

  get calendar() {
    return calendarOf(this.family, todayOf(this.family, this.now));
  }

  async run<Name extends BookCommandName>(name: Name, input: InputOf<Name>, call: Partial<BookCall> = {}) {
    return bookCommands[name](COMMANDS[name].input.parse(input) as InputOf<Name>, {
      storage: this.transact,
      uid: this.family.ownerIdentity,
      onlyFor: null,
      now: this.now,
      announce: async () => {},
      ...call,
    });
  }
}
