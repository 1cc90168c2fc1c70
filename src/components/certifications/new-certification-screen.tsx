import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useLeaveScreen } from '@/components/common/navigation';
import { useCertificationActions } from '@/hooks/certifications/use-certification-actions';
import { useToday } from '@/hooks/departments/use-department';
import {
  buildNewCertificationValues,
  type CertificationFormValues,
} from '@/lib/certification-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { CertificationForm } from './certification-form';

export function NewCertificationScreen() {
  const leaveScreen = useLeaveScreen();
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  const today = useToday();
  const [{ id, baseValues }, setDraft] = useState(() => ({
    id: randomUUID(),
    baseValues: buildNewCertificationValues(today, memberId),
  }));
  const { addCertification } = useCertificationActions();

  async function saveCertification(values: CertificationFormValues) {
    await addCertification(id, values);
    showToast(t('certifications.form.created'));
  }

  // One class earns the same certification, so only `memberId` and `photoKey` are cleared.
  async function saveAndRepeat(values: CertificationFormValues) {
    await saveCertification(values);
    setDraft({ id: randomUUID(), baseValues: { ...values, memberId: '', photoKey: null } });
  }

  return (
    <CertificationForm
      key={id}
      title={t('certifications.add')}
      submitLabel={t('certifications.form.submit')}
      baseValues={baseValues}
      onSubmit={(values) => saveCertification(values).then(() => leaveScreen())}
      onSubmitAndRepeat={memberId ? undefined : saveAndRepeat}
    />
  );
}
