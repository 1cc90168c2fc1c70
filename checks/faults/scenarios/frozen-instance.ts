/** Freezes an instance inside a transaction. Like a host that loses power, it closes no socket. */

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { createAdmin } from '@dev/api-users';
import { waitUntil } from '@dev/scripts/wait-until';

import { createIncident } from '@/api/incidents';

import { createDeployment, startInstance } from '../../support/deployment';
import type { Environment } from '../../support/environment';
import { killProcess } from '../../support/processes';
import { queryNumber } from '../../support/sql';
import { connectMember, withRetries } from '../clients';
import { verifyIncidentNumbers } from '../invariants';
import { waitForLockWaiters, withLockedNumberSequence } from '../pools';

export async function checkFrozenInstance(environment: Environment) {
  const deployment = await createDeployment(environment, 'frozen_instance');
  const { databaseUrl } = deployment;
  const [frozen, other] = await Promise.all([startInstance(deployment), startInstance(deployment)]);
  const admin = await createAdmin(frozen);
  const body = { id: randomUUID(), type: 'fire', address: '1 Main Street' } as const;
  await createIncident(admin.client, { ...body, id: randomUUID() });

  const { firstAttempt } = await withLockedNumberSequence(databaseUrl, async () => {
    const firstAttempt = assert.rejects(createIncident(admin.client, body));
    await waitForLockWaiters(databaseUrl, 1);
    frozen.process.kill('SIGSTOP');
    return { firstAttempt };
  });

  // The frozen instance's transaction now holds the department's number sequence.
  const countIncidents = () => queryNumber(databaseUrl, 'SELECT COUNT(*) FROM incidents');
  const [writeDelayMs] = await Promise.all([
    waitUntil('the other instance opens the incident', async () => (await countIncidents()) === 2),
    createIncident(withRetries(connectMember(admin, other)), body),
    firstAttempt,
  ]);
  frozen.process.kill('SIGCONT');

  for (const instance of [frozen, other]) await killProcess(instance.process, 'SIGTERM');
  assert.equal(await countIncidents(), 2);
  await verifyIncidentNumbers(databaseUrl);
  return { writeDelayMs };
}
