import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';

import type { Apparatus } from '@/api/schema';
import { PagedList } from '@/components/common/paged-list';
import { QueryScreen } from '@/components/common/query-content';
import { ContentColumn, Screen, ScreenFooter } from '@/components/common/screen';
import { useChecksTab } from '@/components/equipment/checks-tab';
import { useEquipmentTab } from '@/components/equipment/equipment-tab';
import { OpenDefectsCard } from '@/components/equipment/open-defects-card';
import { ExportButton } from '@/components/exports/export-button';
import { useMaintenanceTab } from '@/components/maintenance/maintenance-tab';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { TabBar } from '@/components/ui/tab-bar';
import { useApparatus } from '@/hooks/apparatus/use-apparatus';
import { useApparatusWrites } from '@/hooks/apparatus/use-apparatus-writes';
import { useIsWideLayout } from '@/hooks/common/use-layout';
import { usePermission } from '@/hooks/departments/use-department';
import { useEquipmentCheckDraft } from '@/hooks/equipment/use-equipment-checks';
import { isActiveApparatus } from '@/lib/apparatus';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { ApparatusMenu } from './apparatus-menu';
import { ApparatusSummary } from './apparatus-summary';
import type { ApparatusTab } from './apparatus-tab';
import { useIncidentsTab } from './incidents-tab';

const TABS = ['equipment', 'maintenance', 'checks', 'incidents'] as const;
const TAB_OPTIONS = TABS.map((value) => ({ value, label: t(`apparatus.tabs.${value}`) }));

type TabName = (typeof TABS)[number];

export function ApparatusDetailScreen({ id }: { id: string }) {
  return (
    <QueryScreen title={t('apparatus.unit')} query={useApparatus(id)}>
      {(apparatus) => <ApparatusDetail apparatus={apparatus} />}
    </QueryScreen>
  );
}

function ApparatusDetail({ apparatus }: { apparatus: Apparatus }) {
  const [tabName, setTabName] = useState<TabName>('equipment');
  const isEditable = usePermission('manage_apparatus') && !apparatus.removedAt;
  const hasDraft = useEquipmentCheckDraft(apparatus.id) !== undefined;
  const isCheckable = hasDraft || (isActiveApparatus(apparatus) && !apparatus.removedAt);

  return (
    <Screen
      title={apparatus.unitNumber}
      subtitle={joinDetails(apparatus.kind, apparatus.stationName)}
      actions={
        <>
          <ExportButton list={tabName} filters={{ apparatusId: apparatus.id }} />
          {isEditable && <ApparatusMenu apparatus={apparatus} />}
        </>
      }
    >
      <ApparatusTabs
        apparatus={apparatus}
        isEditable={isEditable}
        tabName={tabName}
        onChangeTab={setTabName}
      />
      {isCheckable && (
        <ScreenFooter>
          <Button
            icon={ClipboardCheck}
            label={t(hasDraft ? 'apparatus.check.resume' : 'apparatus.check.start')}
            className="min-h-14"
            onPress={() => router.navigate(`/apparatus/${apparatus.id}/checks/new`)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

interface ApparatusTabsProps {
  apparatus: Apparatus;
  isEditable: boolean;
  tabName: TabName;
  onChangeTab: (tabName: TabName) => void;
}

function ApparatusTabs({ apparatus, isEditable, tabName, onChangeTab }: ApparatusTabsProps) {
  const { refreshQueries } = useApparatusWrites(apparatus.id);
  const isWide = useIsWideLayout();
  const equipmentTab = useEquipmentTab(apparatus.id, isEditable);
  const maintenanceTab = useMaintenanceTab(apparatus.id, isEditable);
  const checksTab = useChecksTab(apparatus.id);
  const incidentsTab = useIncidentsTab(apparatus.id);
  const refetchAll = () => Promise.all([refreshQueries(), incidentsTab.query.refetch()]);

  function renderTab<Item extends { id: string }>({
    query,
    header,
    ...listProps
  }: ApparatusTab<Item>) {
    return (
      <PagedList
        {...listProps}
        query={{ ...query, refetch: refetchAll }}
        getItemType={() => tabName}
        header={
          <ContentColumn className="gap-3 pt-3">
            <ApparatusSummary apparatus={apparatus} />
            <OpenDefectsCard apparatus={apparatus} isEditable={isEditable} />
            <Card className={isWide ? 'border-b-0' : '-mx-4 rounded-none border-x-0 border-b-0'}>
              <TabBar options={TAB_OPTIONS} value={tabName} onChange={onChangeTab} />
            </Card>
            {query.data?.length ? header : null}
          </ContentColumn>
        }
      />
    );
  }

  switch (tabName) {
    case 'equipment':
      return renderTab(equipmentTab);
    case 'maintenance':
      return renderTab(maintenanceTab);
    case 'checks':
      return renderTab(checksTab);
    case 'incidents':
      return renderTab(incidentsTab);
  }
}
