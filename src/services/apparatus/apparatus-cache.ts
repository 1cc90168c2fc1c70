import type { QueryClient } from '@tanstack/react-query';

export const apparatusKeys = {
  fleet: ['apparatus', 'fleet'],
  detail: (id: string) => ['apparatus', id, 'detail'],
  removalPreview: (id: string) => ['apparatus', id, 'removal-preview'],
  equipment: (id: string) => ['apparatus', id, 'equipment'],
  defects: (id: string) => ['apparatus', id, 'defects'],
  checks: (id: string) => ['apparatus', id, 'checks'],
  check: (id: string, checkId: string) => ['apparatus', id, 'check', checkId],
  maintenance: (id: string) => ['apparatus', id, 'maintenance'],
  maintenanceTotals: (id: string) => ['apparatus', id, 'maintenance-totals'],
};

/** Refetches the fleet and the queries of one apparatus. Other prefetched lists stay fresh. */
export async function invalidateApparatus(queryClient: QueryClient, id: string): Promise<void> {
  await Promise.all(
    [apparatusKeys.fleet, ['apparatus', id]].map(async (queryKey) => {
      // Invalidation alone would reuse a first request that started before the write.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}
