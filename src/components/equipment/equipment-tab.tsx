import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';

import type { EquipmentItem } from '@/api/schema';
import { type ApparatusTab, ApparatusTabHeading } from '@/components/apparatus/apparatus-tab';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow } from '@/components/common/list-row';
import { Button } from '@/components/ui/button';
import { useNow } from '@/hooks/common/use-now';
import { useEquipmentItems, useOpenDefects } from '@/hooks/equipment/use-equipment';
import { formatLastCheck } from '@/lib/apparatus';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { CheckResultBadge } from './check-badges';

export function useEquipmentTab(
  apparatusId: string,
  isEditable: boolean,
): ApparatusTab<EquipmentItem> {
  const query = useEquipmentItems(apparatusId);
  const { data: defects } = useOpenDefects(apparatusId);
  const now = useNow();
  const addAction = {
    label: t('apparatus.equipment.add'),
    onPress: () => router.navigate(`/apparatus/${apparatusId}/equipment/new`),
  };

  function renderItem({ id, name, serial, lastCheckedAt }: EquipmentItem) {
    const defect = defects?.find(({ itemId }) => itemId === id);
    const openForm = () => router.navigate(`/apparatus/${apparatusId}/equipment/${id}`);
    return (
      <ListRow
        title={name}
        subtitle={joinDetails(serial, formatLastCheck(lastCheckedAt, now))}
        status={defect && <CheckResultBadge result={defect.result} />}
        hasChevron={isEditable}
        onPress={isEditable ? openForm : undefined}
      />
    );
  }

  return {
    query,
    renderItem,
    header: (
      <ApparatusTabHeading
        title={t('apparatus.equipment.count', { count: query.data?.length ?? 0 })}
        addAction={isEditable ? addAction : undefined}
      />
    ),
    emptyState: (
      <EmptyState
        isCompact
        icon={Package}
        title={t('apparatus.equipment.emptyTitle')}
        message={t('apparatus.equipment.emptyMessage')}
      >
        {isEditable && <Button variant="outline" {...addAction} />}
      </EmptyState>
    ),
  };
}
