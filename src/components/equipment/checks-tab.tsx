import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

import type { EquipmentCheck } from '@/api/schema';
import type { ApparatusTab } from '@/components/apparatus/apparatus-tab';
import { EmptyState } from '@/components/common/empty-state';
import { useEquipmentChecks } from '@/hooks/equipment/use-equipment-checks';
import { t } from '@/translations';

import { CheckSummaryRow } from './check-summary-row';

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
