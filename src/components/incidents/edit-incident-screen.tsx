import type { Incident } from '@/api/schema';
import { useLeaveScreen } from '@/components/common/navigation';
import { QueryFormScreen } from '@/components/common/query-content';
import { useIncidentActions } from '@/hooks/incidents/use-incident-actions';
import { useIncident } from '@/hooks/incidents/use-incidents';
import { hasChanges } from '@/lib/changed-fields';
import { buildIncidentChanges, type IncidentFormOutput } from '@/lib/incident-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { IncidentForm } from './incident-form';

export function EditIncidentScreen({ id }: { id: string }) {
  const leaveScreen = useLeaveScreen();
  const { query } = useIncident(id);
  const { updateIncident } = useIncidentActions();

  async function saveChanges(original: Incident, values: IncidentFormOutput) {
    const changes = buildIncidentChanges(original, values);
    if (hasChanges(changes)) await updateIncident(id, changes);
    showToast(t('common.saved'));
    leaveScreen();
  }

  return (
    <QueryFormScreen title={t('incidents.edit')} query={query}>
      {(original) => (
        <IncidentForm incident={original} onSubmit={(values) => saveChanges(original, values)} />
      )}
    </QueryFormScreen>
  );
}
