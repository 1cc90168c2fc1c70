import type { Certification } from '@/api/schema';
import { RecordMenu } from '@/components/common/record-menu';
import { useCertificationActions } from '@/hooks/certifications/use-certification-actions';
import { t } from '@/translations';

interface CertificationMenuProps {
  certification: Certification;
  isRenewal: boolean;
}

export function CertificationMenu({ certification, isRenewal }: CertificationMenuProps) {
  const { id, name, memberName } = certification;
  const { deleteCertification } = useCertificationActions();

  return (
    <RecordMenu
      title={name}
      editLabel={t('certifications.edit')}
      editHref={`/certifications/${id}/edit`}
      deletion={{
        label: t('certifications.delete.action'),
        title: t('certifications.delete.title'),
        message: t(`certifications.delete.${isRenewal ? 'renewalMessage' : 'message'}`, {
          name,
          memberName,
        }),
        successMessage: t('certifications.delete.done'),
        onDelete: () => deleteCertification(id),
      }}
    />
  );
}
