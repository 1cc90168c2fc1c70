/** Kills the instance that runs an import, then MySQL, and finishes the import each time. */

import assert from 'node:assert/strict';

import { createAdmin } from '@dev/api-users';
import { waitForImport } from '@dev/imports';
import { waitUntil } from '@dev/scripts/wait-until';

import { commitImport } from '@/api/imports';

import { createDeployment, startInstance } from '../../support/deployment';
import type { Environment } from '../../support/environment';
import { killProcess } from '../../support/processes';
import { queryNumber } from '../../support/sql';
import { connectMember, withRetries } from '../clients';
import { uploadIncidentFile } from '../imports';
import { verifyIncidentNumbers } from '../invariants';

const ROW_COUNT = 10_000;

export async function checkInterruptedImport(environment: Environment) {
  const deployment = await createDeployment(environment, 'interrupted_import');
  const { databaseUrl } = deployment;
  const [first, second] = await Promise.all([startInstance(deployment), startInstance(deployment)]);
  const admin = await createAdmin(first);
  const secondClient = withRetries(connectMember(admin, second));
  const { id } = await uploadIncidentFile(admin.client, ROW_COUNT);
  const countIncidents = () => queryNumber(databaseUrl, 'SELECT COUNT(*) FROM incidents');

  /** Returns the number of incidents that the failed import has created. */
  async function interruptAfterNextBatch(injectFault: () => Promise<void>) {
    const initialCount = await countIncidents();
    await waitUntil('a batch is committed', async () => (await countIncidents()) > initialCount);
    await injectFault();
    const { status, createdCount } = await waitForImport(secondClient, id);
    assert.deepEqual([status, createdCount], ['failed', await countIncidents()]);
    return createdCount;
  }

  await commitImport(admin.client, id);
  const countAtInstanceKill = await interruptAfterNextBatch(() => killProcess(first.process));
  await commitImport(secondClient, id);
  const countAtMysqlKill = await interruptAfterNextBatch(async () => {
    await killProcess(environment.mysql.process);
    await environment.mysql.restartProcess();
  });
  await commitImport(secondClient, id);

  const { status, createdCount } = await waitForImport(secondClient, id);
  const sql = 'SELECT COUNT(DISTINCT external_number) FROM incidents';
  assert.deepEqual(
    [status, createdCount, await countIncidents(), await queryNumber(databaseUrl, sql)],
    ['completed', ROW_COUNT, ROW_COUNT, ROW_COUNT],
  );
  await verifyIncidentNumbers(databaseUrl);
  await killProcess(second.process);
  return { rowCount: ROW_COUNT, countAtInstanceKill, countAtMysqlKill };
}
