import { createReport, saveReport, submitReport } from '@/api/reports';
import type { Incident, Report } from '@/api/schema';
import { buildDraftContent } from '@/lib/report-form';
import type { DepartmentServices } from '@/services/department';
import { incidentKeys } from '@/services/incidents/incident-cache';
import type { MutationHandler } from '@/services/sync/mutation-handlers';
import { INITIAL_REPORT_VERSION, type ReportDraft } from '@/stores/report-drafts';
import { t } from '@/translations';

type IncidentReference = Pick<Incident, 'id' | 'number'>;

export const reportKeys = {
  detail: (id: string | undefined) => ['reports', 'detail', id],
};

export function getReportRecordKey(incidentId: string): string {
  return `report:${incidentId}`;
}

export function enqueueReportSave(
  department: DepartmentServices,
  incident: IncidentReference,
  draft: ReportDraft,
  debounceMs = 0,
): void {
  department.syncQueue.enqueueMutation(
    department.departmentId,
    {
      kind: 'reportSave',
      label: t('reports.saveLabel', { number: incident.number }),
      recordKey: getReportRecordKey(incident.id),
      payload: {
        incidentId: incident.id,
        reportId: draft.reportId,
        content: buildDraftContent(draft.values),
      },
    },
    { replacesPrevious: true, debounceMs },
  );
}

export function enqueueReportSubmit(
  department: DepartmentServices,
  incident: IncidentReference,
  draft: ReportDraft,
): void {
  enqueueReportSave(department, incident, draft);
  department.syncQueue.enqueueMutation(department.departmentId, {
    kind: 'reportSubmit',
    label: t('reports.submitLabel', { number: incident.number }),
    recordKey: getReportRecordKey(incident.id),
    payload: { incidentId: incident.id, reportId: draft.reportId },
  });
}

/** Only an acknowledgement changes it while mutations are queued, so each retry sends the same. */
function getAcknowledgedVersion({ reportDrafts }: DepartmentServices, incidentId: string): number {
  return reportDrafts.getDraft(incidentId)?.version ?? INITIAL_REPORT_VERSION;
}

function cacheReport({ queryClient }: DepartmentServices, report: Report): void {
  const queryKey = reportKeys.detail(report.id);
  const previous = queryClient.getQueryData<Report>(queryKey);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, report);
  if (previous?.status !== report.status) {
    void queryClient.invalidateQueries({ queryKey: incidentKeys.all });
  }
}

export const reportSaveHandler: MutationHandler<'reportSave'> = {
  async send({ id, recordKey, payload }, department) {
    const { client, reportDrafts, syncQueue } = department;
    const { incidentId, reportId, content } = payload;
    const version = getAcknowledgedVersion(department, incidentId);

    if (version === INITIAL_REPORT_VERSION)
      await createReport(client, { id: reportId, incidentId });
    const report = await saveReport(client, reportId, { ...content, version });

    const draft = reportDrafts.getDraft(incidentId);
    const hasLaterSave = syncQueue.store
      .getState()
      .mutations.some(
        (other) => other.kind === 'reportSave' && other.recordKey === recordKey && other.id !== id,
      );
    if (draft)
      reportDrafts.setDraft(incidentId, {
        ...draft,
        version: report.version,
        isDirty: hasLaterSave,
      });
    cacheReport(department, report);
  },
};

export const reportSubmitHandler: MutationHandler<'reportSubmit'> = {
  async send({ payload: { incidentId, reportId } }, department) {
    const version = getAcknowledgedVersion(department, incidentId);
    cacheReport(department, await submitReport(department.client, reportId, version));
    department.reportDrafts.deleteDraft(incidentId);
  },
};
