import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

import type { EquipmentCheck } from '@/api/schema';
import type { ApparatusTab } from '@/components/apparatus/apparatus-tab';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow } from '@/components/common/list-row';
import { Avatar } from '@/components/ui/avatar';
import { useTimeZone } from '@/hooks/departments/use-department';
import { useEquipmentChecks } from '@/hooks/equipment/use-equipment-checks';
import { formatDateTime } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { CheckResultCounts } from './check-badges';

export function useChecksTab(apparatusId: string): ApparatusTab<EquipmentCheck> {
  return {
    query: useEquipmentChecks(apparatusId),
    renderItem: (check) => (
      <CheckSummaryRow
        check={check}
        onPress={() => router.navigate(`/apparatus/${apparatusId}/checks/${check.id}`)}
      />
    ),
    emptyState: (
      <EmptyState
        isCompact
        icon={ClipboardCheck}
        title={t('apparatus.check.emptyTitle')}
        message={t('apparatus.check.emptyMessage')}
      />
    ),
  };
}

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
