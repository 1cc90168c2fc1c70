import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  fetchApparatus,
  fetchApparatusIncidents,
  fetchFleet,
  fetchRemovalPreview,
} from '@/api/apparatus';
import type { Apparatus } from '@/api/schema';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { usePendingPayloads } from '@/hooks/sync/use-queued-mutations';
import { applyChecksToFleet } from '@/lib/equipment-checks';
import { apparatusKeys } from '@/services/apparatus/apparatus-cache';
import { incidentKeys } from '@/services/incidents/incident-cache';

/** Queries every apparatus that is not removed, so that lists and pickers filter offline. */
export function useFleet({ refetchInterval }: { refetchInterval?: number | false } = {}) {
  const { client } = useDepartmentServices();
  const pendingChecks = usePendingPayloads('equipmentCheck');
  return useQuery({
    queryKey: apparatusKeys.fleet,
    queryFn: () => fetchFleet(client),
    select: useCallback(
      (fleet: Apparatus[]) => applyChecksToFleet(fleet, pendingChecks),
      [pendingChecks],
    ),
    refetchInterval,
  });
}

/** Returns the fleet's record. Only an apparatus outside it, such as a removed one, is requested. */
export function useApparatus(id: string) {
  const { client } = useDepartmentServices();
  const fleet = useFleet(usePolling());
  const listed = fleet.data?.find((apparatus) => apparatus.id === id);
  const detail = useQuery({
    queryKey: apparatusKeys.detail(id),
    queryFn: () => fetchApparatus(client, id),
    enabled: !listed,
  });
  const { error, refetch } = listed ? fleet : detail;
  return { data: listed ?? detail.data, error, refetch };
}

export function useRemovalPreview(id: string) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: apparatusKeys.removalPreview(id),
    queryFn: () => fetchRemovalPreview(client, id),
  });
}

export function useApparatusIncidents(apparatusId: string) {
  const { client } = useDepartmentServices();
  return usePagedQuery({
    queryKey: incidentKeys.list({ apparatusId }),
    fetchPage: (page) => fetchApparatusIncidents(client, apparatusId, page),
  });
}
