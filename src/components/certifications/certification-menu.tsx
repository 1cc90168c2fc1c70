import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type { Certification } from '@/api/schema';
import { ActionMenu } from '@/components/common/action-menu';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { navigateBack } from '@/components/common/navigation';
import { useCertificationActions } from '@/hooks/certifications/use-certification-actions';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

interface CertificationMenuProps {
  certification: Certification;
  isRenewal: boolean;
}

export function CertificationMenu({ certification, isRenewal }: CertificationMenuProps) {
  const { id, name, memberName } = certification;
  const { deleteCertification } = useCertificationActions();
  const deleteSheet = useDisclosure();

  async function confirmDeletion() {
    await deleteCertification(id);
    showToast(t('certifications.delete.done'));
    navigateBack();
  }

  return (
    <>
      <ActionMenu
        title={name}
        actions={[
          {
            label: t('certifications.edit'),
            icon: Pencil,
            onPress: () => router.navigate(`/certifications/${id}/edit`),
          },
          {
            label: t('certifications.delete.action'),
            icon: Trash,
            onPress: deleteSheet.open,
            isDestructive: true,
          },
        ]}
      />
      <ConfirmSheet
        isDestructive
        title={t('certifications.delete.title')}
        message={t(`certifications.delete.${isRenewal ? 'renewalMessage' : 'message'}`, {
          name,
          memberName,
        })}
        confirmLabel={t('certifications.delete.action')}
        onConfirm={confirmDeletion}
        {...deleteSheet.props}
      />
    </>
  );
}
