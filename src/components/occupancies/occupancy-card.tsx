import Building from 'lucide-react-native/icons/building';
import Signpost from 'lucide-react-native/icons/signpost';
import { View } from 'react-native';

import { RowGroup } from '@/components/common/list-row';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/common/use-services';
import { useToday } from '@/hooks/departments/use-department';
import { formatCoordinates, getCoordinates } from '@/lib/coordinates';
import type { OccupancySummary } from '@/lib/occupancies';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { OccupancyBadges } from './occupancy-badges';

/** The full name and address, which the header truncates, and directions to the building. */
export function OccupancyCard({ occupancy }: { occupancy: OccupancySummary }) {
  const { openMapsApp } = useServices().adapters.map;
  const { name, address, stationName, lat = null, lng = null } = occupancy;
  const coordinates = getCoordinates({ lat, lng });
  const details = joinDetails(stationName, formatCoordinates(coordinates));

  function openDirections() {
    openMapsApp(address, coordinates).catch(() => showToast(t('map.noMapsApp'), 'danger'));
  }

  return (
    <RowGroup>
      <View className="flex-row gap-3 px-4 py-3">
        <IconTile icon={Building} />
        <View className="flex-1">
          <Text selectable variant="strong">
            {address}
          </Text>
          <Text selectable variant="secondary">
            {name}
          </Text>
          {details !== '' && (
            <Text selectable variant="caption">
              {details}
            </Text>
          )}
          <OccupancyBadges occupancy={occupancy} today={useToday()} />
        </View>
      </View>
      <Button variant="link" icon={Signpost} label={t('map.directions')} onPress={openDirections} />
    </RowGroup>
  );
}
