/** Home's calendar and agenda. `watchIncidentsInProgress` keeps them live between their polls. */

import { type QueryState, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { type CalendarFilter, fetchCalendar, fetchIncidents } from '@/api/incidents';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { SLOW_POLL_INTERVAL_MS, useIsStartingUp } from '@/hooks/common/use-polling';
import { useDepartmentServices, useToday } from '@/hooks/departments/use-department';
import { addDaysToDate, isDateInRange } from '@/lib/dates';
import { MINUTE_MS, SECOND_MS } from '@/lib/instants';
import { incidentKeys } from '@/services/incidents/incident-cache';

/** The server counts thousands of incidents for a city's month, so only its last days poll often. */
const GRID_POLL_INTERVAL_MS = 10 * MINUTE_MS;

function useHomeQueryOptions(isNeeded = true) {
  const isFocused = useIsFocused();
  const isStartingUp = useIsStartingUp();
  return {
    // A stale query refetches when it becomes enabled.
    enabled: isNeeded && isFocused && !isStartingUp,
    // Rendering a covered Home would delay the screen above it.
    notifyOnChangeProps: isFocused ? undefined : [],
  };
}

/** Each copied change restarts a query's timer, so the delay counts from its last request. */
function getRemainingDelayMs(state: QueryState, intervalMs: number): number {
  const settledAt = Math.max(state.dataUpdatedAt, state.errorUpdatedAt);
  return Math.max(SECOND_MS, settledAt + intervalMs - Date.now());
}

function useCalendarQuery(filter: CalendarFilter, { isRecent = false, isNeeded = true } = {}) {
  const { client } = useDepartmentServices();
  const intervalMs = isRecent ? SLOW_POLL_INTERVAL_MS : GRID_POLL_INTERVAL_MS;
  return useQuery({
    queryKey: incidentKeys.calendar({ ...filter, isRecent }),
    queryFn: () => fetchCalendar(client, filter),
    refetchInterval: ({ state }) => getRemainingDelayMs(state, intervalMs),
    ...useHomeQueryOptions(isNeeded),
  });
}

/** Queries the grid. Yesterday and today come from a second, more frequent query. */
export function useIncidentCalendar(filter: CalendarFilter) {
  const today = useToday();
  const recentFilter = { ...filter, from: addDaysToDate(today, -1), to: today };
  const hasRecentDays = filter.from <= recentFilter.to && recentFilter.from <= filter.to;
  const gridQuery = useCalendarQuery(filter);
  const recentQuery = useCalendarQuery(recentFilter, { isRecent: true, isNeeded: hasRecentDays });
  const refetch = () => Promise.all([gridQuery.refetch(), recentQuery.refetch()]);

  const [grid, recent] = [gridQuery.data, recentQuery.data];
  if (!grid || !recent || !hasRecentDays) return { data: grid, refetch };
  const otherDays = grid.days.filter(({ date }) => !isDateInRange(date, recentFilter));
  return { data: { ...recent, days: [...otherDays, ...recent.days] }, refetch };
}

export function useIncidentList(filter: CalendarFilter) {
  const { client } = useDepartmentServices();
  return usePagedQuery({
    queryKey: incidentKeys.agenda(filter),
    fetchPage: (page) => fetchIncidents(client, { ...filter, ...page }),
    pollIntervalMs: SLOW_POLL_INTERVAL_MS,
    ...useHomeQueryOptions(),
  });
}
