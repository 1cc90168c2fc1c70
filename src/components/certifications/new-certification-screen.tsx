import { useLocalSearchParams } from 'expo-router';

import { navigateBack } from '@/components/common/navigation';
import { useCertificationActions } from '@/hooks/certifications/use-certification-actions';
import { useClientId } from '@/hooks/common/use-client-id';
import { useToday } from '@/hooks/departments/use-department';
import {
  buildNewCertificationValues,
  type CertificationFormValues,
} from '@/lib/certification-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { CertificationForm } from './certification-form';

export function NewCertificationScreen() {
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  const id = useClientId();
  const today = useToday();
  const { addCertification } = useCertificationActions();

  async function saveCertification(values: CertificationFormValues) {
    await addCertification(id, values);
    showToast(t('certifications.form.created'));
    navigateBack();
  }

  return (
    <CertificationForm
      title={t('certifications.add')}
      submitLabel={t('certifications.form.submit')}
      defaultValues={buildNewCertificationValues(today, memberId)}
      onSubmit={saveCertification}
    />
  );
}
