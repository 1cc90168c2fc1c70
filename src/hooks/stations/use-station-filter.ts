import { useState } from 'react';
import { useStore } from 'zustand';

import { useDepartmentServices } from '@/hooks/departments/use-department';

import { useStations } from './use-stations';

/** Returns `stationId`, or null once that station is removed, which counts as no filter. */
export function useExistingStationId(stationId: string | null): string | null {
  const { data: stations = [] } = useStations();
  return stations.some(({ id }) => id === stationId) ? stationId : null;
}

/** Holds the station filter of one screen, for as long as it is mounted. */
export function useStationFilterState() {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return [useExistingStationId(selectedId), setSelectedId] as const;
}

/** Returns the station that Home is filtered to, which persists across restarts. */
export function useStationFilter() {
  const { stationFilter } = useDepartmentServices();
  const storedId = useStore(stationFilter, (state) => state.stationId);
  const { data: stations = [] } = useStations();
  return {
    hasStations: stations.length > 0,
    stationId: useExistingStationId(storedId),
    setStationId: (stationId: string | null) => stationFilter.setState({ stationId }),
  };
}
