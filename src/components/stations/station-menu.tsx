import type { Station } from '@/api/schema';
import { RecordMenu } from '@/components/common/record-menu';
import { useStationActions } from '@/hooks/stations/use-station-actions';
import { t } from '@/translations';

export function StationMenu({ station: { id, name } }: { station: Station }) {
  const { deleteStation } = useStationActions();

  return (
    <RecordMenu
      title={name}
      editLabel={t('stations.rename')}
      editHref={`/stations/${id}`}
      deletion={{
        label: t('stations.remove.action'),
        title: t('stations.remove.title', { name }),
        message: t('stations.remove.message'),
        successMessage: t('stations.remove.done', { name }),
        staysOnScreen: true,
        onDelete: () => deleteStation(id),
      }}
    />
  );
}
