/** Keeps a stored draft consistent with what the server says of its report. */

import { randomUUID } from 'expo-crypto';

import { fetchIncident } from '@/api/incidents';
import { discardReport, fetchReport } from '@/api/reports';
import type { Report } from '@/api/schema';
import { ignoreNotFound, isRejection } from '@/lib/errors';
import { pickConflictingValues } from '@/lib/report-conflicts';
import { buildPrefilledValues, buildStoredValues } from '@/lib/report-form';
import type { DepartmentServices } from '@/services/department';
import { cacheIncident } from '@/services/incidents/incident-cache';

import { cacheReport, cacheReportState } from './report-cache';
import { enqueueDiscard, isReportMutation, listReportMutations } from './report-queue';
import { recordRejection, resolveFalseConflict } from './report-sync';

/** Returns the report's draft if it has nothing left to send. */
function findSyncedDraft(department: DepartmentServices, reportId: string) {
  const draft = department.reportDrafts.findDraftByReportId(reportId);
  if (!draft || draft.isDirty) return undefined;
  return listReportMutations(department, draft.incident.id).length === 0 ? draft : undefined;
}

export function deleteSupersededDraft(department: DepartmentServices, report: Report): void {
  const base = findSyncedDraft(department, report.id)?.base;
  if (base && base.version < report.version) department.reportDrafts.deleteDraft(report.incidentId);
}

/** The NERIS prefill and checklist follow the incident and the settings within one version. */
function refreshDraftBase({ reportDrafts }: DepartmentServices, report: Report) {
  if (reportDrafts.findDraftByReportId(report.id)?.base?.version !== report.version) return;
  reportDrafts.updateDraft(report.id, () => ({ base: report }));
}

function deleteDraftAndMutations(department: DepartmentServices, incidentId: string) {
  department.syncQueue.removeMutations((mutation) => isReportMutation(mutation, incidentId));
  department.reportDrafts.deleteDraft(incidentId);
}

export async function loadReport(department: DepartmentServices, id: string): Promise<Report> {
  try {
    const report = await fetchReport(department.client, id);
    deleteSupersededDraft(department, report);
    refreshDraftBase(department, report);
    return report;
  } catch (error) {
    // The report was discarded or reassigned, so the draft is the member's only copy of the text.
    if (isRejection(error) && findSyncedDraft(department, id)) {
      recordRejection(department, id, error);
    }
    throw error;
  }
}

/** Replaces a conflicting draft with the server's state, and keeps what differs as a copy. */
export async function reloadReport(department: DepartmentServices, incidentId: string) {
  const { client, queryClient, reportDrafts } = department;
  const incident = await fetchIncident(client, incidentId);
  const report = incident.report?.isReadable && (await fetchReport(client, incident.report.id));
  const prefilledValues = buildPrefilledValues(incident, incident.timeline);

  cacheIncident(queryClient, incident);
  if (report) cacheReport(queryClient, report);
  const draft = reportDrafts.getDraft(incidentId);
  if (draft) {
    // Once the draft's own report is gone or unreadable, its synced entries are kept as well.
    const base = report && report.id === draft.reportId ? draft.base : undefined;
    const values = pickConflictingValues(
      draft.values,
      base ? buildStoredValues(base) : prefilledValues,
      report ? buildStoredValues(report) : prefilledValues,
    );
    reportDrafts.setConflictCopy({ id: randomUUID(), incidentId, values });
  }
  deleteDraftAndMutations(department, incidentId);
}

/** The member's own save, in flight or unanswered, can have incremented the version. */
async function discardStoredReport(department: DepartmentServices, report: Report) {
  const discardVersion = ({ id, version }: Report) => discardReport(department.client, id, version);
  await discardVersion(report).catch((error: unknown) => {
    const draft = department.reportDrafts.findDraftByReportId(report.id);
    if (!draft?.base) throw error;
    const knownValues = [buildStoredValues(draft.base), ...draft.unacknowledgedValues];
    return resolveFalseConflict(department, error, report.id, knownValues).then(discardVersion);
  });
}

/** Deletes the draft on this phone and on the server, which has acknowledged it as `report`. */
export async function discardDraft(
  department: DepartmentServices,
  incidentId: string,
  report: Report | undefined,
) {
  if (report) {
    await ignoreNotFound(discardStoredReport(department, report));
    cacheReportState(department.queryClient, incidentId, { report: null, reportStatus: 'none' });
  }
  const draft = department.reportDrafts.getDraft(incidentId);
  deleteDraftAndMutations(department, incidentId);
  // Without `report`, a create request can still be in flight, or its response can have been lost.
  if (draft && !report) enqueueDiscard(department, draft);
  draft?.values.photoKeys.forEach((key) => void department.mediaUploads.cancelUpload(key));
}
