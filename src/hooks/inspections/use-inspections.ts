import { skipToken, useQuery } from '@tanstack/react-query';

import {
  deleteInspection,
  fetchFollowUps,
  fetchInspection,
  fetchInspections,
} from '@/api/inspections';
import type { Inspection } from '@/api/schema';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { usePendingPayloads } from '@/hooks/sync/use-queued-mutations';
import { ignoreNotFound } from '@/lib/errors';
import {
  applyPendingInspections,
  listInspectionHistory,
  listOpenFollowUps,
} from '@/lib/inspections';
import { listCachedRows } from '@/services/cached-rows';
import { evictInspection, inspectionKeys } from '@/services/inspections/inspection-cache';
import { discardInspectionDraft } from '@/services/inspections/inspection-queue';

export function usePendingInspections(): Inspection[] {
  return usePendingPayloads('inspectionSave').map(({ inspection }) => inspection);
}

/**
 * Queries an occupancy's inspections, pending ones included. Until the list has loaded, `data` has
 * those that are elsewhere on the phone, if any, and `isPartial` is true.
 */
export function useInspectionHistory(occupancyId: string) {
  const { client, queryClient } = useDepartmentServices();
  const query = usePagedQuery({
    queryKey: inspectionKeys.history(occupancyId),
    fetchPage: (page) => fetchInspections(client, { occupancyId, ...page }),
  });
  const stored = query.data ?? listCachedRows<Inspection>(queryClient, inspectionKeys.lists);
  const history = listInspectionHistory(
    applyPendingInspections(stored, usePendingInspections()),
    occupancyId,
  );
  const isPartial = !query.data && history.length > 0;
  return { ...query, data: query.data || isPartial ? history : undefined, isPartial };
}

export function useFollowUps(stationId?: string) {
  const { client } = useDepartmentServices();
  const pending = usePendingInspections();
  const query = usePagedQuery({
    queryKey: inspectionKeys.followUps(stationId),
    fetchPage: (page) => fetchFollowUps(client, { stationId, ...page }),
  });
  const stored = query.data;
  // An inspection does not name its station, so a station's list gains no pending rows.
  const followUps =
    stored &&
    listOpenFollowUps(applyPendingInspections(stored, pending)).filter(
      ({ id }) => !stationId || stored.some((other) => other.id === id),
    );
  return { ...query, data: followUps };
}

/** Queries an inspection. Until it has loaded, `data` comes from the queue or from a cached list. */
export function useInspection(id: string | null) {
  const { client, queryClient } = useDepartmentServices();
  const pending = usePendingInspections();
  const isQueued = pending.some((inspection) => inspection.id === id);
  const { data, error, refetch } = useQuery({
    queryKey: inspectionKeys.detail(id),
    queryFn: id === null ? skipToken : () => fetchInspection(client, id),
    enabled: !isQueued,
    ...usePolling(),
  });
  const stored = data ? [data] : listCachedRows<Inspection>(queryClient, inspectionKeys.lists);
  return {
    data: applyPendingInspections(stored, pending).find((inspection) => inspection.id === id),
    // The server answers 404 until it has received a new inspection.
    error: isQueued ? null : error,
    refetch,
    isQueued,
  };
}

export function useDeleteInspection() {
  const department = useDepartmentServices();
  return async (inspection: Inspection) => {
    await ignoreNotFound(deleteInspection(department.client, inspection.id));
    discardInspectionDraft(department, inspection.id);
    evictInspection(department.queryClient, inspection);
  };
}
