import { useState } from 'react';

import { selectCopy } from '@/stores/selectors';
import { LIMITS } from '@domain/limits';

import { useClient } from '../useClient';

/** Judged once, so that the editor which fills the last place does not turn into a refusal. */
export function useOpenedFull(kind: 'children' | 'tasks' | 'rewards') {
  const { store } = useClient();
  return useState(() => selectCopy(store.getState())[kind].length >= LIMITS[kind])[0];
}
