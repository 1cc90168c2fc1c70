import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDepartmentServices, useMembership } from '@/hooks/departments/use-department';
import { useIncidentsInProgress } from '@/hooks/incidents/use-incidents';
import { MINUTE_MS } from '@/lib/instants';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export function useStoredPrePlans() {
  const { recordStore, syncStore } = useDepartmentServices().prePlanStore;
  return { ...useStore(recordStore), ...useStore(syncStore) };
}

/** Refreshes the stored pre-plans now, at an interval, and when the incidents in progress change. */
export function usePrePlanRefresh(): void {
  const { prePlanStore } = useDepartmentServices();
  const { stationId } = useMembership().member;
  const { data: incidents = [] } = useIncidentsInProgress();
  const incidentIds = incidents.map(({ id }) => id).join();

  useEffect(() => {
    prePlanStore.setPriorityStation(stationId);
    prePlanStore.refreshInBackground();
    const timer = setInterval(prePlanStore.refreshInBackground, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [prePlanStore, stationId, incidentIds]);
}
