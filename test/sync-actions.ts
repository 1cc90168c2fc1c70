import { randomUUID } from 'node:crypto';

import type { ApiMember } from '@dev/api-users';

import { fetchIncident } from '@/api/incidents';
import { fetchReport } from '@/api/reports';
import type { Incident } from '@/api/schema';
import { buildPrefilledValues, type ReportFormValues } from '@/lib/report-form';
import type { DepartmentServices } from '@/services/department';
import { saveDraft } from '@/services/reports/report-queue';

import { advanceTime } from './render-app';

/** Covers the autosave's debounce and the queue's first retries. */
export const SYNC_DURATION_MS = 5000;

/** Stores an edit of a report and queues it, as the report editor does. */
export function editReport(
  department: DepartmentServices,
  incident: Incident,
  values: Partial<ReportFormValues>,
  enqueueDraft = saveDraft,
) {
  enqueueDraft(department, {
    incident,
    reportId: randomUUID(),
    base: undefined,
    unacknowledgedValues: [],
    ...department.reportDrafts.getDraft(incident.id),
    values: { ...buildPrefilledValues(incident, []), ...values },
    isDirty: true,
  });
}

/** Lets the queue send, and then returns the server's report of the incident, or null. */
export async function fetchReportAfterSync({ client }: ApiMember, incidentId: string) {
  await advanceTime(SYNC_DURATION_MS);
  const { report } = await fetchIncident(client, incidentId);
  return report && fetchReport(client, report.id);
}
