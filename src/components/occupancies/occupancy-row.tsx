import { router } from 'expo-router';
import { memo } from 'react';

import { ListRow } from '@/components/common/list-row';
import type { OccupancySummary } from '@/lib/occupancies';
import { joinDetails, preventWrapping } from '@/lib/text';

import { OccupancyBadges } from './occupancy-badges';
import type { OccupancyTab } from './occupancy-detail-screen';

interface OccupancyRowProps {
  occupancy: OccupancySummary;
  today: string;
  /** The tab of Occupancy Detail that a press opens. */
  tab: OccupancyTab;
}

export const OccupancyRow = memo(function OccupancyRow({
  occupancy,
  today,
  tab,
}: OccupancyRowProps) {
  return (
    <ListRow
      hasChevron
      title={occupancy.address}
      subtitle={joinDetails(occupancy.name, preventWrapping(occupancy.stationName ?? ''))}
      onPress={() => router.navigate(`/occupancies/${occupancy.id}?tab=${tab}`)}
    >
      <OccupancyBadges occupancy={occupancy} today={today} />
    </ListRow>
  );
});
