import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  useQuery,
} from '@tanstack/react-query';

import {
  type CertificationQuery,
  fetchCertification,
  fetchCertificationCounts,
  fetchCertifications,
  fetchCertificationSuggestions,
  fetchMemberCertifications,
} from '@/api/certifications';
import type { Page } from '@/api/pagination';
import type { Certification } from '@/api/schema';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';

export const certificationKeys = {
  all: ['certifications'],
  list: (query: CertificationQuery) => ['certifications', 'list', query],
  counts: (search?: string) => ['certifications', 'counts', { search }],
  allMembers: ['certifications', 'member'],
  member: (memberId: string) => ['certifications', 'member', memberId],
  detail: (id: string) => ['certifications', 'detail', id],
  suggestions: ['certifications', 'suggestions'],
};

export function useCertifications(query: CertificationQuery) {
  const { client } = useDepartmentServices();
  return usePagedQuery({
    queryKey: certificationKeys.list(query),
    fetchPage: (page) => fetchCertifications(client, { ...query, ...page }),
  });
}

export function useCertificationCounts(search?: string) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: certificationKeys.counts(search),
    queryFn: () => fetchCertificationCounts(client, search),
    ...usePolling(),
    // The filter chips keep their width while a search loads.
    placeholderData: keepPreviousData,
  });
}

export function useMemberCertifications(memberId: string) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: certificationKeys.member(memberId),
    queryFn: () => fetchMemberCertifications(client, memberId),
    ...usePolling(),
  });
}

/** Returns the most recently fetched list row for `id`, with the time at which it was fetched. */
function findListedCertification(queryClient: QueryClient, id: string) {
  const pagedLists = queryClient
    .getQueriesData<InfiniteData<Page<Certification>>>({ queryKey: certificationKeys.list({}) })
    .map(([queryKey, data]) => [queryKey, data?.pages.flatMap((page) => page.items)] as const);
  const memberLists = queryClient.getQueriesData<Certification[]>({
    queryKey: certificationKeys.allMembers,
  });

  return [...pagedLists, ...memberLists]
    .map(([queryKey, rows]) => ({
      certification: rows?.find((row) => row.id === id),
      updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .find(({ certification }) => certification !== undefined);
}

/** Starts from the row of a cached list, so that a listed certification also opens offline. */
export function useCertification(id: string) {
  const { client, queryClient } = useDepartmentServices();
  return useQuery({
    queryKey: certificationKeys.detail(id),
    queryFn: () => fetchCertification(client, id),
    ...usePolling(),
    initialData: () => findListedCertification(queryClient, id)?.certification,
    initialDataUpdatedAt: () => findListedCertification(queryClient, id)?.updatedAt,
  });
}

export function useCertificationSuggestions() {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: certificationKeys.suggestions,
    queryFn: () => fetchCertificationSuggestions(client),
  });
}
