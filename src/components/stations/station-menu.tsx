import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';

import type { Station } from '@/api/schema';
import { ActionMenu } from '@/components/common/action-menu';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useStationActions } from '@/hooks/stations/use-station-actions';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

export function StationMenu({ station: { id, name } }: { station: Station }) {
  const { deleteStation } = useStationActions();
  const confirmation = useDisclosure();

  async function removeStation() {
    await deleteStation(id);
    showToast(t('stations.remove.done', { name }));
  }

  return (
    <>
      <ActionMenu
        title={name}
        actions={[
          {
            label: t('stations.rename'),
            icon: Pencil,
            onPress: () => router.navigate(`/stations/${id}`),
          },
          {
            label: t('stations.remove.action'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmation.open,
          },
        ]}
      />
      <ConfirmSheet
        isDestructive
        title={t('stations.remove.title', { name })}
        message={t('stations.remove.message')}
        confirmLabel={t('stations.remove.action')}
        onConfirm={removeStation}
        {...confirmation.props}
      />
    </>
  );
}
