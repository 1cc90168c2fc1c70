/** Creates reports through the API, on the fake server or the real one. */

import type { ApiMember } from '@dev/api-users';

import { createReport, saveReport, submitReport } from '@/api/reports';
import type { SaveReportRequest } from '@/api/schema';

export const NARRATIVE = 'Mattress fire in the rear bedroom, put out with one line.';

export async function addDraftReport(
  { client }: ApiMember,
  incidentId: string,
  overrides: Partial<SaveReportRequest> = {},
) {
  const { id, version } = await createReport(client, { incidentId });
  return saveReport(client, id, { version, narrative: NARRATIVE, ...overrides });
}

export async function addSubmittedReport(
  author: ApiMember,
  incidentId: string,
  overrides: Partial<SaveReportRequest> = {},
) {
  const { id, version } = await addDraftReport(author, incidentId, overrides);
  return submitReport(author.client, id, version);
}
