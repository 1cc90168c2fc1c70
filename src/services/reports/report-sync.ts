/** Sends a report's queued mutations. A save or submission has the version of the draft's `base`. */

import { createReport, discardReport, fetchReport, saveReport, submitReport } from '@/api/reports';
import type { Report } from '@/api/schema';
import { ApiError, hasErrorCode, ignoreNotFound, isRejection } from '@/lib/errors';
import { hasSameContent } from '@/lib/report-conflicts';
import {
  buildDraftContent,
  buildStorableValues,
  buildStoredValues,
  isStorable,
  type ReportFormValues,
} from '@/lib/report-form';
import type { DepartmentServices } from '@/services/department';
import { incidentKeys } from '@/services/incidents/incident-cache';
import type { MutationHandler } from '@/services/sync/mutation-handlers';
import type { ReportDraft } from '@/stores/report-drafts';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { cacheReport, countCreatedReport, invalidateReportState } from './report-cache';

const INITIAL_REPORT_VERSION = 1;

export function recordRejection(department: DepartmentServices, reportId: string, error: ApiError) {
  const rejection = { code: error.code, fieldErrors: error.fieldErrors };
  department.reportDrafts.updateDraft(reportId, () => ({ rejection, isDirty: true }));
  void department.queryClient.invalidateQueries({ queryKey: incidentKeys.all });
}

/** Runs `send`, unless the draft was discarded or its submission was already acknowledged. */
async function sendDraft(
  department: DepartmentServices,
  reportId: string,
  send: (draft: ReportDraft, base: Report) => Promise<void>,
) {
  // The member can also discard the draft during any of its requests.
  const findDraft = () => department.reportDrafts.findDraftByReportId(reportId);
  const draft = findDraft();
  if (!draft) return;
  try {
    const base = draft.base ?? (await createBase(department, draft));
    if (findDraft()) await send(draft, base);
  } catch (error) {
    if (!findDraft()) return;
    if (isRejection(error)) recordRejection(department, reportId, error);
    throw error;
  }
}

async function createBase(department: DepartmentServices, draft: ReportDraft) {
  const { client, queryClient, reportDrafts } = department;
  const base = await createReport(client, { id: draft.reportId, incidentId: draft.incident.id });
  // A repeated request returns the stored report, which an admin may have edited since.
  if (base.version !== INITIAL_REPORT_VERSION) {
    const detail = `report ${base.id} reached version ${base.version} before its first save`;
    throw new ApiError({ status: 409, code: 'version_conflict', detail });
  }
  if (reportDrafts.findDraftByReportId(base.id)) countCreatedReport(queryClient, draft);
  reportDrafts.updateDraft(base.id, () => ({ base }));
  return base;
}

/**
 * A new status or author also increments the version. This returns the current report if `error`
 * is a version conflict and its content is one of `knownValues`, and rethrows `error` otherwise.
 */
export async function resolveFalseConflict(
  { client }: DepartmentServices,
  error: unknown,
  reportId: string,
  knownValues: ReportFormValues[],
): Promise<Report> {
  if (!hasErrorCode(error, 'version_conflict')) throw error;
  const current = await fetchReport(client, reportId);
  if (knownValues.some((values) => hasSameContent(values, buildStoredValues(current)))) {
    return current;
  }
  throw error;
}

export const reportSaveHandler: MutationHandler<'reportSave'> = {
  isReady: ({ payload }, { mediaUploads }) => mediaUploads.areUploaded(payload.values.photoKeys),

  send: ({ payload }, department) =>
    sendDraft(department, payload.reportId, async (draft, base) => {
      const { client, queryClient, reportDrafts } = department;
      const baseValues = buildStoredValues(base);
      const values = buildStorableValues(payload.values, baseValues);
      const earlierValues = draft.unacknowledgedValues.filter(
        (other) => !hasSameContent(other, values),
      );
      const saveVersion = ({ id, version }: Report) =>
        saveReport(client, id, { ...buildDraftContent(values), version });

      reportDrafts.updateDraft(base.id, () => ({
        unacknowledgedValues: [...earlierValues, values],
      }));
      const report = await saveVersion(base).catch((error: unknown) =>
        resolveFalseConflict(department, error, base.id, [baseValues, ...earlierValues]).then(
          saveVersion,
        ),
      );
      // A discard during the request has deleted the report that this response describes.
      if (!reportDrafts.findDraftByReportId(base.id)) return;

      reportDrafts.updateDraft(base.id, (latest) => ({
        base: report,
        unacknowledgedValues: [],
        isDirty: !isStorable(latest.values) || !hasSameContent(latest.values, values),
      }));
      cacheReport(queryClient, report);
    }),
};

function wasSubmittedSince(base: Report, current: Report): boolean {
  return (
    current.status !== base.status ||
    current.returnedAt !== base.returnedAt ||
    current.revisionCount !== base.revisionCount
  );
}

export const reportSubmitHandler: MutationHandler<'reportSubmit'> = {
  send: ({ payload }, department) =>
    sendDraft(department, payload.reportId, async ({ incident }, base) => {
      const { client, queryClient, reportDrafts } = department;
      const submitVersion = ({ id, version }: Report) => submitReport(client, id, version);

      const report = await submitVersion(base).catch(async (error: unknown) => {
        const knownValues = [buildStoredValues(base)];
        const current = await resolveFalseConflict(department, error, base.id, knownValues);
        // After a lost response, an admin may have returned the report. It must stay returned.
        return wasSubmittedSince(base, current) ? current : submitVersion(current);
      });

      cacheReport(queryClient, report);
      // The member can cancel a submission that is in flight, and edit again.
      if (!reportDrafts.getDraft(incident.id)?.isDirty) reportDrafts.deleteDraft(incident.id);
      showToast(t('reports.submitted', { number: incident.number }));
    }),
};

/** Deletes the empty report that a discarded draft's create request may have left. */
export const reportDiscardHandler: MutationHandler<'reportDiscard'> = {
  async send({ payload }, { client, queryClient }) {
    await ignoreNotFound(discardReport(client, payload.reportId, INITIAL_REPORT_VERSION));
    invalidateReportState(queryClient);
  },
};
