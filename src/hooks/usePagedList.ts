import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { CollectionName, Collections, Query } from '@domain/model/collections';

import { useClient, useClientState } from './useClient';
import { useLiveList } from './useLiveList';

/** An ordered query: `limit` rows, then `laterLimit` at a time, and all again when a new row tops it. */
export function usePagedList<C extends CollectionName>(query: Query<C>, laterLimit?: number) {
  const { server } = useClient();
  const canFetch = useClientState((state) => !state.offline && state.identity !== null);
  // The cache lives and dies with the screen, so none of it outlasts a sign-out.
  const [cache] = useState(() => new QueryClient());

  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery(
    {
      queryKey: [query],
      async queryFn({ pageParam }) {
        const outcome = await server.read({ ...query, limit: pageParam.limit }, pageParam.after);
        if (!outcome.ok) throw new Error(outcome.refused.reason);
        return outcome.result;
      },
      initialPageParam: { limit: query.limit } as { limit?: number; after?: Collections[C] },
      getNextPageParam: (page, _pages, { limit }) =>
        page.length === limit ? { limit: laterLimit ?? limit, after: page.at(-1) } : undefined,
      enabled: canFetch,
      networkMode: 'always',
      retry: false,
      // A finite time would leave a timer holding the rows after the screen has gone.
      gcTime: Infinity,
    },
    cache,
  );

  // Not before the first page: the SDK sends one request at a time, so that would wait a round trip.
  const newest = useLiveList(data ? { ...query, limit: 1 } : null);
  const isBehind = Boolean(newest && data && newest[0]?.id !== data.pages[0]?.[0]?.id);
  useEffect(() => {
    if (isBehind) void refetch();
  }, [isBehind, newest, refetch]);

  // A list asks once for each end it reaches, perhaps while offline or refreshing.
  const last = data?.pages.at(-1)?.at(-1)?.id;
  const [wantedAfter, setWantedAfter] = useState<string>();
  const isDue = wantedAfter === last && canFetch && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (isDue) void fetchNextPage();
  }, [isDue, last, fetchNextPage]);

  return {
    /** Undefined until the first page has come. */
    rows: data?.pages.flatMap((page) => page),
    failed: isError,
    hasMore: hasNextPage,
    loadMore: () => setWantedAfter(last),
    retry: () => void refetch(),
  };
}
