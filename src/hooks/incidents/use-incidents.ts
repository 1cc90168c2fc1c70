import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { fetchIncident, fetchIncidentsInProgress } from '@/api/incidents';
import type { Incident, IncidentDetail } from '@/api/schema';
import { POLL_INTERVAL_MS, usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { usePendingPayloads } from '@/hooks/sync/use-queued-mutations';
import { applyPendingTimes } from '@/lib/apparatus-assignments';
import { sortOwnIncidentsFirst } from '@/lib/incidents';
import { applyPendingToDetail, applyPendingToIncident } from '@/lib/pending-statuses';
import { findCachedSummary, incidentKeys } from '@/services/incidents/incident-cache';

function useInProgressQuery() {
  const { client } = useDepartmentServices();
  return queryOptions({
    queryKey: incidentKeys.inProgress,
    queryFn: () => fetchIncidentsInProgress(client),
  });
}

/** Polls the incidents in progress. Returns whether the first request has succeeded or failed. */
export function useInProgressPolling(): boolean {
  return useQuery({
    ...useInProgressQuery(),
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnMount: 'always',
  }).isFetchedAfterMount;
}

export function useInProgressCount() {
  return useQuery({ ...useInProgressQuery(), select: (incidents) => incidents.length });
}

export function useIncidentsInProgress() {
  const pending = usePendingPayloads('statusChange');
  const pendingTimes = usePendingPayloads('apparatusTime');
  return useQuery({
    ...useInProgressQuery(),
    select: useCallback(
      (incidents: Incident[]) =>
        sortOwnIncidentsFirst(
          incidents.map((incident) =>
            applyPendingToIncident(applyPendingTimes(incident, pendingTimes), pending),
          ),
        ),
      [pending, pendingTimes],
    ),
  });
}

/**
 * Queries an incident. Until the detail has loaded, `summary` is the row of a cached list, so that
 * a member who is offline can still read the address and set their status.
 */
export function useIncident(id: string) {
  const { client, queryClient } = useDepartmentServices();
  const pending = usePendingPayloads('statusChange');
  const pendingTimes = usePendingPayloads('apparatusTime');
  const query = useQuery({
    queryKey: incidentKeys.detail(id),
    queryFn: () => fetchIncident(client, id),
    select: useCallback(
      (incident: IncidentDetail) =>
        applyPendingToDetail(applyPendingTimes(incident, pendingTimes), pending),
      [pending, pendingTimes],
    ),
    ...usePolling(),
  });

  if (query.data) return { query, summary: query.data };
  const cached = findCachedSummary(queryClient, id);
  return {
    query,
    summary: cached && applyPendingToIncident(applyPendingTimes(cached, pendingTimes), pending),
  };
}

/** Applies the member's pending status changes to a row of a list or of the calendar. */
export function useIncidentWithPendingChanges(incident: Incident): Incident {
  const pending = usePendingPayloads(
    'statusChange',
    ({ incidentId }) => incidentId === incident.id,
  );
  return applyPendingToIncident(incident, pending);
}
