import { hasSameContent } from '@/lib/report-conflicts';
import type { DepartmentServices } from '@/services/department';
import type { ReportDraft } from '@/stores/report-drafts';
import { isMutationOfKind, type QueuedMutation } from '@/stores/sync-queue';
import { t } from '@/translations';

const AUTOSAVE_DEBOUNCE_MS = 2000;

function getRecordKey(incidentId: string): string {
  return `report:${incidentId}`;
}

export function isReportMutation(mutation: QueuedMutation, incidentId: string): boolean {
  return mutation.recordKey === getRecordKey(incidentId);
}

export function listReportMutations({ syncQueue }: DepartmentServices, incidentId: string) {
  return syncQueue.store
    .getState()
    .mutations.filter((mutation) => isReportMutation(mutation, incidentId));
}

function enqueueSave(department: DepartmentServices, draft: ReportDraft, debounceMs: number) {
  const { incident, reportId, values } = draft;
  department.syncQueue.enqueueMutation(
    department.departmentId,
    {
      kind: 'reportSave',
      label: t('reports.saveLabel', { number: incident.number }),
      recordKey: getRecordKey(incident.id),
      payload: { incidentId: incident.id, reportId, values },
    },
    { replacesPrevious: true, debounceMs },
  );
}

/** Returns whether the report's last queued mutation is a save with the content of `draft`. */
function isLastQueuedSave(department: DepartmentServices, draft: ReportDraft): boolean {
  const last = listReportMutations(department, draft.incident.id).at(-1);
  return (
    last !== undefined &&
    isMutationOfKind(last, 'reportSave') &&
    last.payload.reportId === draft.reportId &&
    hasSameContent(last.payload.values, draft.values)
  );
}

/** Stores an edit on the phone, and sends it once the member stops typing. */
export function autosaveDraft(department: DepartmentServices, draft: ReportDraft): void {
  department.reportDrafts.setDraft(draft.incident.id, draft);
  if (!draft.rejection) enqueueSave(department, draft, AUTOSAVE_DEBOUNCE_MS);
}

/** Sends the draft now, also after a failure or a rejection. */
export function saveDraft(department: DepartmentServices, draft: ReportDraft): void {
  const incidentId = draft.incident.id;
  department.reportDrafts.setDraft(incidentId, { ...draft, rejection: undefined });
  department.syncQueue.removeMutations(
    (mutation) =>
      isReportMutation(mutation, incidentId) &&
      // The new save supersedes them all, but an attempted one may be in flight.
      (mutation.status !== 'pending' || !mutation.wasAttempted),
  );
  if (isLastQueuedSave(department, draft)) department.syncQueue.resumeSending();
  else enqueueSave(department, draft, 0);
}

export function submitDraft(department: DepartmentServices, draft: ReportDraft): void {
  const { incident, reportId } = draft;
  saveDraft(department, draft);
  department.syncQueue.enqueueMutation(department.departmentId, {
    kind: 'reportSubmit',
    label: t('reports.submitLabel', { number: incident.number }),
    recordKey: getRecordKey(incident.id),
    payload: { incidentId: incident.id, reportId },
  });
}

/** Makes a draft whose submission is still queued editable again. */
export function cancelSubmission({ syncQueue }: DepartmentServices, incidentId: string): void {
  syncQueue.removeMutations(
    (mutation) => isReportMutation(mutation, incidentId) && mutation.kind === 'reportSubmit',
  );
}

/** Has no `recordKey`, so that the saves of the incident's next draft do not supersede it. */
export function enqueueDiscard(department: DepartmentServices, draft: ReportDraft): void {
  const { incident, reportId } = draft;
  department.syncQueue.enqueueMutation(department.departmentId, {
    kind: 'reportDiscard',
    label: t('reports.discardLabel', { number: incident.number }),
    payload: { incidentId: incident.id, reportId },
  });
}
