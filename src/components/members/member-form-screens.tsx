import { router } from 'expo-router';
import { useState } from 'react';

import type { Member } from '@/api/schema';
import { navigateBack } from '@/components/common/navigation';
import { QueryScreen } from '@/components/common/query-content';
import { useClientId } from '@/hooks/common/use-client-id';
import { useMember } from '@/hooks/members/use-member';
import { useMemberActions } from '@/hooks/members/use-member-actions';
import { buildMemberChanges, type MemberFields } from '@/lib/member-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { MemberForm } from './member-form';

export function NewMemberScreen() {
  const id = useClientId();
  const { createMember } = useMemberActions();

  async function addMember(fields: MemberFields) {
    await createMember(id, fields);
    showToast(t('members.add.done', { name: fields.name }));
    router.replace(`/members/${id}`);
  }

  return <MemberForm onSubmit={addMember} />;
}

export function EditMemberScreen({ id }: { id: string }) {
  return (
    <QueryScreen title={t('members.edit')} query={useMember(id)}>
      {(member) => <EditMemberForm member={member} />}
    </QueryScreen>
  );
}

function EditMemberForm({ member }: { member: Member }) {
  // Compared with a reloaded record, untouched fields would overwrite another admin's edits.
  const [original] = useState(member);
  const { updateMember } = useMemberActions();

  async function saveMember(fields: MemberFields) {
    await updateMember(original.id, buildMemberChanges(original, fields));
    showToast(t('common.saved'));
    navigateBack();
  }

  return <MemberForm member={original} onSubmit={saveMember} />;
}
