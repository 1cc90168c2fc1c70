import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';

import { Notice } from '@/components/common/notice';
import { QueryContent, QueryScreen } from '@/components/common/query-content';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { InspectionHistory } from '@/components/inspections/inspection-history';
import { NoPrePlan, PrePlanView } from '@/components/pre-plans/pre-plan-view';
import { Card } from '@/components/ui/card';
import { TabBar } from '@/components/ui/tab-bar';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/departments/use-department';
import { useOccupancy } from '@/hooks/occupancies/use-occupancies';
import { formatCoordinates, getCoordinates } from '@/lib/coordinates';
import type { OccupancySummary } from '@/lib/occupancies';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { OccupancyIncidents } from './occupancy-incidents';
import { OccupancyMenu } from './occupancy-menu';
import { OccupancyBadges } from './occupancy-row';

const TAB_OPTIONS = (['prePlan', 'inspections', 'incidents'] as const).map((value) => ({
  value,
  label: t(`occupancies.tabs.${value}`),
}));

export function OccupancyDetailScreen({ id }: { id: string }) {
  const { query, summary, prePlan } = useOccupancy(id);
  const { error, refetch } = query;
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]['value']>('prePlan');

  return (
    <QueryScreen title={t('occupancies.recordTitle')} query={{ data: summary, error, refetch }}>
      {(occupancy) => (
        <Screen
          title={occupancy.name}
          subtitle={occupancy.address}
          actions={query.data && <OccupancyMenu occupancy={query.data} />}
        >
          <TabBar options={TAB_OPTIONS} value={tab} onChange={setTab} />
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
              <OccupancyCard occupancy={occupancy} />
              <QueryContent query={{ data: prePlan, error, refetch }}>
                {(loaded) =>
                  loaded ? (
                    <PrePlanView prePlan={loaded} occupancy={occupancy} />
                  ) : (
                    <NoPrePlan occupancy={occupancy} />
                  )
                }
              </QueryContent>
            </ScrollContent>
          )}
          {tab === 'inspections' && <InspectionHistory occupancy={occupancy} />}
          {tab === 'incidents' && <OccupancyIncidents occupancyId={id} />}
        </Screen>
      )}
    </QueryScreen>
  );
}

function OccupancyCard({ occupancy }: { occupancy: OccupancySummary }) {
  const { name, address, stationName, lat = null, lng = null } = occupancy;
  const details = joinDetails(stationName, formatCoordinates(getCoordinates({ lat, lng })));
  return (
    <Card className="gap-0.5 p-4">
      <Text selectable variant="title">
        {address}
      </Text>
      <Text selectable className="text-neutral">
        {name}
      </Text>
      {details !== '' && (
        <Text selectable variant="caption">
          {details}
        </Text>
      )}
      <OccupancyBadges occupancy={occupancy} today={useToday()} />
    </Card>
  );
}
