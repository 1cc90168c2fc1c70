import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';

import type { Incident, Member, ResponderState } from '@/api/schema';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useDepartmentServices, useMembership } from '@/hooks/departments/use-department';
import { enqueueStatusChange } from '@/services/incidents/status-changes';

export type MemberStatusEntry = ReturnType<typeof useMemberStatusEntry>;

/** The two steps in which a dispatcher enters another member's status: whose, then which. */
export function useMemberStatusEntry() {
  const department = useDepartmentServices();
  const { member: recorder } = useMembership();
  const picker = useDisclosure();
  const [member, selectMember] = useState<Pick<Member, 'id' | 'name' | 'rank'> | null>(null);

  return {
    picker,
    member,
    selectMember,

    setMemberStatus(incident: Incident, state: ResponderState) {
      if (member) enqueueStatusChange(department, { incident, state, member, recorder });
      void impactAsync(ImpactFeedbackStyle.Heavy);
      selectMember(null);
    },
  };
}
