import { useState } from 'react';
import { View } from 'react-native';

import type { IncidentDetail } from '@/api/schema';
import { IncidentApparatusList } from '@/components/apparatus/incident-apparatus-list';
import { QueryContent, type QueryState } from '@/components/common/query-content';
import { Card } from '@/components/ui/card';
import { TabBar } from '@/components/ui/tab-bar';
import { listCurrentStatuses } from '@/lib/transitions';
import { t } from '@/translations';

import { StatusList } from './status-list';

const TABS = ['timeline', 'responders', 'apparatus'] as const;
const TAB_OPTIONS = TABS.map((value) => ({ value, label: t(`incidents.detail.tabs.${value}`) }));

export function IncidentTabsCard({ query }: { query: QueryState<IncidentDetail> }) {
  const [tab, setTab] = useState<(typeof TABS)[number]>('timeline');

  function renderTab(incident: IncidentDetail) {
    switch (tab) {
      case 'timeline':
        return <StatusList incident={incident} entries={[...incident.timeline].reverse()} />;
      case 'responders':
        return <StatusList incident={incident} entries={listCurrentStatuses(incident.timeline)} />;
      case 'apparatus':
        return <IncidentApparatusList incident={incident} />;
    }
  }

  return (
    <Card>
      <TabBar options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <View role="tabpanel">
        <QueryContent isCompact query={query}>
          {renderTab}
        </QueryContent>
      </View>
    </Card>
  );
}
