import { useEffect, useRef, useState } from 'react';

import { useClient } from '@/hooks/useClient';
import { haptics } from '@/services/haptics';
import type { Failure } from '@/stores/server';
import { PIN } from '@domain/limits';

/** Digits typed during a check wait their turn, so every four make exactly one try. */
export function usePinEntry(onLockedOut: () => void) {
  const { parentMode } = useClient();
  const pad = useRef({ waiting: '', checking: false });
  const [shown, setShown] = useState({ waiting: '', checking: false });
  const [failure, setFailure] = useState<Failure>();

  // Digits left behind must not be tried once the pad is gone.
  useEffect(() => () => void (pad.current = { ...pad.current, waiting: '' }), []);

  function update(waiting: string, checking = pad.current.checking) {
    const isDue = !checking && waiting.length >= PIN.digits;
    pad.current = isDue ? { waiting: waiting.slice(PIN.digits), checking: true } : { waiting, checking };
    setShown(pad.current);
    if (isDue) void check(waiting.slice(0, PIN.digits));
  }

  async function check(pin: string) {
    setFailure(undefined);
    const outcome = await parentMode.unlock(pin);
    const refused = outcome.ok ? undefined : outcome.refused;
    update(refused?.reason === 'wrongPin' ? pad.current.waiting : '', false);
    if (!refused) return;
    haptics.refuse();
    if (refused.reason === 'pinLocked') onLockedOut();
    else setFailure(refused);
  }

  return {
    filled: shown.checking && !shown.waiting ? PIN.digits : Math.min(shown.waiting.length, PIN.digits),
    checking: shown.checking,
    failure,
    type: (digit: string) => update(pad.current.waiting + digit),
    erase: () => update(pad.current.waiting.slice(0, -1)),
  };
}
