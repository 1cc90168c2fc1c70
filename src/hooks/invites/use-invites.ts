import { useMutation, useQuery } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { createInvite, fetchInvites, resendInvite, revokeInvite } from '@/api/invites';
import type { CreateInviteRequest, Invite } from '@/api/schema';
import { useIdempotentCreate } from '@/hooks/common/use-idempotent-create';
import { usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices, usePermission } from '@/hooks/departments/use-department';
import { hasErrorCode, ignoreNotFound } from '@/lib/errors';

export const INVITES_QUERY_KEY = ['invites'];

/** Queries the invites that are neither used nor revoked, for a member who may manage them. */
export function usePendingInvites() {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: INVITES_QUERY_KEY,
    queryFn: () => fetchInvites(client),
    enabled: usePermission('manage_members'),
    ...usePolling(),
  });
}

/** Returns a function that shows a write in the list at once, and then reloads the list. */
function useUpdateInviteCache() {
  const { queryClient } = useDepartmentServices();
  return (update: (invites: Invite[]) => Invite[]) => {
    queryClient.setQueryData<Invite[]>(INVITES_QUERY_KEY, (invites) => invites && update(invites));
    void queryClient.invalidateQueries({ queryKey: INVITES_QUERY_KEY });
  };
}

/** An attempt that failed may have created no invite, or one that has been used since. */
async function revokeIfPending(client: ApiClient, id: string) {
  try {
    await ignoreNotFound(revokeInvite(client, id));
  } catch (error) {
    if (!hasErrorCode(error, 'invite_already_used')) throw error;
  }
}

export function useCreateInvite() {
  const { client } = useDepartmentServices();
  const updateCache = useUpdateInviteCache();
  const sendInvite = useIdempotentCreate(
    (body: CreateInviteRequest) => createInvite(client, body),
    (id) => revokeIfPending(client, id),
  );
  return useMutation({
    mutationFn: sendInvite,
    onSuccess: (invite) =>
      updateCache((invites) => [invite, ...invites.filter(({ id }) => id !== invite.id)]),
  });
}

export function useInviteActions(id: string) {
  const { client } = useDepartmentServices();
  const updateCache = useUpdateInviteCache();
  return {
    async resendInvite() {
      const invite = await resendInvite(client, id);
      updateCache((invites) => invites.map((other) => (other.id === id ? invite : other)));
    },

    async revokeInvite() {
      await ignoreNotFound(revokeInvite(client, id));
      updateCache((invites) => invites.filter((other) => other.id !== id));
    },
  };
}
