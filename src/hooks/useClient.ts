import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Client } from '@/stores/client';
import type { ClientState } from '@/stores/state';

export const ClientContext = createContext<Client | null>(null);

export function useClient() {
  const client = use(ClientContext);
  if (!client) throw new Error('Screens must be rendered inside the app.');
  return client;
}

export const useClientState = <Value>(select: (state: ClientState) => Value) =>
  useStore(useClient().store, select);
