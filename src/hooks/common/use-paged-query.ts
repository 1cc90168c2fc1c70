import { type InfiniteData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

import type { Page, PageRequest } from '@/api/pagination';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (request: PageRequest) => Promise<Page<Item>>;
  enabled?: boolean;
  refetchInterval?: number | false;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Queries a paged route. `data` is the items of every page that has loaded. */
export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}
