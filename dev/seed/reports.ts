import { createReport, saveReport, submitReport } from '@/api/reports';
import { buildDraftContent, buildPrefilledValues } from '@/lib/report-form';

import type { DemoDepartment } from './department';
import type { DemoIncidents } from './incidents';

const UNREPORTED_INCIDENT_COUNT = 2;

export async function seedReports(_department: DemoDepartment, { closed }: DemoIncidents) {
  for (const { incident, scenario, author } of closed.slice(0, -UNREPORTED_INCIDENT_COUNT)) {
    const { id, version } = await createReport(author.client, { incidentId: incident.id });
    const prefilled = buildDraftContent(buildPrefilledValues(incident, incident.timeline));
    const saved = await saveReport(author.client, id, { ...prefilled, ...scenario, version });
    await submitReport(author.client, id, saved.version);
  }
}
