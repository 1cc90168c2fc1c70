import { type ReactNode, useDeferredValue } from 'react';

import { IsStartingUpContext } from '@/hooks/common/use-polling';
import { useFleetPrefetch } from '@/hooks/equipment/use-equipment';
import { useInProgressPolling } from '@/hooks/incidents/use-incidents';
import { useRoster } from '@/hooks/members/use-roster';
import { useNerisCatalogPrefetch } from '@/hooks/neris/use-neris';
import { usePrePlanRefresh } from '@/hooks/pre-plans/use-stored-pre-plans';

/** Polls the incidents in progress on every screen. All else waits for their first response. */
export function BackgroundQueries({ children }: { children: ReactNode }) {
  // Deferred, so that the incidents are drawn before the other requests start.
  const hasSettled = useDeferredValue(useInProgressPolling());
  return (
    <IsStartingUpContext value={!hasSettled}>
      {children}
      {hasSettled && <OfflinePrefetch />}
    </IsStartingUpContext>
  );
}

/** Keeps loaded the data that must be on the phone before it goes offline. */
function OfflinePrefetch() {
  useRoster();
  usePrePlanRefresh();
  useFleetPrefetch();
  useNerisCatalogPrefetch();
  return null;
}
