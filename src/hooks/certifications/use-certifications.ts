import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  type CertificationQuery,
  fetchCertification,
  fetchCertificationCounts,
  fetchCertifications,
  fetchCertificationSuggestions,
  fetchMemberCertifications,
} from '@/api/certifications';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useDepartmentServices } from '@/hooks/departments/use-department';

export const certificationKeys = {
  all: ['certifications'],
  list: (query: CertificationQuery) => ['certifications', 'list', query],
  counts: (search?: string) => ['certifications', 'counts', { search }],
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
    // The filter chips keep their width while a search loads.
    placeholderData: keepPreviousData,
  });
}

export function useMemberCertifications(memberId: string) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: certificationKeys.member(memberId),
    queryFn: () => fetchMemberCertifications(client, memberId),
  });
}

export function useCertification(id: string) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: certificationKeys.detail(id),
    queryFn: () => fetchCertification(client, id),
  });
}

export function useCertificationSuggestions() {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: certificationKeys.suggestions,
    queryFn: () => fetchCertificationSuggestions(client),
  });
}
