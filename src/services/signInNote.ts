import type { KeyValue } from './platform';

const KEY = 'tidyfinch.signedIn';

/** Spares Welcome the wait for Firebase. It is only a hint: Firebase has the last word once it has loaded. */
export const signInNoteIn = (storage: KeyValue) => ({
  isAbsent: () =>
    storage.getItem(KEY).then(
      (note) => note === null,
      () => false,
    ),
  write: () => storage.setItem(KEY, 'yes').catch(() => {}),
  erase: () => storage.removeItem(KEY),
});
