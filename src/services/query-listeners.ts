import { matchQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';

/** Calls `listener` when the data under `queryKey` changes. Returns a function that unsubscribes. */
export function addQueryDataListener<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  listener: (data: Data, previousData: Data | undefined) => void,
): () => void {
  let latestData = queryClient.getQueryData<Data>(queryKey);

  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'updated' || !matchQuery({ queryKey }, query)) return;
    const previousData = latestData;
    latestData = query.state.data;
    if (latestData !== undefined && latestData !== previousData) listener(latestData, previousData);
  });
}
