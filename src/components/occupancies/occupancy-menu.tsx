import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FilePen from 'lucide-react-native/icons/file-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type { OccupancyDetail } from '@/api/schema';
import { ActionMenu } from '@/components/common/action-menu';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { DeleteRecordSheet } from '@/components/common/delete-record-sheet';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { usePermission } from '@/hooks/departments/use-department';
import { useOccupancyActions } from '@/hooks/occupancies/use-occupancy-actions';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

/** The admin's actions on an occupancy and its pre-plan, each with its confirmation. */
export function OccupancyMenu({ occupancy }: { occupancy: OccupancyDetail }) {
  const canManage = usePermission('manage_occupancies');
  const { removeOccupancy, restoreOccupancy, deletePrePlan } = useOccupancyActions();
  const removeSheet = useDisclosure();
  const restoreSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const { id, name, prePlan } = occupancy;
  const isRemoved = occupancy.removedAt !== null;
  if (!canManage) return null;

  return (
    <>
      <ActionMenu
        title={name}
        actions={
          isRemoved
            ? [
                {
                  label: t('occupancies.restore.action'),
                  icon: ArchiveRestore,
                  onPress: restoreSheet.open,
                },
              ]
            : [
                {
                  label: t('occupancies.edit'),
                  icon: Pencil,
                  onPress: () => router.navigate(`/occupancies/${id}/edit`),
                },
                {
                  label: t(prePlan ? 'prePlans.edit' : 'prePlans.create'),
                  icon: FilePen,
                  onPress: () => router.navigate(`/occupancies/${id}/pre-plan`),
                },
                {
                  label: t('prePlans.delete.action'),
                  icon: Trash,
                  onPress: deleteSheet.open,
                  isDestructive: true,
                  isHidden: !prePlan,
                },
                {
                  label: t('occupancies.remove.action'),
                  icon: Archive,
                  onPress: removeSheet.open,
                  isDestructive: true,
                },
              ]
        }
      />
      <DeleteRecordSheet
        staysOnScreen
        title={t('occupancies.remove.title', { name })}
        message={t('occupancies.remove.message')}
        label={t('occupancies.remove.action')}
        successMessage={t('occupancies.remove.done')}
        onDelete={() => removeOccupancy(occupancy)}
        {...removeSheet.props}
      />
      <ConfirmSheet
        title={t('occupancies.restore.title', { name })}
        message={t('occupancies.restore.message')}
        confirmLabel={t('occupancies.restore.action')}
        onConfirm={() => restoreOccupancy(id).then(() => showToast(t('occupancies.restore.done')))}
        {...restoreSheet.props}
      />
      {prePlan && (
        <DeleteRecordSheet
          staysOnScreen
          title={t('prePlans.delete.title')}
          message={t('prePlans.delete.message')}
          label={t('prePlans.delete.action')}
          successMessage={t('prePlans.delete.done')}
          onDelete={() => deletePrePlan(occupancy, prePlan)}
          {...deleteSheet.props}
        />
      )}
    </>
  );
}
