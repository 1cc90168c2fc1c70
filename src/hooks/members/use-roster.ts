import { queryOptions, useQuery } from '@tanstack/react-query';

import { fetchRoster } from '@/api/members';
import { MAX_PAGE_SIZE } from '@/api/pagination';
import { usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { MINUTE_MS } from '@/lib/instants';

export const memberKeys = {
  all: ['members'],
  roster: ['members', 'roster'],
  detail: (id: string) => ['members', 'detail', id],
  responses: (id: string) => ['members', 'responses', id],
};

function useRosterQuery() {
  const { client } = useDepartmentServices();
  return queryOptions({ queryKey: memberKeys.roster, queryFn: () => fetchRoster(client) });
}

/** Queries every member, so that pickers search on the phone and work offline. */
export function useRoster() {
  return useQuery({ ...useRosterQuery(), staleTime: MINUTE_MS });
}

/** Reloads the roster on mount, so that a picker lists a member who has just joined. */
export function useReloadedRoster() {
  return useQuery({ ...useRosterQuery(), refetchOnMount: 'always' });
}

/** Reloads a stale roster on mount, and polls one page per interval while the screen is focused. */
export function useLiveRoster() {
  const { refetchInterval } = usePolling();
  return useQuery({
    ...useRosterQuery(),
    refetchInterval: ({ state }) =>
      refetchInterval && refetchInterval * Math.ceil((state.data?.length ?? 1) / MAX_PAGE_SIZE),
  });
}
