import type { ReactNode } from 'react';

import { IsStartingUpContext, POLL_INTERVAL_MS } from '@/hooks/common/use-polling';
import { useFleetPrefetch } from '@/hooks/equipment/use-equipment';
import { useIncidentsInProgress } from '@/hooks/incidents/use-incidents';
import { useRoster } from '@/hooks/members/use-roster';
import { useNerisCatalogPrefetch } from '@/hooks/neris/use-neris';
import { usePrePlanRefresh } from '@/hooks/pre-plans/use-stored-pre-plans';

/** Polls the incidents in progress on every screen. All else waits for their first response. */
export function BackgroundQueries({ children }: { children: ReactNode }) {
  const { isFetchedAfterMount } = useIncidentsInProgress({
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnMount: 'always',
  });
  return (
    <IsStartingUpContext value={!isFetchedAfterMount}>
      {children}
      {isFetchedAfterMount && <OfflinePrefetch />}
    </IsStartingUpContext>
  );
}

/** Keeps loaded the data that must be on the phone before the signal is lost. */
function OfflinePrefetch() {
  useRoster();
  usePrePlanRefresh();
  useFleetPrefetch();
  useNerisCatalogPrefetch();
  return null;
}
