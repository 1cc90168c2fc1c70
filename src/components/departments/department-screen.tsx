import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { ActivityMenuRow } from '@/components/activity/activity-menu-row';
import { ApparatusMenuRow } from '@/components/apparatus/apparatus-menu-row';
import { RowGroup } from '@/components/common/list-row';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { ImportExportMenuRow } from '@/components/imports/import-export-menu-row';
import { MembersMenuRow } from '@/components/members/members-menu-row';
import { OccupanciesMenuRow } from '@/components/occupancies/occupancies-menu-row';
import { OverviewTiles } from '@/components/statistics/overview-tiles';
import { StatisticsMenuRow } from '@/components/statistics/statistics-menu-row';
import { TrainingMenuRow } from '@/components/training/training-menu-row';
import {
  useDepartmentServices,
  useMembership,
  usePermission,
} from '@/hooks/departments/use-department';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

export function DepartmentScreen() {
  const { department } = useMembership();
  const { queryClient } = useDepartmentServices();
  const canManage = usePermission('manage_department');

  // A tab stays mounted, so its rows would keep the counts of the first visit.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    }, [queryClient]),
  );

  return (
    <Screen
      title={t('common.tabs.department')}
      subtitle={joinDetails(department.name, t(`departments.types.${department.type}`))}
      navigation="menu"
    >
      <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <OverviewTiles />
        <RowGroup>
          <MembersMenuRow />
          <TrainingMenuRow />
          <ApparatusMenuRow />
          <OccupanciesMenuRow />
        </RowGroup>
        <RowGroup>
          <StatisticsMenuRow />
          <ActivityMenuRow />
          {canManage && <ImportExportMenuRow />}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
