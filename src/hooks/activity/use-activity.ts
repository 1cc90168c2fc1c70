import { useQuery } from '@tanstack/react-query';

import { createNote, fetchActivity } from '@/api/activity';
import { useIdempotentCreate } from '@/hooks/common/use-idempotent-create';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import type { ActivityFilter } from '@/lib/activity';

const activityKeys = {
  all: ['activity'],
  list: (filter: ActivityFilter) => ['activity', 'list', filter],
  recent: (query: object) => ['activity', 'recent', query],
};

export function useActivityList(filter: ActivityFilter) {
  const { client } = useDepartmentServices();
  return usePagedQuery({
    queryKey: activityKeys.list(filter),
    fetchPage: (page) => fetchActivity(client, { ...filter, ...page }),
  });
}

export function useRecentActivity(query: { limit: number; memberId?: string }) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: activityKeys.recent(query),
    queryFn: () => fetchActivity(client, query),
    ...usePolling(),
  });
}

export function useCreateNote() {
  const { client, queryClient } = useDepartmentServices();
  return useIdempotentCreate(async (body: { note: string }) => {
    await createNote(client, body);
    void queryClient.invalidateQueries({ queryKey: activityKeys.all });
  });
}
