import type { Station } from '@/api/schema';
import { RecordMenu } from '@/components/common/record-menu';
import { useStationActions } from '@/hooks/stations/use-station-actions';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

export function StationMenu({ station: { id, name } }: { station: Station }) {
  const { deleteStation } = useStationActions();

  async function removeStation() {
    await deleteStation(id);
    showToast(t('stations.remove.done', { name }));
  }

  return (
    <RecordMenu
      title={name}
      editLabel={t('stations.rename')}
      editHref={`/stations/${id}`}
      deleteLabel={t('stations.remove.action')}
      deleteTitle={t('stations.remove.title', { name })}
      deleteMessage={t('stations.remove.message')}
      onDelete={removeStation}
    />
  );
}
