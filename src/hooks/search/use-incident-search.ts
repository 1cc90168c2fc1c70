import { fetchIncidents } from '@/api/incidents';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { isRangeReversed } from '@/lib/dates';
import { type SearchFilter } from '@/lib/incident-search';
import { incidentKeys } from '@/services/incidents/incident-cache';

/** Sends no request while the dates of `filter` are reversed. */
export function useIncidentSearch(search: string, filter: SearchFilter) {
  const { client } = useDepartmentServices();
  return usePagedQuery({
    queryKey: incidentKeys.list({ search, ...filter }),
    fetchPage: (page) => fetchIncidents(client, { search, ...filter, ...page }),
    enabled: !isRangeReversed(filter),
  });
}
