import { QueryScreen } from '@/components/common/query-content';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { MemberInviteNotice } from '@/components/invites/invite-notices';
import { MemberTrainingSection } from '@/components/training/member-training-section';
import { useDepartmentServices, usePermission } from '@/hooks/departments/use-department';
import { useMember } from '@/hooks/members/use-member';
import { t } from '@/translations';

import { MemberHistoryCard } from './member-history-card';
import { MemberMenu } from './member-menu';
import { MemberSummaryCard } from './member-summary-card';

export function MemberDetailScreen({ id }: { id: string }) {
  const { queryClient } = useDepartmentServices();
  const canManage = usePermission('manage_members');

  return (
    <QueryScreen title={t('members.member')} query={useMember(id)}>
      {(member) => (
        <Screen title={member.name} actions={canManage && <MemberMenu member={member} />}>
          <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
            <MemberSummaryCard member={member} />
            {canManage && member.active && member.userId === null && (
              <MemberInviteNotice memberId={id} />
            )}
            <MemberTrainingSection member={member} />
            <MemberHistoryCard memberId={id} />
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
