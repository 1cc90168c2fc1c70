import { useQuery } from '@tanstack/react-query';

import { fetchFleet } from '@/api/apparatus';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { apparatusKeys } from '@/services/apparatus/apparatus-cache';

/** Queries every apparatus that is not removed, so that lists and pickers filter offline. */
export function useFleet() {
  const { client } = useDepartmentServices();
  return useQuery({ queryKey: apparatusKeys.fleet, queryFn: () => fetchFleet(client) });
}
