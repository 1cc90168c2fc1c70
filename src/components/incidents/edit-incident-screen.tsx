import { useState } from 'react';

import type { Incident } from '@/api/schema';
import { navigateBack } from '@/components/common/navigation';
import { QueryScreen } from '@/components/common/query-content';
import { useIncidentActions } from '@/hooks/incidents/use-incident-actions';
import { useIncident } from '@/hooks/incidents/use-incidents';
import { buildIncidentChanges, type IncidentFormOutput } from '@/lib/incident-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { IncidentForm } from './incident-form';

export function EditIncidentScreen({ id }: { id: string }) {
  const { query } = useIncident(id);
  return (
    <QueryScreen title={t('incidents.edit')} query={query}>
      {(incident) => <EditIncidentForm incident={incident} />}
    </QueryScreen>
  );
}

function EditIncidentForm({ incident }: { incident: Incident }) {
  const { updateIncident } = useIncidentActions();
  // A poll can change `incident`, but the edits are relative to what the form started with.
  const [original] = useState(incident);

  async function saveChanges(values: IncidentFormOutput) {
    await updateIncident(original.id, buildIncidentChanges(original, values));
    showToast(t('common.saved'));
    navigateBack();
  }

  return <IncidentForm incident={original} onSubmit={saveChanges} />;
}
