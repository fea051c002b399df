import { useClientState } from '@/hooks/useClient';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { selectPinLockedUntil } from '@/stores/selectors';
import { PIN } from '@domain/limits';

/** What is left of the lock after five wrong PINs: 0 seconds when there is none, and as "4:59". */
export function usePinLock() {
  const secondsToEnd = useSecondsUntil(useClientState(selectPinLockedUntil));
  // A clock a moment behind the server's would otherwise start at 5:01.
  const seconds = Math.min(secondsToEnd, PIN.lockFor / 1000);
  return { seconds, text: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}` };
}
