import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import {
  type CalendarFilter,
  fetchCalendar,
  fetchIncident,
  fetchIncidents,
  fetchIncidentsInProgress,
} from '@/api/incidents';
import type { Incident, IncidentDetail } from '@/api/schema';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { SLOW_POLL_INTERVAL_MS, useIsStartingUp, usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useUnsentPayloads } from '@/hooks/sync/use-queued-mutations';
import { applyPendingTimes } from '@/lib/apparatus-assignments';
import { sortOwnIncidentsFirst } from '@/lib/incidents';
import { applyPendingToDetail, applyPendingToIncident } from '@/lib/pending-statuses';
import { findCachedSummary, incidentKeys } from '@/services/incidents/incident-cache';

export function useIncidentsInProgress(options?: {
  refetchInterval: number;
  refetchOnMount: 'always';
}) {
  const { client } = useDepartmentServices();
  const pending = useUnsentPayloads('statusChange');
  const pendingTimes = useUnsentPayloads('apparatusTime');
  return useQuery({
    queryKey: incidentKeys.inProgress,
    queryFn: () => fetchIncidentsInProgress(client),
    select: useCallback(
      (incidents: Incident[]) =>
        sortOwnIncidentsFirst(
          incidents.map((incident) =>
            applyPendingToIncident(applyPendingTimes(incident, pendingTimes), pending),
          ),
        ),
      [pending, pendingTimes],
    ),
    ...options,
  });
}

/** `watchIncidentsInProgress` keeps Home's calendar and agenda live between their own requests. */
function useCalendarQueryOptions() {
  const isFocused = useIsFocused();
  const isStartingUp = useIsStartingUp();
  // A stale query refetches when it becomes enabled.
  return { enabled: isFocused && !isStartingUp, refetchInterval: SLOW_POLL_INTERVAL_MS };
}

export function useIncidentList(filter: CalendarFilter) {
  const { client } = useDepartmentServices();
  return usePagedQuery({
    queryKey: incidentKeys.agenda(filter),
    fetchPage: (page) => fetchIncidents(client, { ...filter, ...page }),
    ...useCalendarQueryOptions(),
  });
}

export function useIncidentCalendar(filter: CalendarFilter) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: incidentKeys.calendar(filter),
    queryFn: () => fetchCalendar(client, filter),
    ...useCalendarQueryOptions(),
  });
}

/**
 * Queries an incident. Until the detail has loaded, `summary` is the row of a cached list, so that
 * a member with no signal can still read the address and set their status.
 */
export function useIncident(id: string) {
  const { client, queryClient } = useDepartmentServices();
  const pending = useUnsentPayloads('statusChange');
  const pendingTimes = useUnsentPayloads('apparatusTime');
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

/** Applies the member's unsent status changes to a row of a list or of the calendar. */
export function useIncidentWithPendingChanges(incident: Incident): Incident {
  return applyPendingToIncident(incident, useUnsentPayloads('statusChange'));
}
