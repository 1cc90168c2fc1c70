import { useState } from 'react';

import type { Certification } from '@/api/schema';
import { navigateBack } from '@/components/common/navigation';
import { QueryScreen } from '@/components/common/query-content';
import { useCertificationActions } from '@/hooks/certifications/use-certification-actions';
import { useCertification } from '@/hooks/certifications/use-certifications';
import { buildCertificationValues, type CertificationFormValues } from '@/lib/certification-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { CertificationForm } from './certification-form';

export function EditCertificationScreen({ id }: { id: string }) {
  return (
    <QueryScreen title={t('certifications.edit')} query={useCertification(id)}>
      {(certification) => <EditCertificationForm certification={certification} />}
    </QueryScreen>
  );
}

function EditCertificationForm({ certification }: { certification: Certification }) {
  const { saveChanges } = useCertificationActions();
  // A refetch can change `certification`, but the edits are relative to what the form started with.
  const [original] = useState(certification);

  async function saveCertification(values: CertificationFormValues) {
    await saveChanges(original, values);
    showToast(t('common.saved'));
    navigateBack();
  }

  return (
    <CertificationForm
      title={t('certifications.edit')}
      submitLabel={t('common.saveChanges')}
      holderName={original.memberName}
      defaultValues={buildCertificationValues(original)}
      onSubmit={saveCertification}
    />
  );
}
