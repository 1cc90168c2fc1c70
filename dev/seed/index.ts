/** A demo department, created through the API and backdated in SQL. All of its data is invented. */

import { hasErrorCode } from '@/lib/errors';

import { unpooledHttpAdapter } from '../http-adapter';
import { seedAssignments, seedFleet } from './apparatus';
import { backdateRecords } from './backdate';
import { seedCertifications } from './certifications';
import { seedDepartment } from './department';
import { seedImports } from './imports';
import { seedIncidentHistory } from './incident-history';
import { seedIncidents } from './incidents';
import { seedMemberRecords } from './members';
import { seedOccupancies } from './occupancies';
import { seedPings } from './pings';
import { seedReports } from './reports';
import { seedTraining } from './training';

/**
 * Does nothing when the demo admin already has an account. Without `hasHistory` it creates only
 * the incidents of the last ten days, which is much faster.
 */
export async function seedDemoDepartment(
  serverUrl: string,
  databaseUrl: URL,
  { hasHistory = true } = {},
): Promise<void> {
  const department = await seedDepartment({ serverUrl, httpAdapter: unpooledHttpAdapter }).catch(
    (error: unknown) => {
      if (!hasErrorCode(error, 'email_taken')) throw error;
    },
  );
  if (!department) return;

  await seedTraining(department);
  await seedCertifications(department);
  await seedOccupancies(department);
  const fleet = await seedFleet(department);
  // Incident numbers follow creation order, so the history precedes the recent incidents.
  if (hasHistory) await seedIncidentHistory(department, fleet);
  const incidents = await seedIncidents(department, hasHistory);
  await seedAssignments(department, fleet, incidents);
  await seedReports(department, incidents);
  await seedPings(department, incidents);
  await seedMemberRecords(department);
  await seedImports(department);
  await backdateRecords(department, databaseUrl);
}
