import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useSyncQueue } from '@/hooks/sync/use-queued-mutations';
import { isReportMutation } from '@/services/reports/report-queue';
import type { ReportDraft } from '@/stores/report-drafts';

/** Says what this phone holds of an incident's report. It does not change with each keystroke. */
export function useDraftState(incidentId: string) {
  const draftState = useStore(
    useDepartmentServices().reportDrafts.store,
    useShallow(({ byIncidentId }) => {
      const draft = byIncidentId[incidentId];
      return {
        hasDraft: draft !== undefined,
        draftIncident: draft?.incident,
        isDirty: draft?.isDirty ?? false,
        base: draft?.base,
        rejection: draft?.rejection,
      };
    }),
  );
  const isSubmitQueued = useSyncQueue((mutations) =>
    mutations.some(
      (mutation) =>
        isReportMutation(mutation, incidentId) &&
        mutation.kind === 'reportSubmit' &&
        mutation.status !== 'rejected',
    ),
  );
  return { ...draftState, isSubmitQueued };
}

/** Returns the incidents of the drafts that match `predicate`. */
export function useDraftIncidents(predicate: (draft: ReportDraft) => boolean) {
  return useStore(
    useDepartmentServices().reportDrafts.store,
    useShallow(({ byIncidentId }) =>
      Object.values(byIncidentId).flatMap((draft) =>
        draft && predicate(draft) ? [draft.incident] : [],
      ),
    ),
  );
}

export function useConflictCopies(incidentId: string) {
  return useStore(
    useDepartmentServices().reportDrafts.store,
    useShallow((state) => state.conflictCopies.filter((copy) => copy.incidentId === incidentId)),
  );
}
