import type { QueryClient } from '@tanstack/react-query';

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
