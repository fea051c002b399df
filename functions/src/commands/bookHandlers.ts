import { holdsParentRole } from '../access';
import { bookCommands, type BookCommandName } from '../books/bookCommands';
import { firestoreStorage } from '../books/firestoreStorage';
import type { FamilyCall, Handler } from '../call';
import { mailWaitingDigest } from '../mail/waitingDigest';

const soleChildOf = ({ device, now }: FamilyCall) =>
  device.role === 'child' && !holdsParentRole(device, now) ? device.childId : null;

const onFirestore =
  <Name extends BookCommandName>(name: Name): Handler<Name> =>
  (input, call: FamilyCall) =>
    bookCommands[name](input, {
      storage: firestoreStorage(call.db, call.familyId, call.uid),
      uid: call.uid,
      onlyFor: soleChildOf(call),
      now: call.now,
      announce: (event) => mailWaitingDigest(call, event),
    });

const names = Object.keys(bookCommands) as BookCommandName[];

export const bookHandlers = Object.fromEntries(names.map((name) => [name, onFirestore(name)])) as {
  [Name in BookCommandName]: Handler<Name>;
};
