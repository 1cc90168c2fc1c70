import { randomUUID } from 'node:crypto';

import type { Incident } from '@/api/schema';
import { buildPrefilledValues, type ReportFormValues } from '@/lib/report-form';
import type { DepartmentServices } from '@/services/department';
import { saveDraft } from '@/services/reports/report-queue';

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
