import Building from 'lucide-react-native/icons/building';
import { View } from 'react-native';

import { RowGroup } from '@/components/common/list-row';
import { DirectionsButton } from '@/components/map/directions-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/departments/use-department';
import { formatCoordinates, getCoordinates } from '@/lib/coordinates';
import type { OccupancySummary } from '@/lib/occupancies';
import { joinDetails } from '@/lib/text';

import { OccupancyBadges } from './occupancy-badges';

/** The full name and address, which the header truncates, and directions to the building. */
export function OccupancyCard({ occupancy }: { occupancy: OccupancySummary }) {
  const { name, address, stationName, lat = null, lng = null } = occupancy;
  const coordinates = getCoordinates({ lat, lng });
  const details = joinDetails(stationName, formatCoordinates(coordinates));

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
      <DirectionsButton address={address} coordinates={coordinates} />
    </RowGroup>
  );
}
