import type { InfiniteData, QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';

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

/** Returns the `setQueryData` updater that applies `updateRows` to each page of a paged list. */
export function mapPages<Row>(updateRows: (rows: Row[], pageIndex: number) => Row[]) {
  return (data: InfiniteData<Page<Row>> | undefined) =>
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: updateRows(page.items, index) })),
    };
}

/** Edits the queries that match `filters`. Keeps `dataUpdatedAt`, the age of their other rows. */
export function updateQueries<Data>(
  queryClient: QueryClient,
  filters: QueryFilters,
  updateData: (data: Data | undefined) => Data | undefined,
): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(filters)) {
    queryClient.setQueryData(queryKey, updateData, { updatedAt: state.dataUpdatedAt });
  }
}
