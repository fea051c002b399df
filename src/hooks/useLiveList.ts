import { useEffect, useState } from 'react';

import type { Source } from '@/services/backend';
import { selectFamily } from '@/stores/selectors';
import { sourceOf } from '@/stores/server';
import type { CollectionName, Collections, Query } from '@domain/model/collections';

import { useClient, useClientState } from './useClient';

/** Listens while the caller is mounted. Undefined until the server has answered, and for a null source. */
export function useLiveSource<Doc>(source: Source | null): Doc[] | undefined {
  const { server } = useClient();
  const identity = useClientState((state) => state.identity);
  const key = source && JSON.stringify(source);
  const [heard, setHeard] = useState<{ key: string; docs: Doc[] }>();

  useEffect(() => {
    if (key && identity)
      return server.listen<Doc>(JSON.parse(key) as Source, (docs) => setHeard({ key, docs }));
  }, [server, identity, key]);

  return heard?.key === key ? heard.docs : undefined;
}

/** The same, for one of `queries`. */
export function useLiveList<C extends CollectionName>(query: Query<C> | null) {
  const familyId = useClientState((state) => selectFamily(state).id);
  return useLiveSource<Collections[C]>(query && sourceOf(familyId, query));
}
