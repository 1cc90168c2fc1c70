import { router } from 'expo-router';

import { useLeaveScreen } from '@/components/common/navigation';
import { useClientId } from '@/hooks/common/use-client-id';
import { useRepeatableCreate } from '@/hooks/common/use-repeatable-create';
import { useIncidentActions } from '@/hooks/incidents/use-incident-actions';
import { buildIncidentFields, type IncidentFormOutput, isBackdated } from '@/lib/incident-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { IncidentForm } from './incident-form';

export function NewIncidentScreen() {
  const leaveScreen = useLeaveScreen();
  const id = useClientId();
  const runCreate = useRepeatableCreate();
  const { createIncident, updateIncident, closeIncident } = useIncidentActions();

  async function openIncident(values: IncidentFormOutput) {
    const fields = buildIncidentFields(values);
    const incident = await runCreate({
      id,
      fields,
      createRecord: () => createIncident({ id, ...fields }),
      // A null `openedAt` is valid only in a create.
      updateRecord: (changes) =>
        updateIncident(id, { ...changes, openedAt: changes.openedAt ?? undefined }),
    });

    if (values.shouldClose && isBackdated(values.openedAt, Date.now())) await closeIncident(id);
    showToast(t('incidents.form.created', { number: incident.number }));
    leaveScreen(() => router.replace(`/incidents/${id}`));
  }

  return <IncidentForm onSubmit={openIncident} />;
}
