import { EditListedRecordScreen } from '@/components/common/edit-listed-record-screen';
import { useClientId } from '@/hooks/common/use-client-id';
import { useOpenDefects } from '@/hooks/equipment/use-equipment';
import { useMaintenanceActions, useMaintenanceEntries } from '@/hooks/maintenance/use-maintenance';
import { t } from '@/translations';

import { MaintenanceForm } from './maintenance-form';

export function NewMaintenanceScreen({ apparatusId }: { apparatusId: string }) {
  const entryId = useClientId();
  const { saveEntry } = useMaintenanceActions(apparatusId);
  return (
    <MaintenanceForm
      apparatusId={apparatusId}
      title={t('apparatus.maintenance.new')}
      submitLabel={t('common.save')}
      successMessage={t('apparatus.maintenance.created')}
      onSubmit={(fields) => saveEntry(entryId, fields)}
    />
  );
}

export function EditMaintenanceScreen({
  apparatusId,
  entryId,
}: {
  apparatusId: string;
  entryId: string;
}) {
  const { saveEntry, deleteEntry } = useMaintenanceActions(apparatusId);
  const title = t('apparatus.maintenance.edit');
  return (
    <EditListedRecordScreen
      title={title}
      query={useMaintenanceEntries(apparatusId)}
      recordId={entryId}
    >
      {(entry) => (
        <MaintenanceForm
          apparatusId={apparatusId}
          title={title}
          submitLabel={t('common.saveChanges')}
          successMessage={t('common.saved')}
          baseFields={entry}
          onSubmit={(fields) => saveEntry(entryId, fields, entry)}
          onDelete={() => deleteEntry(entryId)}
        />
      )}
    </EditListedRecordScreen>
  );
}

/** Resolves a defect together with a new maintenance entry. */
export function ResolveDefectScreen({
  apparatusId,
  defectId,
}: {
  apparatusId: string;
  defectId: string;
}) {
  const entryId = useClientId();
  const { resolveDefectWithEntry } = useMaintenanceActions(apparatusId);
  const title = t('apparatus.defects.title');

  return (
    <EditListedRecordScreen title={title} query={useOpenDefects(apparatusId)} recordId={defectId}>
      {({ itemName, result, note }) => (
        <MaintenanceForm
          apparatusId={apparatusId}
          title={title}
          submitLabel={title}
          successMessage={t('apparatus.defects.done')}
          baseFields={{
            description: t('apparatus.defects.description', {
              name: itemName,
              result: t(`apparatus.check.results.${result}`).toLowerCase(),
              note,
            }),
          }}
          onSubmit={(fields) => resolveDefectWithEntry(defectId, entryId, fields)}
        />
      )}
    </EditListedRecordScreen>
  );
}
