import { updateOwnMembership } from '@/api/account';
import { createMember, updateMember } from '@/api/members';
import type { Member, UpdateMemberRequest } from '@/api/schema';
import { useRepeatableCreate } from '@/hooks/common/use-repeatable-create';
import { useDepartmentServices, useMembership } from '@/hooks/departments/use-department';
import { useRefreshMemberships } from '@/hooks/departments/use-memberships';
import { useAccountActions } from '@/hooks/session/use-account-actions';
import type { MemberFields } from '@/lib/member-form';

import { memberKeys } from './use-roster';

export function useMemberActions() {
  const { client, queryClient } = useDepartmentServices();
  const runCreate = useRepeatableCreate();
  const ownId = useMembership().member.id;
  const refreshMemberships = useRefreshMemberships();
  const { updateUser } = useAccountActions();

  function cacheMember(member: Member) {
    queryClient.setQueryData<Member[]>(memberKeys.roster, (members) =>
      members?.map((other) => (other.id === member.id ? member : other)),
    );
    queryClient.setQueryData(memberKeys.detail(member.id), member);
    // Incidents, stations, invites, training and the activity log all show members.
    void queryClient.invalidateQueries();
  }

  return {
    async createMember(id: string, fields: MemberFields) {
      const member = await runCreate({
        id,
        fields,
        createRecord: () => createMember(client, { id, ...fields }),
        updateRecord: (changes) => updateMember(client, id, changes),
      });
      cacheMember(member);
    },

    async updateMember(id: string, changes: UpdateMemberRequest) {
      cacheMember(await updateMember(client, id, changes));
      if (id === ownId) await refreshMemberships();
    },

    async updateOwnProfile({ name, phone }: Partial<Pick<Member, 'name' | 'phone'>>) {
      if (name !== undefined) await updateUser({ name });
      if (phone !== undefined) await updateOwnMembership(client, { phone });
      void queryClient.invalidateQueries({ queryKey: memberKeys.all });
      await refreshMemberships();
    },
  };
}
