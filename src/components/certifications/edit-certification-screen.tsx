import type { Certification } from '@/api/schema';
import { useLeaveScreen } from '@/components/common/navigation';
import { QueryFormScreen } from '@/components/common/query-content';
import { useCertificationActions } from '@/hooks/certifications/use-certification-actions';
import { useCertification } from '@/hooks/certifications/use-certifications';
import { buildCertificationValues, type CertificationFormValues } from '@/lib/certification-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { CertificationForm } from './certification-form';

export function EditCertificationScreen({ id }: { id: string }) {
  const leaveScreen = useLeaveScreen();
  const { saveChanges } = useCertificationActions();

  async function saveCertification(original: Certification, values: CertificationFormValues) {
    await saveChanges(original, values);
    showToast(t('common.saved'));
    leaveScreen();
  }

  return (
    <QueryFormScreen title={t('certifications.edit')} query={useCertification(id)}>
      {(certification) => (
        <CertificationForm
          title={t('certifications.edit')}
          submitLabel={t('common.saveChanges')}
          holderName={certification.memberName}
          baseValues={buildCertificationValues(certification)}
          onSubmit={(values) => saveCertification(certification, values)}
        />
      )}
    </QueryFormScreen>
  );
}
