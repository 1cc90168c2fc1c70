/** Kills instances and MySQL during migrations, and compares the schema with a reference one. */

import assert from 'node:assert/strict';

import { createAdmin } from '@dev/api-users';
import { waitUntil } from '@dev/scripts/wait-until';

import { createDeployment, spawnInstance, startInstance } from '../../support/deployment';
import type { Environment } from '../../support/environment';
import { killProcess } from '../../support/processes';
import { queryLines, queryNumber, readSchema } from '../../support/sql';

const KILL_COUNT = 6;

export async function checkInterruptedMigrations(environment: Environment) {
  const { mysql } = environment;
  const reference = await startInstance(await createDeployment(environment, 'reference_schema'));
  const expectedSchema = await readSchema(reference.options.databaseUrl);

  const deployment = await createDeployment(environment, 'interrupted_migrations');
  const { databaseUrl } = deployment;
  const countTables = async () => (await queryLines(databaseUrl, 'SHOW TABLES')).length;
  let partialMigrationCount = 0;
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    const tableCount = Math.min((await countTables()) + 2, expectedSchema.length);
    const instances = await Promise.all([spawnInstance(deployment), spawnInstance(deployment)]);
    await waitUntil(`${tableCount} tables exist`, async () => (await countTables()) >= tableCount);

    const processes = instances.map((instance) => instance.process);
    const isMysqlKilled = killIndex % 3 === 0;
    if (isMysqlKilled) processes.push(mysql.process);
    await Promise.all(processes.map((child) => killProcess(child)));
    if (isMysqlKilled) await mysql.restartProcess();

    const sql = 'SELECT COUNT(*) FROM _sqlx_migrations WHERE NOT success';
    partialMigrationCount += await queryNumber(databaseUrl, sql);
  }
  assert.ok(partialMigrationCount > 0, 'no kill left a migration partly applied');

  const instances = await Promise.all([startInstance(deployment), startInstance(deployment)]);
  assert.deepEqual(await readSchema(databaseUrl), expectedSchema);
  for (const instance of instances) await createAdmin(instance);
  for (const instance of [reference, ...instances]) await killProcess(instance.process);
  return { killCount: KILL_COUNT, partialMigrationCount, tableCount: expectedSchema.length };
}
