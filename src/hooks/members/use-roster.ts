import { useQuery } from '@tanstack/react-query';

import { fetchRoster } from '@/api/members';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { MINUTE_MS } from '@/lib/instants';

export const memberKeys = {
  all: ['members'],
  roster: ['members', 'roster'],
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
