import { useQuery } from '@tanstack/react-query';

import { fetchIncidents } from '@/api/incidents';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { type Coordinates, getCoordinates } from '@/lib/coordinates';
import { MINUTE_MS } from '@/lib/instants';

const RECENT_INCIDENT_COUNT = 20;

/** Returns the coordinates of recent incidents. They center a map, as a department has no location. */
export function useRecentCoordinates(): Coordinates[] {
  const { client } = useDepartmentServices();
  const { data = [] } = useQuery({
    queryKey: ['recent-coordinates'],
    async queryFn() {
      const { items } = await fetchIncidents(client, { limit: RECENT_INCIDENT_COUNT });
      return items.flatMap((incident) => getCoordinates(incident) ?? []);
    },
    staleTime: MINUTE_MS,
  });
  return data;
}
