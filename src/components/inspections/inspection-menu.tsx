import type { Inspection } from '@/api/schema';
import { RecordMenu } from '@/components/common/record-menu';
import { useDeleteInspection } from '@/hooks/inspections/use-inspections';
import { t } from '@/translations';

interface InspectionMenuProps {
  inspection: Inspection;
  /** Whether the server lacks the inspection or its last edit. */
  isQueued: boolean;
}

export function InspectionMenu({ inspection, isQueued }: InspectionMenuProps) {
  const deleteInspection = useDeleteInspection();

  return (
    <RecordMenu
      title={t('inspections.title')}
      editLabel={t('inspections.edit')}
      editHref={`/inspections/${inspection.id}/edit`}
      deletion={{
        label: t('inspections.delete.action'),
        title: t('inspections.delete.title'),
        message: t('inspections.delete.message'),
        successMessage: t('inspections.delete.done'),
        onDelete: () => deleteInspection(inspection),
      }}
      isDeleteHidden={isQueued || inspection.nextInspectionId !== null}
    />
  );
}
