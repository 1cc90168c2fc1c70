import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from '@/api/pagination';

/** Returns the newest copy of each row in the paged lists that are cached under `queryKey`. */
export function listCachedRows<Row extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Row[] {
  const rows = queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Page<Row>> | undefined)?.pages ?? [])
    .flatMap((page) => page.items);
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}
