import type { Certification } from '@/api/schema';
import { navigateBack } from '@/components/common/navigation';
import { RecordMenu } from '@/components/common/record-menu';
import { useCertificationActions } from '@/hooks/certifications/use-certification-actions';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

interface CertificationMenuProps {
  certification: Certification;
  isRenewal: boolean;
}

export function CertificationMenu({ certification, isRenewal }: CertificationMenuProps) {
  const { id, name, memberName } = certification;
  const { deleteCertification } = useCertificationActions();

  async function confirmDeletion() {
    await deleteCertification(id);
    showToast(t('certifications.delete.done'));
    navigateBack();
  }

  return (
    <RecordMenu
      title={name}
      editLabel={t('certifications.edit')}
      editHref={`/certifications/${id}/edit`}
      deleteLabel={t('certifications.delete.action')}
      deleteTitle={t('certifications.delete.title')}
      deleteMessage={t(`certifications.delete.${isRenewal ? 'renewalMessage' : 'message'}`, {
        name,
        memberName,
      })}
      onDelete={confirmDeletion}
    />
  );
}
