import type { EquipmentCheck } from '@/api/schema';
import { ListRow } from '@/components/common/list-row';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { useTimeZone } from '@/hooks/departments/use-department';
import { formatDateTime } from '@/lib/instants';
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
      subtitle={checkedByName}
      leading={<Avatar name={checkedByName} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      {odometer !== null && (
        <Text variant="secondary">{t('apparatus.check.odometerDetail', { odometer })}</Text>
      )}
      <CheckResultCounts check={check} />
    </ListRow>
  );
}
