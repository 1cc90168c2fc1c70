import { useQuery } from '@tanstack/react-query';

import { fetchMember, fetchMemberResponses } from '@/api/members';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';

import { memberKeys, useRoster } from './use-roster';

/** Queries a member. The roster's row is the fallback, so contact details work offline. */
export function useMember(id: string) {
  const { client } = useDepartmentServices();
  const roster = useRoster();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: memberKeys.detail(id),
    queryFn: () => fetchMember(client, id),
    ...usePolling(),
  });
  const rosterRow = roster.data?.find((member) => member.id === id);
  return {
    data: rosterRow && roster.dataUpdatedAt > dataUpdatedAt ? rosterRow : data,
    error,
    refetch,
  };
}

/** Queries the incidents that a member responded to, latest first. */
export function useMemberResponses(id: string) {
  const { client } = useDepartmentServices();
  return usePagedQuery({
    queryKey: memberKeys.responses(id),
    async fetchPage(request) {
      const page = await fetchMemberResponses(client, id, request);
      return { ...page, items: page.items.map((item) => ({ ...item, id: item.incident.id })) };
    },
  });
}
