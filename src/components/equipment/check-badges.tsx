import type { EquipmentCheck, EquipmentCheckResult } from '@/api/schema';
import { PendingMarker } from '@/components/sync/pending-marker';
import { Badge, BadgeRow } from '@/components/ui/badge';
import { CHECK_RESULT_TONES, CHECK_RESULTS } from '@/lib/equipment-checks';
import { isMutationOfKind } from '@/stores/sync-queue';
import { t } from '@/translations';

export function CheckResultBadge({ result }: { result: EquipmentCheckResult }) {
  return <Badge tone={CHECK_RESULT_TONES[result]} label={t(`apparatus.check.results.${result}`)} />;
}

/** The count of each result that the check has, and a marker while it is queued. */
export function CheckResultCounts({ check }: { check: EquipmentCheck }) {
  return (
    <BadgeRow>
      {CHECK_RESULTS.filter((result) => check[`${result}Count`] > 0).map((result) => (
        <Badge
          key={result}
          tone={CHECK_RESULT_TONES[result]}
          label={t(`apparatus.check.resultCounts.${result}`, { count: check[`${result}Count`] })}
        />
      ))}
      <PendingMarker
        matches={(mutation) =>
          isMutationOfKind(mutation, 'equipmentCheck') && mutation.payload.id === check.id
        }
      />
    </BadgeRow>
  );
}
