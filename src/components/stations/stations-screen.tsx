import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Warehouse from 'lucide-react-native/icons/warehouse';

import { EmptyState } from '@/components/common/empty-state';
import { Fab } from '@/components/common/fab';
import { ListRow } from '@/components/common/list-row';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { ExportButton } from '@/components/exports/export-button';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { usePolling } from '@/hooks/common/use-polling';
import { useStations } from '@/hooks/stations/use-stations';
import { t } from '@/translations';

import { StationMenu } from './station-menu';

const openStationForm = () => router.navigate('/stations/new');

export function StationsScreen() {
  const query = useStations(usePolling());
  const hasStations = Boolean(query.data?.length);
  return (
    <Screen title={t('stations.title')} actions={hasStations && <ExportButton list="stations" />}>
      <PagedList
        query={query}
        renderItem={(station) => (
          <ListRow
            title={station.name}
            subtitle={t('stations.memberCount', { count: station.memberCount })}
            leading={<IconTile icon={Warehouse} tone="primary" />}
            trailing={<StationMenu key={station.id} station={station} />}
          />
        )}
        emptyState={
          <EmptyState
            icon={Warehouse}
            title={t('stations.empty.title')}
            message={t('stations.empty.message')}
          >
            <Button icon={Plus} label={t('stations.add')} onPress={openStationForm} />
          </EmptyState>
        }
      />
      {hasStations && <Fab label={t('stations.add')} onPress={openStationForm} />}
    </Screen>
  );
}
