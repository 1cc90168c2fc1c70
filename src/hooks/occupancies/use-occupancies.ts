import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  fetchOccupancies,
  fetchOccupancy,
  fetchOccupancyCounts,
  fetchOccupancyIncidents,
  type OccupancyQuery,
} from '@/api/occupancies';
import type { Inspection, Occupancy } from '@/api/schema';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { usePolling } from '@/hooks/common/use-polling';
import { useIsOffline } from '@/hooks/common/use-services';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useStoredPrePlans } from '@/hooks/pre-plans/use-stored-pre-plans';
import {
  getInspectionOccupancy,
  getPrePlanOccupancy,
  type OccupancySummary,
} from '@/lib/occupancies';
import { filterBySearch } from '@/lib/text';
import { listCachedRows } from '@/services/cached-rows';
import { incidentKeys } from '@/services/incidents/incident-cache';
import { inspectionKeys } from '@/services/inspections/inspection-cache';
import { occupancyKeys } from '@/services/occupancies/occupancy-cache';

/** Without a search, one page puts all of a small department's occupancies on the phone. */
const BROWSING_PAGE_SIZE = 200;
const MAX_SUGGESTIONS = 4;

/** Returns a function that lists every occupancy that a cached list or a stored pre-plan names. */
function useLocalOccupancies(): () => OccupancySummary[] {
  const { queryClient } = useDepartmentServices();
  const { prePlans } = useStoredPrePlans();
  return () => {
    const occupancies = [
      ...listCachedRows<Inspection>(queryClient, inspectionKeys.lists).map(getInspectionOccupancy),
      ...prePlans.map(getPrePlanOccupancy),
      ...listCachedRows<Occupancy>(queryClient, occupancyKeys.list({})),
    ];
    return [...new Map(occupancies.map((occupancy) => [occupancy.id, occupancy])).values()];
  };
}

export function useOccupancyList(filter: OccupancyQuery, { enabled = true } = {}) {
  const { client } = useDepartmentServices();
  const limit = filter.search ? undefined : BROWSING_PAGE_SIZE;
  return usePagedQuery({
    queryKey: occupancyKeys.list(filter),
    fetchPage: (page) => fetchOccupancies(client, { ...filter, limit, ...page }),
    enabled,
  });
}

/**
 * Queries the list. Offline and with no cached response, a filter that has only `search` is
 * applied to the occupancies on the phone, and `isLocal` is true.
 */
export function useOccupancySearch(filter: OccupancyQuery) {
  const query = useOccupancyList(filter);
  const listLocalOccupancies = useLocalOccupancies();
  const isOffline = useIsOffline();
  const { search, ...otherFilters } = filter;
  if (query.data || !isOffline || Object.values(otherFilters).some(Boolean))
    return { query, isLocal: false };

  const matches = filterBySearch(
    listLocalOccupancies().filter(({ removedAt }) => !removedAt),
    search ?? '',
    ({ name, address }) => `${name} ${address}`,
  );
  if (matches.length === 0) return { query, isLocal: false };
  return { query: { data: matches, error: null, refetch: query.refetch }, isLocal: true };
}

/** Keeps the previous suggestions while the next load, so that none disappears under a press. */
export function useOccupancySuggestions(search: string, { enabled }: { enabled: boolean }) {
  const { client } = useDepartmentServices();
  const { data } = useQuery({
    queryKey: occupancyKeys.suggestions(search),
    queryFn: () => fetchOccupancies(client, { search, limit: MAX_SUGGESTIONS }),
    placeholderData: keepPreviousData,
    enabled,
  });
  return enabled && data ? data.items : [];
}

export function useOccupancyCounts(stationId?: string) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: occupancyKeys.counts(stationId),
    queryFn: () => fetchOccupancyCounts(client, stationId),
    ...usePolling(),
  });
}

/**
 * Queries an occupancy. `summary` and `prePlan` fall back to what is on the phone, so a record that
 * was never opened opens offline. `prePlan` is null when there is none, and undefined when
 * that is unknown.
 */
export function useOccupancy(id: string) {
  const { client } = useDepartmentServices();
  const { prePlans, refreshedAt } = useStoredPrePlans();
  const listLocalOccupancies = useLocalOccupancies();
  const query = useQuery({
    queryKey: occupancyKeys.detail(id),
    queryFn: () => fetchOccupancy(client, id),
    ...usePolling(),
  });

  const summary: OccupancySummary | undefined =
    query.data ?? listLocalOccupancies().find((occupancy) => occupancy.id === id);
  const stored = prePlans.find(({ occupancyId }) => occupancyId === id);
  if (stored && (!query.data || (refreshedAt ?? 0) > query.dataUpdatedAt))
    return { query, summary, prePlan: stored };
  return { query, summary, prePlan: summary?.hasPrePlan === false ? null : query.data?.prePlan };
}

export function useOccupancyIncidents(occupancyId: string) {
  const { client } = useDepartmentServices();
  return usePagedQuery({
    queryKey: incidentKeys.list({ occupancyId }),
    fetchPage: (page) => fetchOccupancyIncidents(client, occupancyId, page),
  });
}
