import { type InfiniteData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

import type { Page, PageRequest } from '@/api/pagination';

import { usePolling } from './use-polling';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (request: PageRequest) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Per loaded page: a poll reloads every page, and the request rate must not grow with them. */
  pollIntervalMs?: number;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Queries and polls a paged route. `data` is the items of every page that has loaded. */
export function usePagedQuery<Item>({
  fetchPage,
  pollIntervalMs,
  ...options
}: PagedQueryOptions<Item>) {
  const { refetchInterval } = usePolling(pollIntervalMs);
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery(
    {
      ...options,
      queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
      select: flattenPages<Item>,
      refetchInterval: ({ state }) =>
        refetchInterval && refetchInterval * (state.data?.pages.length ?? 1),
    },
  );
  // Spreading the whole result would read `isFetching`, and so render the list on every poll.
  return { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage };
}
