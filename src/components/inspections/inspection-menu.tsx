import type { Inspection } from '@/api/schema';
import { navigateBack } from '@/components/common/navigation';
import { RecordMenu } from '@/components/common/record-menu';
import { useDeleteInspection } from '@/hooks/inspections/use-inspections';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

interface InspectionMenuProps {
  inspection: Inspection;
  /** Whether the server lacks the inspection or its last edit. */
  isQueued: boolean;
}

export function InspectionMenu({ inspection, isQueued }: InspectionMenuProps) {
  const deleteInspection = useDeleteInspection();

  async function confirmDeletion() {
    await deleteInspection(inspection);
    showToast(t('inspections.delete.done'));
    navigateBack();
  }

  return (
    <RecordMenu
      title={t('inspections.title')}
      editLabel={t('inspections.edit')}
      editHref={`/inspections/${inspection.id}/edit`}
      deleteLabel={t('inspections.delete.action')}
      deleteTitle={t('inspections.delete.title')}
      deleteMessage={t('inspections.delete.message')}
      isDeleteHidden={isQueued || inspection.nextInspectionId !== null}
      onDelete={confirmDeletion}
    />
  );
}
