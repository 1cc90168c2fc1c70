import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type { Inspection } from '@/api/schema';
import { ActionMenu } from '@/components/common/action-menu';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { navigateBack } from '@/components/common/navigation';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useDeleteInspection } from '@/hooks/inspections/use-inspections';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

interface InspectionMenuProps {
  inspection: Inspection;
  /** Whether the server lacks the inspection or its last edit. */
  isUnsent: boolean;
}

export function InspectionMenu({ inspection, isUnsent }: InspectionMenuProps) {
  const deleteInspection = useDeleteInspection();
  const deleteSheet = useDisclosure();

  async function confirmDeletion() {
    await deleteInspection(inspection);
    showToast(t('inspections.delete.done'));
    navigateBack();
  }

  return (
    <>
      <ActionMenu
        title={t('inspections.title')}
        actions={[
          {
            label: t('inspections.edit'),
            icon: Pencil,
            onPress: () => router.navigate(`/inspections/${inspection.id}/edit`),
          },
          {
            label: t('inspections.delete.action'),
            icon: Trash,
            onPress: deleteSheet.open,
            isDestructive: true,
            isHidden: isUnsent || inspection.nextInspectionId !== null,
          },
        ]}
      />
      <ConfirmSheet
        isDestructive
        title={t('inspections.delete.title')}
        message={t('inspections.delete.message')}
        confirmLabel={t('inspections.delete.action')}
        onConfirm={confirmDeletion}
        {...deleteSheet.props}
      />
    </>
  );
}
