import type { EquipmentCheck } from '@/api/schema';
import { ListRow } from '@/components/common/list-row';
import { Avatar } from '@/components/ui/avatar';
import { useTimeZone } from '@/hooks/departments/use-department';
import { formatDateTime } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { CheckResultCounts } from './check-badges';

export function CheckSummaryRow({
  check,
  onPress,
}: {
  check: EquipmentCheck;
  onPress?: () => void;
}) {
  const { checkedAt, checkedByName, odometer } = check;
  return (
    <ListRow
      title={formatDateTime(checkedAt, useTimeZone())}
      subtitle={joinDetails(
        checkedByName,
        odometer !== null && t('apparatus.check.odometerDetail', { odometer }),
      )}
      leading={<Avatar name={checkedByName} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      <CheckResultCounts check={check} />
    </ListRow>
  );
}
