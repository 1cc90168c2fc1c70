import type { QueryKey } from '@tanstack/react-query';

import { useDepartmentServices } from '@/hooks/departments/use-department';
import { ignoreNotFound } from '@/lib/errors';

interface RecordKeys {
  all: QueryKey;
  detail: (id: string) => QueryKey;
}

/** Returns functions that await a write to one record, then update the queries under `keys`. */
export function useRecordCache(keys: RecordKeys) {
  const { queryClient } = useDepartmentServices();

  /** Skips the record's own query, which would show "Not found" while its screen is closing. */
  function invalidateOtherQueries(id: string) {
    void queryClient.invalidateQueries({
      queryKey: keys.all,
      predicate: ({ queryKey }) => !queryKey.includes(id),
    });
  }

  return {
    async cacheSave<Saved extends { id: string }>(request: Promise<Saved>) {
      const record = await request;
      // Cancels polls that started before the write, whose responses would undo it on screen.
      void queryClient.cancelQueries({ queryKey: keys.all });
      queryClient.setQueryData(keys.detail(record.id), record);
      invalidateOtherQueries(record.id);
      return record;
    },

    async cacheDeletion(id: string, request: Promise<void>) {
      await ignoreNotFound(request);
      invalidateOtherQueries(id);
    },
  };
}
