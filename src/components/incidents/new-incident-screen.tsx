import { router } from 'expo-router';
import { useRef } from 'react';

import { useLeaveScreen } from '@/components/common/navigation';
import { useClientId } from '@/hooks/common/use-client-id';
import { useIncidentActions } from '@/hooks/incidents/use-incident-actions';
import { hasChanges } from '@/lib/changed-fields';
import {
  buildIncidentChanges,
  buildIncidentFields,
  type IncidentFormOutput,
  isBackdated,
} from '@/lib/incident-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { IncidentForm } from './incident-form';

export function NewIncidentScreen() {
  const leaveScreen = useLeaveScreen();
  const id = useClientId();
  const attemptCountRef = useRef(0);
  const { createIncident, updateIncident, closeIncident } = useIncidentActions();

  async function openIncident(values: IncidentFormOutput) {
    attemptCountRef.current += 1;
    const incident = await createIncident({ id, ...buildIncidentFields(values) });

    // After a lost response, the server has the first attempt's values and the form may have others.
    const changes = buildIncidentChanges(incident, {
      ...values,
      openedAt: values.openedAt ?? incident.openedAt,
    });
    if (attemptCountRef.current > 1 && hasChanges(changes)) await updateIncident(id, changes);

    if (values.shouldClose && isBackdated(values.openedAt, Date.now())) await closeIncident(id);
    showToast(t('incidents.form.created', { number: incident.number }));
    leaveScreen(() => router.replace(`/incidents/${id}`));
  }

  return <IncidentForm onSubmit={openIncident} />;
}
