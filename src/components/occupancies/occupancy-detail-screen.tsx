import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';

import { Notice } from '@/components/common/notice';
import { QueryContent, QueryScreen } from '@/components/common/query-content';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { ExportButton } from '@/components/exports/export-button';
import { InspectionHistory } from '@/components/inspections/inspection-history';
import { NoPrePlan, PrePlanView } from '@/components/pre-plans/pre-plan-view';
import { TabBar } from '@/components/ui/tab-bar';
import { useOccupancy } from '@/hooks/occupancies/use-occupancies';
import { t } from '@/translations';

import { OccupancyCard } from './occupancy-card';
import { OccupancyIncidents } from './occupancy-incidents';
import { OccupancyMenu } from './occupancy-menu';

const TABS = ['prePlan', 'inspections', 'incidents'] as const;
const TAB_OPTIONS = TABS.map((value) => ({
  value,
  label: t(`occupancies.tabs.${value}`),
}));

export type OccupancyTab = (typeof TABS)[number];

export function OccupancyDetailScreen({ id }: { id: string }) {
  const { query, summary, prePlan } = useOccupancy(id);
  const { error, refetch } = query;
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find((value) => value === params.tab) ?? 'prePlan';

  return (
    <QueryScreen title={t('occupancies.recordTitle')} query={{ data: summary, error, refetch }}>
      {(occupancy) => (
        <Screen
          title={occupancy.name}
          subtitle={occupancy.address}
          actions={
            <>
              {tab === 'inspections' && <ExportButton list={tab} filters={{ occupancyId: id }} />}
              {tab === 'incidents' && (
                <ExportButton list="occupancy-incidents" filters={{ occupancyId: id }} />
              )}
              {query.data && <OccupancyMenu occupancy={query.data} />}
            </>
          }
        >
          <TabBar
            options={TAB_OPTIONS}
            value={tab}
            onChange={(value) => router.setParams({ tab: value })}
          />
          {tab === 'prePlan' && (
            <ScrollContent onRefresh={refetch}>
              {occupancy.removedAt ? (
                <Notice
                  tone="neutral"
                  icon={Archive}
                  title={t('occupancies.remove.noticeTitle')}
                  message={t('occupancies.remove.noticeMessage')}
                />
              ) : null}
              <QueryContent query={{ data: prePlan, error, refetch }}>
                {(loaded) =>
                  loaded ? (
                    <PrePlanView prePlan={loaded} occupancy={occupancy} />
                  ) : (
                    <NoPrePlan occupancy={occupancy} />
                  )
                }
              </QueryContent>
              <OccupancyCard occupancy={occupancy} />
            </ScrollContent>
          )}
          {tab === 'inspections' && <InspectionHistory occupancy={occupancy} />}
          {tab === 'incidents' && <OccupancyIncidents occupancyId={id} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
