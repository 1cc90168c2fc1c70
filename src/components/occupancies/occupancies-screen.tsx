import { useState } from 'react';

import { Screen } from '@/components/common/screen';
import { FollowUpList } from '@/components/inspections/follow-up-list';
import { TabBar } from '@/components/ui/tab-bar';
import { useFollowUps } from '@/hooks/inspections/use-inspections';
import { useStationFilterState } from '@/hooks/stations/use-station-filter';
import { t } from '@/translations';

import { OccupancyList } from './occupancy-list';

const TAB_OPTIONS = (['occupancies', 'followUps'] as const).map((value) => ({
  value,
  label: t(`occupancies.tabs.${value}`),
}));

export function OccupanciesScreen() {
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]['value']>('occupancies');
  const [stationId, setStationId] = useStationFilterState();
  // Loads with either tab, so that a follow-up can start from its violations offline.
  const followUps = useFollowUps(stationId ?? undefined);

  return (
    <Screen title={t('occupancies.title')}>
      <TabBar options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {tab === 'occupancies' ? (
        <OccupancyList stationId={stationId} onStationChange={setStationId} />
      ) : (
        <FollowUpList query={followUps} stationId={stationId} onStationChange={setStationId} />
      )}
    </Screen>
  );
}
