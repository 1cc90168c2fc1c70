import { type QueryClient, useQuery } from '@tanstack/react-query';

import {
  commitImport,
  fetchImport,
  fetchImports,
  inviteImportedMembers,
  undoImport,
} from '@/api/imports';
import type { Import } from '@/api/schema';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { INVITES_QUERY_KEY } from '@/hooks/invites/use-invites';
import { isImportInProgress } from '@/lib/imports';

export const PROGRESS_POLL_INTERVAL_MS = 1000;

const importKeys = {
  list: ['imports', 'list'],
  detail: (id: string) => ['imports', 'detail', id],
};

/** An import or an undo changes lists, counts, stations and statistics alike. */
function invalidateOtherQueries(queryClient: QueryClient, id: string) {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => !queryKey.includes(id) });
}

export function useImports() {
  const { client } = useDepartmentServices();
  return usePagedQuery({
    queryKey: importKeys.list,
    fetchPage: (page) => fetchImports(client, page),
  });
}

export function useImport(id: string) {
  const { client, queryClient } = useDepartmentServices();
  const { refetchInterval } = usePolling();
  const queryKey = importKeys.detail(id);

  return useQuery({
    queryKey,
    async queryFn() {
      const previous = queryClient.getQueryData<Import>(queryKey);
      const record = await fetchImport(client, id);
      if (previous && previous.status !== record.status) invalidateOtherQueries(queryClient, id);
      return record;
    },
    refetchInterval: ({ state: { data } }) =>
      refetchInterval && data && isImportInProgress(data)
        ? PROGRESS_POLL_INTERVAL_MS
        : refetchInterval,
  });
}

export function useImportActions() {
  const { client, queryClient } = useDepartmentServices();

  async function storeImport(record: Import) {
    const queryKey = importKeys.detail(record.id);
    // A poll that started before the write would restore the previous status.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, record);
    invalidateOtherQueries(queryClient, record.id);
  }

  return {
    commitImport: async (id: string) => storeImport(await commitImport(client, id)),
    undoImport: async (id: string) => storeImport(await undoImport(client, id)),

    async inviteMembers(id: string) {
      const counts = await inviteImportedMembers(client, id);
      void queryClient.invalidateQueries({ queryKey: INVITES_QUERY_KEY });
      return counts;
    },
  };
}
