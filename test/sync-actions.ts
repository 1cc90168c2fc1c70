import { randomUUID } from 'node:crypto';

import type { Incident } from '@/api/schema';
import { buildPrefilledValues } from '@/lib/report-form';
import type { DepartmentServices } from '@/services/department';
import { enqueueReportSave } from '@/services/reports/report-sync';
import { INITIAL_REPORT_VERSION } from '@/stores/report-drafts';

/** Stores a draft and queues its save, as the report editor does on each edit. */
export function saveNarrative(
  department: DepartmentServices,
  incident: Incident,
  narrative: string,
  debounceMs = 0,
) {
  const draft = {
    reportId: randomUUID(),
    version: INITIAL_REPORT_VERSION,
    ...department.reportDrafts.getDraft(incident.id),
    values: { ...buildPrefilledValues(incident, []), narrative },
    isDirty: true,
  };
  department.reportDrafts.setDraft(incident.id, draft);
  enqueueReportSave(department, incident, draft, debounceMs);
}
