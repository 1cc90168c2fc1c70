import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import { ScrollView } from 'react-native';

import type { MaintenanceEntry, MaintenanceYearTotal } from '@/api/schema';
import { type ApparatusTab, ApparatusTabHeading } from '@/components/apparatus/apparatus-tab';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow } from '@/components/common/list-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useMaintenanceEntries, useMaintenanceTotals } from '@/hooks/maintenance/use-maintenance';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { t } from '@/translations';

export function useMaintenanceTab(
  apparatusId: string,
  isEditable: boolean,
): ApparatusTab<MaintenanceEntry> {
  const { data: totals = [] } = useMaintenanceTotals(apparatusId);
  const addAction = {
    label: t('apparatus.maintenance.add'),
    onPress: () => router.navigate(`/apparatus/${apparatusId}/maintenance/new`),
  };

  function renderItem({ id, date, description, cost }: MaintenanceEntry) {
    const openForm = () => router.navigate(`/apparatus/${apparatusId}/maintenance/${id}`);
    return (
      <ListRow
        title={formatDate(date)}
        status={cost !== null && <Text variant="label">{formatMoney(cost)}</Text>}
        hasChevron={isEditable}
        onPress={isEditable ? openForm : undefined}
      >
        <Text variant="secondary">{description}</Text>
      </ListRow>
    );
  }

  return {
    query: useMaintenanceEntries(apparatusId),
    renderItem,
    header: (
      <>
        <YearlyTotals totals={totals} />
        <ApparatusTabHeading
          title={t('apparatus.maintenance.title')}
          addAction={isEditable ? addAction : undefined}
        />
      </>
    ),
    emptyState: (
      <EmptyState
        isCompact
        icon={Wrench}
        title={t('apparatus.maintenance.emptyTitle')}
        message={t('apparatus.maintenance.emptyMessage')}
      >
        {isEditable && <Button variant="outline" {...addAction} />}
      </EmptyState>
    ),
  };
}

function YearlyTotals({ totals }: { totals: MaintenanceYearTotal[] }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="grow gap-2 px-4"
    >
      {totals.map(({ year, totalCost }) => (
        <Card accessible key={year} className="grow px-4 py-3">
          <Text className="font-bold text-xl">{formatMoney(totalCost)}</Text>
          <Text variant="caption">{t('apparatus.maintenance.yearTotal', { year })}</Text>
        </Card>
      ))}
    </ScrollView>
  );
}
