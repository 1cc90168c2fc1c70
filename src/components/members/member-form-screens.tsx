import { router } from 'expo-router';

import type { Member } from '@/api/schema';
import { useLeaveScreen } from '@/components/common/navigation';
import { QueryFormScreen } from '@/components/common/query-content';
import { useClientId } from '@/hooks/common/use-client-id';
import { useMember } from '@/hooks/members/use-member';
import { useMemberActions } from '@/hooks/members/use-member-actions';
import { hasChanges } from '@/lib/changed-fields';
import { buildMemberChanges, type MemberFields } from '@/lib/member-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { MemberForm } from './member-form';

export function NewMemberScreen() {
  const leaveScreen = useLeaveScreen();
  const id = useClientId();
  const { createMember } = useMemberActions();

  async function addMember(fields: MemberFields) {
    await createMember(id, fields);
    showToast(t('members.add.done', { name: fields.name }));
    leaveScreen(() => router.replace(`/members/${id}`));
  }

  return <MemberForm onSubmit={addMember} />;
}

export function EditMemberScreen({ id }: { id: string }) {
  const leaveScreen = useLeaveScreen();
  const { updateMember } = useMemberActions();

  async function saveChanges(original: Member, fields: MemberFields) {
    const changes = buildMemberChanges(original, fields);
    if (hasChanges(changes)) await updateMember(id, changes);
    showToast(t('common.saved'));
    leaveScreen();
  }

  return (
    <QueryFormScreen title={t('members.edit')} query={useMember(id)}>
      {(member) => (
        <MemberForm member={member} onSubmit={(fields) => saveChanges(member, fields)} />
      )}
    </QueryFormScreen>
  );
}
