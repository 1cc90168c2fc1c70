import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/common/list-row';
import { FollowUpBadge } from '@/components/inspections/inspection-badges';
import { Badge } from '@/components/ui/badge';
import { formatShortDate } from '@/lib/dates';
import { INSPECTION_RESULT_TONES } from '@/lib/inspections';
import type { OccupancySummary } from '@/lib/occupancies';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

interface OccupancyProps {
  occupancy: OccupancySummary;
  today: string;
}

export const OccupancyRow = memo(function OccupancyRow({ occupancy, today }: OccupancyProps) {
  return (
    <ListRow
      hasChevron
      title={occupancy.address}
      subtitle={joinDetails(occupancy.name, occupancy.stationName)}
      onPress={() => router.navigate(`/occupancies/${occupancy.id}`)}
    >
      <OccupancyBadges occupancy={occupancy} today={today} />
    </ListRow>
  );
});

/** Whether there is a pre-plan, then the open follow-up or else the last inspection's result. */
export function OccupancyBadges({ occupancy, today }: OccupancyProps) {
  const { hasPrePlan, followUpDate, lastInspectionDate, lastInspectionResult } = occupancy;
  if (!hasPrePlan && !lastInspectionDate) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1.5">
      {hasPrePlan && <Badge tone="primary" label={t('prePlans.title')} />}
      {followUpDate ? <FollowUpBadge date={followUpDate} today={today} /> : null}
      {!followUpDate && lastInspectionDate && lastInspectionResult ? (
        <Badge
          tone={INSPECTION_RESULT_TONES[lastInspectionResult]}
          label={joinDetails(
            t(`inspections.results.${lastInspectionResult}`),
            formatShortDate(lastInspectionDate, today),
          )}
        />
      ) : null}
    </View>
  );
}
