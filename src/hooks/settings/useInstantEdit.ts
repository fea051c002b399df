import { useState } from 'react';

import { useClient, useClientState } from '@/hooks/useClient';
import { useFailureToast } from '@/hooks/useFailure';
import type { FamilyCopy } from '@/services/savedCopy';
import type { Client } from '@/stores/client';
import { inTurn } from '@/stores/inTurn';
import { selectCopy } from '@/stores/selectors';
import type { Outcome } from '@/stores/server';

/** Another device may overwrite an edit before it is ever heard back. */
const LONGEST_ECHO = 3000;

const echoOf = (store: Client['store'], part: 'family' | 'prefs', fields: object) =>
  new Promise<void>((resolve) => {
    const stop = store.subscribe(check);
    const timer = setTimeout(finish, LONGEST_ECHO);
    function finish() {
      stop();
      clearTimeout(timer);
      resolve();
    }
    function check() {
      const stored: Record<string, unknown> = { ...store.getState().copy[part] };
      if (Object.entries(fields).every(([name, value]) => stored[name] === value)) finish();
    }
    check();
  });

/** For settings with no Save button: an edit shows at once, and steps back with a toast if it fails. */
export function useInstantEdit<Part extends 'family' | 'prefs'>(
  part: Part,
  save: (fields: Partial<FamilyCopy[Part]>, edited: FamilyCopy[Part]) => Promise<Outcome>,
) {
  const { store } = useClient();
  const stored = useClientState((state) => selectCopy(state)[part]);
  const toastFailure = useFailureToast();
  const [edits, setEdits] = useState<Partial<FamilyCopy[Part]>[]>([]);
  const [next] = useState(inTurn);

  function edit(fields: Partial<FamilyCopy[Part]>) {
    setEdits((all) => [...all, fields]);
    return next(async () => {
      const outcome = await save(fields, { ...selectCopy(store.getState())[part], ...fields });
      if (outcome.ok) await echoOf(store, part, fields);
      else toastFailure(outcome.refused);
      setEdits((all) => all.slice(1));
      return outcome.ok;
    });
  }

  return [
    edits.reduce<FamilyCopy[Part]>((shown, fields) => ({ ...shown, ...fields }), stored),
    edit,
  ] as const;
}
