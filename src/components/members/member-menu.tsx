import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import type { Member } from '@/api/schema';
import { ActionMenu } from '@/components/common/action-menu';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useMembership } from '@/hooks/departments/use-department';
import { useMemberActions } from '@/hooks/members/use-member-actions';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

type StatusAction = 'deactivate' | 'reactivate';

export function MemberMenu({ member: { id, name, active } }: { member: Member }) {
  const { updateMember } = useMemberActions();
  const isOwnRecord = useMembership().member.id === id;
  const [pendingAction, setPendingAction] = useState<StatusAction>();

  async function applyAction(action: StatusAction) {
    await updateMember(id, { active: action === 'reactivate' });
    showToast(t(`members.${action}.done`, { name }));
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('members.edit')}
        onPress={() => router.navigate(`/members/${id}/edit`)}
      />
      <ActionMenu
        title={name}
        actions={[
          {
            label: t('members.deactivate.action'),
            icon: UserX,
            isDestructive: true,
            isHidden: !active,
            onPress: () => setPendingAction('deactivate'),
          },
          {
            label: t('members.reactivate.action'),
            icon: UserCheck,
            isHidden: active,
            onPress: () => setPendingAction('reactivate'),
          },
        ]}
      />
      {pendingAction && (
        <ConfirmSheet
          isOpen
          isDestructive={pendingAction === 'deactivate'}
          title={t(`members.${pendingAction}.title`, { name })}
          message={t(
            isOwnRecord ? 'members.deactivate.ownMessage' : `members.${pendingAction}.message`,
          )}
          confirmLabel={t(`members.${pendingAction}.action`)}
          onConfirm={() => applyAction(pendingAction)}
          onClose={() => setPendingAction(undefined)}
        />
      )}
    </>
  );
}
