import type { Certification } from '@/api/schema';
import { EditRecordScreen } from '@/components/common/edit-record-screen';
import { navigateBack } from '@/components/common/navigation';
import { useCertificationActions } from '@/hooks/certifications/use-certification-actions';
import { useCertification } from '@/hooks/certifications/use-certifications';
import { buildCertificationValues, type CertificationFormValues } from '@/lib/certification-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { CertificationForm } from './certification-form';

export function EditCertificationScreen({ id }: { id: string }) {
  const { saveChanges } = useCertificationActions();

  async function saveCertification(original: Certification, values: CertificationFormValues) {
    await saveChanges(original, values);
    showToast(t('common.saved'));
    navigateBack();
  }

  return (
    <EditRecordScreen title={t('certifications.edit')} query={useCertification(id)}>
      {(certification) => (
        <CertificationForm
          title={t('certifications.edit')}
          submitLabel={t('common.saveChanges')}
          holderName={certification.memberName}
          defaultValues={buildCertificationValues(certification)}
          onSubmit={(values) => saveCertification(certification, values)}
        />
      )}
    </EditRecordScreen>
  );
}
