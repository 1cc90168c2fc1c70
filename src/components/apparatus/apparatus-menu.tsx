import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type { Apparatus, ApparatusRemovalPreview, ApparatusStatus } from '@/api/schema';
import { ActionMenu } from '@/components/common/action-menu';
import { DeleteRecordSheet } from '@/components/common/delete-record-sheet';
import { Button } from '@/components/ui/button';
import { useRemovalPreview } from '@/hooks/apparatus/use-apparatus';
import { useApparatusActions } from '@/hooks/apparatus/use-apparatus-actions';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { describeError } from '@/lib/errors';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

function describeRemoval(preview: ApparatusRemovalPreview | undefined): string {
  if (!preview) return t('apparatus.removal.unknownMessage');
  if (preview.isUsed) return t('apparatus.removal.usedMessage');

  const logs = (
    [
      ['equipment', preview.equipmentItemCount],
      ['check', preview.equipmentCheckCount],
      ['maintenance', preview.maintenanceEntryCount],
    ] as const
  )
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`apparatus.${name}.count`, { count }));
  if (logs.length === 0) return t('apparatus.removal.emptyMessage');
  return t('apparatus.removal.unusedMessage', { logs: logs.join(', ') });
}

/** The admin's actions on an apparatus. */
export function ApparatusMenu({ apparatus }: { apparatus: Apparatus }) {
  const { id, unitNumber } = apparatus;
  const { setApparatusStatus, removeApparatus } = useApparatusActions(id);
  const { data: preview, refetch: refetchPreview } = useRemovalPreview(id);
  const removalSheet = useDisclosure();
  const isInService = apparatus.status === 'in_service';

  async function changeStatus(status: ApparatusStatus) {
    try {
      await setApparatusStatus(status);
      showToast(
        t('apparatus.statusChanged', { unitNumber, status: t(`apparatus.statuses.${status}`) }),
      );
    } catch (error) {
      showToast(describeError(error), 'danger');
    }
  }

  function openRemovalSheet() {
    void refetchPreview();
    removalSheet.open();
  }

  function retireApparatus() {
    removalSheet.props.onClose();
    void changeStatus('retired');
  }

  return (
    <>
      <ActionMenu
        title={unitNumber}
        actions={[
          {
            label: t('apparatus.edit'),
            icon: Pencil,
            onPress: () => router.navigate(`/apparatus/${id}/edit`),
          },
          {
            label: t('apparatus.takeOutOfService'),
            icon: CircleOff,
            onPress: () => changeStatus('out_of_service'),
            isHidden: !isInService,
          },
          {
            label: t('apparatus.returnToService'),
            icon: CircleCheck,
            onPress: () => changeStatus('in_service'),
            isHidden: isInService,
          },
          {
            label: t('apparatus.removal.action'),
            icon: Trash,
            onPress: openRemovalSheet,
            isDestructive: true,
          },
        ]}
      />
      <DeleteRecordSheet
        title={t('apparatus.removal.title', { unitNumber })}
        message={describeRemoval(preview)}
        label={t('apparatus.removal.action')}
        successMessage={t('apparatus.removal.done', { unitNumber })}
        onDelete={removeApparatus}
        {...removalSheet.props}
      >
        {!preview?.isUsed && apparatus.status !== 'retired' && (
          <Button
            variant="outline"
            label={t('apparatus.removal.retire')}
            onPress={retireApparatus}
          />
        )}
      </DeleteRecordSheet>
    </>
  );
}
