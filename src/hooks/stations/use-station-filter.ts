import { useState } from 'react';
import { useStore } from 'zustand';

import { SLOW_POLL_INTERVAL_MS, usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';

import { useStations } from './use-stations';

/**
 * Returns `stationId`, or null once that station is removed, which counts as no filter. Polls the
 * stations while `stationId` is set, because another phone can remove it.
 */
export function useExistingStationId(
  stationId: string | null,
  pollIntervalMs?: number,
): string | null {
  const pollingOptions = usePolling(pollIntervalMs);
  const { data: stations = [] } = useStations(stationId === null ? {} : pollingOptions);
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
    stationId: useExistingStationId(storedId, SLOW_POLL_INTERVAL_MS),
    setStationId: (stationId: string | null) => stationFilter.setState({ stationId }),
  };
}
