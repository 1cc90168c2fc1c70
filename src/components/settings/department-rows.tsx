import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Building from 'lucide-react-native/icons/building-2';
import Warehouse from 'lucide-react-native/icons/warehouse';

import { ListRow, RowGroup } from '@/components/common/list-row';
import { NerisSettingsRow } from '@/components/neris/neris-rows';
import { IconTile } from '@/components/ui/icon-tile';
import { useMembership, usePermission } from '@/hooks/departments/use-department';
import { useStations } from '@/hooks/stations/use-stations';
import { joinDetails } from '@/lib/text';
import { formatTimeZone } from '@/lib/time-zones';
import { t } from '@/translations';

export function DepartmentRows() {
  const { name, type, timeZone } = useMembership().department;
  const canManage = usePermission('manage_department');
  const { data: stations } = useStations();

  return (
    <RowGroup>
      <ListRow
        hasChevron={canManage}
        title={t('departments.profile')}
        subtitle={joinDetails(name, t(`departments.types.${type}`), formatTimeZone(timeZone))}
        leading={<IconTile icon={Building} />}
        onPress={canManage ? () => router.navigate('/settings/department') : undefined}
      />
      {canManage && (
        <ListRow
          hasChevron
          title={t('stations.title')}
          subtitle={stations && t('stations.count', { count: stations.length })}
          leading={<IconTile icon={Warehouse} />}
          onPress={() => router.navigate('/stations')}
        />
      )}
      {canManage && <NerisSettingsRow />}
      <ListRow
        hasChevron
        title={t('departments.switch')}
        leading={<IconTile icon={ArrowLeftRight} />}
        onPress={() => router.navigate('/departments')}
      />
    </RowGroup>
  );
}
