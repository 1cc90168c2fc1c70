import { FollowUpBadge } from '@/components/inspections/inspection-badges';
import { Badge, BadgeRow } from '@/components/ui/badge';
import { formatShortDate } from '@/lib/dates';
import { INSPECTION_RESULT_TONES } from '@/lib/inspections';
import type { OccupancySummary } from '@/lib/occupancies';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

interface OccupancyBadgesProps {
  occupancy: OccupancySummary;
  today: string;
}

/** Whether there is a pre-plan, then the open follow-up or else the last inspection's result. */
export function OccupancyBadges({ occupancy, today }: OccupancyBadgesProps) {
  const { hasPrePlan, followUpDate, lastInspectionDate, lastInspectionResult } = occupancy;
  if (!hasPrePlan && !lastInspectionDate) return null;
  return (
    <BadgeRow>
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
    </BadgeRow>
  );
}
