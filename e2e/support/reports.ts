import type { ApiMember } from '@dev/api-users';
import { expect } from '@playwright/test';

import { fetchIncident } from '@/api/incidents';
import type { Incident } from '@/api/schema';

/** Waits for the server, because the app shows a queued change before it has sent it. */
export function waitForReportStatus(
  { client }: ApiMember,
  incidentId: string,
  reportStatus: Incident['reportStatus'],
) {
  return expect.poll(() => fetchIncident(client, incidentId)).toMatchObject({ reportStatus });
}
