/** Measures the responses while MySQL is killed or frozen, and after it returns. */

import assert from 'node:assert/strict';

import { createAdmin } from '@dev/api-users';
import { waitUntil } from '@dev/scripts/wait-until';

import type { ApiClient } from '@/api/client';
import { createIncident, fetchIncidents } from '@/api/incidents';

import { createDeployment, isHealthy, startInstance } from '../../support/deployment';
import type { Environment } from '../../support/environment';
import { killProcess } from '../../support/processes';
import { verifyIncidentNumbers } from '../invariants';
import { verifyPools } from '../pools';

const CONCURRENT_REQUEST_COUNT = 50;

/** Less than the pool's acquire timeout, which would also end in 503. */
const MAX_RESPONSE_MS = 4000;

function sendRequests(client: ApiClient): Promise<unknown>[] {
  return Array.from({ length: CONCURRENT_REQUEST_COUNT }, (_, index) =>
    index % 2 === 0
      ? fetchIncidents(client, { status: 'open,active' })
      : createIncident(client, { type: 'fire', address: '1 Main Street' }),
  );
}

/** Returns the milliseconds until every request has been answered with 503. */
async function measureRejections(client: ApiClient): Promise<number> {
  const startTime = performance.now();
  await Promise.all(
    sendRequests(client).map((request) => assert.rejects(request, { status: 503 })),
  );
  const durationMs = Math.round(performance.now() - startTime);
  assert.ok(durationMs < MAX_RESPONSE_MS, `503 took ${durationMs} ms, over ${MAX_RESPONSE_MS}`);
  return durationMs;
}

export async function checkDatabaseOutages(environment: Environment) {
  const { mysql } = environment;
  const instance = await startInstance(await createDeployment(environment, 'outages'));
  const admin = await createAdmin(instance);
  await Promise.all(sendRequests(admin.client));

  async function measureOutage(beginOutage: () => unknown, endOutage: () => unknown) {
    await beginOutage();
    const firstRejectionsMs = await measureRejections(admin.client);
    const laterRejectionsMs = await measureRejections(admin.client);

    await endOutage();
    const recoveryMs = await waitUntil('the instance recovers', () => isHealthy(instance));
    // These clients do not retry, so a stale pooled connection fails the check.
    await Promise.all(sendRequests(admin.client));
    await verifyPools(instance, admin);
    return { firstRejectionsMs, laterRejectionsMs, recoveryMs };
  }

  const killed = await measureOutage(() => killProcess(mysql.process), mysql.restartProcess);
  const frozen = await measureOutage(
    () => mysql.process.kill('SIGSTOP'),
    () => mysql.process.kill('SIGCONT'),
  );

  await verifyIncidentNumbers(instance.options.databaseUrl);
  await killProcess(instance.process);
  return { concurrentRequestCount: CONCURRENT_REQUEST_COUNT, killed, frozen };
}
