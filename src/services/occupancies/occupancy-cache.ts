import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from '@/api/pagination';
import type { OccupancyDetail } from '@/api/schema';

export const occupancyKeys = {
  all: ['occupancies'],
  list: (filter: object) => ['occupancies', 'list', filter],
  suggestions: (search: string) => ['occupancies', 'suggestions', search],
  counts: (stationId?: string) => ['occupancies', 'counts', { stationId }],
  detail: (id: string) => ['occupancies', 'detail', id],
};

/** Shows the response to a write at once, and refreshes the other occupancy queries. */
export function cacheOccupancy(queryClient: QueryClient, occupancy: OccupancyDetail): void {
  void queryClient.cancelQueries({ queryKey: occupancyKeys.all });
  queryClient.setQueryData(occupancyKeys.detail(occupancy.id), occupancy);
  void queryClient.invalidateQueries({ queryKey: occupancyKeys.all });
}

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
