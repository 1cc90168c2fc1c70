import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import { useLeaveScreen } from '@/components/common/navigation';
import { Notice } from '@/components/common/notice';
import { QueryFormScreen } from '@/components/common/query-content';
import { useCertificationActions } from '@/hooks/certifications/use-certification-actions';
import { useCertification } from '@/hooks/certifications/use-certifications';
import { useClientId } from '@/hooks/common/use-client-id';
import { useToday } from '@/hooks/departments/use-department';
import { buildRenewalValues, type CertificationFormValues } from '@/lib/certification-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { CertificationForm } from './certification-form';

export function RenewCertificationScreen({ id }: { id: string }) {
  const leaveScreen = useLeaveScreen();
  const query = useCertification(id);
  const renewalId = useClientId();
  const [initialDate] = useState(useToday());
  const { renewCertification } = useCertificationActions();

  async function saveRenewal(values: CertificationFormValues) {
    await renewCertification(id, renewalId, values);
    showToast(t('certifications.renew.done'));
    // Returns to the detail screen, which then shows the renewal in place of the superseded record.
    leaveScreen(() => router.dismissTo(`/certifications/${renewalId}`));
  }

  return (
    <QueryFormScreen title={t('certifications.renew.title')} query={query}>
      {(previous) => (
        <CertificationForm
          title={t('certifications.renew.title')}
          submitLabel={t('certifications.renew.submit')}
          holderName={previous.memberName}
          notice={
            <Notice
              tone="primary"
              icon={RefreshCw}
              title={t('certifications.renew.noticeTitle')}
              message={t('certifications.renew.noticeMessage')}
            />
          }
          baseValues={buildRenewalValues(previous, initialDate)}
          onSubmit={saveRenewal}
        />
      )}
    </QueryFormScreen>
  );
}
