import { useStore } from 'zustand';

import { useDepartmentServices } from '@/hooks/departments/use-department';

import { useStations } from './use-stations';

/** Returns the station that Home is filtered to. A removed station counts as no filter. */
export function useStationFilter() {
  const { stationFilter } = useDepartmentServices();
  const storedId = useStore(stationFilter, (state) => state.stationId);
  const { data: stations = [] } = useStations();
  return {
    hasStations: stations.length > 0,
    stationId: stations.some(({ id }) => id === storedId) ? storedId : null,
    setStationId: (stationId: string | null) => stationFilter.setState({ stationId }),
  };
}
