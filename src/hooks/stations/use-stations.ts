import { useQuery } from '@tanstack/react-query';

import { fetchStations } from '@/api/stations';
import { useIsStartingUp } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { MINUTE_MS } from '@/lib/instants';

const STATIONS_QUERY_KEY = ['stations'];

/** Queries every station. An empty list means that the department does not use stations. */
export function useStations({ refetchInterval }: { refetchInterval?: number | false } = {}) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: STATIONS_QUERY_KEY,
    queryFn: () => fetchStations(client),
    staleTime: MINUTE_MS,
    enabled: !useIsStartingUp(),
    refetchInterval,
  });
}

export function useStationOptions() {
  const { data: stations = [] } = useStations();
  return stations.map(({ id, name }) => ({ value: id, label: name }));
}
