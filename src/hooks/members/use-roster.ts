import { useQuery } from '@tanstack/react-query';

import { fetchRoster } from '@/api/members';
import { usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { MINUTE_MS } from '@/lib/instants';

export const memberKeys = {
  all: ['members'],
  roster: ['members', 'roster'],
  detail: (id: string) => ['members', 'detail', id],
  responses: (id: string) => ['members', 'responses', id],
};

/** Queries every member, so that pickers search on the phone and work with no signal. */
export function useRoster() {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: memberKeys.roster,
    queryFn: () => fetchRoster(client),
    staleTime: MINUTE_MS,
  });
}

/** Queries the same roster, and reloads it on mount and while the screen is focused. */
export function useLiveRoster() {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: memberKeys.roster,
    queryFn: () => fetchRoster(client),
    ...usePolling(),
  });
}
