import { useStore } from 'zustand';

import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useSyncQueue } from '@/hooks/sync/use-queued-mutations';
import { getReportRecordKey } from '@/services/reports/report-sync';

/** Says what this phone holds of an incident's report that the server does not. */
export function useReportSyncState(incidentId: string) {
  const { reportDrafts } = useDepartmentServices();
  const isDirty = useStore(
    reportDrafts.store,
    (state) => state.byIncidentId[incidentId]?.isDirty ?? false,
  );
  const queueState = useSyncQueue((allMutations) => {
    const mutations = allMutations.filter(
      ({ recordKey }) => recordKey === getReportRecordKey(incidentId),
    );
    const errorCode = mutations.find(({ status }) => status !== 'pending')?.errorCode;
    return {
      errorCode,
      isSubmitPending: !errorCode && mutations.some(({ kind }) => kind === 'reportSubmit'),
    };
  });
  return { isDirty, ...queueState };
}
