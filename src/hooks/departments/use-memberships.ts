import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useStore } from 'zustand';

import { createDepartment, fetchMemberships, updateDepartment } from '@/api/departments';
import { redeemInvite } from '@/api/invites';
import type {
  CreateDepartmentRequest,
  Member,
  Membership,
  UpdateDepartmentRequest,
} from '@/api/schema';
import { POLL_INTERVAL_MS } from '@/hooks/common/use-polling';
import { useRepeatableCreate } from '@/hooks/common/use-repeatable-create';
import { useIsOffline } from '@/hooks/common/use-services';
import { useAccount } from '@/hooks/session/use-account';
import { hasErrorCode, isRejection } from '@/lib/errors';
import { MINUTE_MS } from '@/lib/instants';
import { MEMBERSHIPS_QUERY_KEY } from '@/services/account';
import { startDoubleTapGuard } from '@/stores/double-tap-guard';

/** Polls on every screen, so it is also the request that notices when the server is back. */
export function useMemberships() {
  const { client, queryClient } = useAccount();
  const refetchInterval = useIsOffline() ? POLL_INTERVAL_MS : MINUTE_MS;
  return useQuery(
    { queryKey: MEMBERSHIPS_QUERY_KEY, queryFn: () => fetchMemberships(client), refetchInterval },
    queryClient,
  );
}

/** Returns a function that reloads the memberships, after a write that changed one. */
export function useRefreshMemberships() {
  const { queryClient } = useAccount();
  return () =>
    queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY, refetchType: 'all' });
}

export function useSelectedMembership(): Membership | undefined {
  const { departmentId } = useStore(useAccount().departmentSelection);
  return useMemberships().data?.find(
    ({ department, member }) => department.id === departmentId && member.active,
  );
}

/**
 * Returns a function that redeems an invite and returns the new member. After a lost response the
 * code counts as used, and a membership that is new since then shows that this user redeemed it.
 */
function useRedeemInvite() {
  const { client, queryClient } = useAccount();
  const membershipsAtFailureRef = useRef<Membership[]>(undefined);

  return async (inviteCode: string): Promise<Member> => {
    const cached = queryClient.getQueryData<Membership[]>(MEMBERSHIPS_QUERY_KEY);
    try {
      return await redeemInvite(client, inviteCode);
    } catch (error) {
      if (!isRejection(error)) membershipsAtFailureRef.current ??= cached;
      const earlier = membershipsAtFailureRef.current;
      if (!earlier || !hasErrorCode(error, 'invite_already_used')) throw error;

      const added = (await fetchMemberships(client)).find(
        ({ member }) => !earlier.some((other) => other.member.id === member.id),
      );
      if (!added) throw error;
      return added.member;
    }
  };
}

export function useDepartmentActions() {
  const { client, departmentSelection, getDepartment } = useAccount();
  const runCreate = useRepeatableCreate();
  const runRedeem = useRedeemInvite();
  const refreshMemberships = useRefreshMemberships();

  function openDepartment(departmentId: string) {
    startDoubleTapGuard();
    departmentSelection.setState({ departmentId });
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }

  return {
    openDepartment,

    async createDepartment(id: string, fields: CreateDepartmentRequest) {
      const department = await runCreate({
        id,
        fields,
        createRecord: () => createDepartment(client, { id, ...fields }),
        updateRecord: (changes, stored) =>
          updateDepartment(getDepartment(stored.id).client, stored.id, changes),
      });
      await refreshMemberships();
      openDepartment(department.id);
    },

    async updateDepartment(id: string, changes: UpdateDepartmentRequest) {
      const department = getDepartment(id);
      await updateDepartment(department.client, id, changes);
      await refreshMemberships();
      // The server groups records into days by the time zone.
      if (changes.timeZone) void department.queryClient.invalidateQueries();
    },

    async joinDepartment(inviteCode: string) {
      const member = await runRedeem(inviteCode);
      await refreshMemberships();
      openDepartment(member.departmentId);
    },
  };
}
