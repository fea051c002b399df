import { createContext } from 'react';

/** True for screens hidden under the PIN pad. Their sheets float above everything, so they must hide too. */
export const Covered = createContext(false);
