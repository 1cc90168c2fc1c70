/** Usage: npm run check:restore -- [--binary PATH] */

import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';

import { createDatabase, dropDatabase } from '@dev/scripts/database';
import { runScript } from '@dev/scripts/run-script';
import { seedDemoDepartment } from '@dev/seed';

import { createIncident } from '@/api/incidents';

import { listImageRows, listStoredImages, verifyIncidentNumbers } from '../faults/invariants';
import { createWorkload, type Workload } from '../faults/workload';
import {
  createDeployment,
  type Instance,
  restartInstance,
  startInstance,
} from '../support/deployment';
import { type Environment, withEnvironment } from '../support/environment';
import { killProcess } from '../support/processes';
import { queryLines, withConnection } from '../support/sql';
import { readCodeBlock } from './documented-commands';
import { readSnapshot } from './snapshot';

// The values in the documented SQL.
const DATABASE_NAME = 'watchdesk';
const ACCOUNT = { username: 'watchdesk', password: 'replace-this-password' };

/** Starts an instance with the documented account, which has no global privilege. */
async function startDocumentedInstance(environment: Environment): Promise<Instance> {
  await withConnection(environment.mysql.url, async (connection) => {
    for (const statement of readCodeBlock('Database').split('\n'))
      await connection.query(statement);
  });
  const deployment = await createDeployment(environment, DATABASE_NAME);
  Object.assign(deployment.databaseUrl, ACCOUNT);
  return startInstance(deployment);
}

/** Returns a function that runs the script under `heading` on the backup `backupName`. */
async function createScriptRunner({ directory, mysql }: Environment, instance: Instance) {
  const { hostname, port, username, password } = instance.options.databaseUrl;
  const optionFile = path.join(directory, 'client.cnf');
  const options = [`host=${hostname}`, `port=${port}`, `user=${username}`, `password=${password}`];
  await writeFile(optionFile, ['[client]', ...options].join('\n'));

  return (heading: 'Backup' | 'Restore', backupName: string) => {
    const env = {
      ...process.env,
      // A login path in the user's home directory would override the option file.
      HOME: directory,
      PATH: [path.dirname(mysql.binaryPath), process.env.PATH].join(path.delimiter),
      DATABASE: DATABASE_NAME,
      MEDIA_DIRECTORY: instance.options.mediaDirectory,
      BACKUP: path.join(directory, backupName),
      OPTION_FILE: optionFile,
    };
    return promisify(execFile)('sh', ['-c', readCodeBlock(heading)], { env });
  };
}

type ScriptRunner = Awaited<ReturnType<typeof createScriptRunner>>;

async function destroyData({ process, options }: Instance) {
  await killProcess(process);
  await dropDatabase(options.databaseUrl);
  await createDatabase(options.databaseUrl);
  await rm(options.mediaDirectory, { recursive: true });
}

/** A backup of an idle server restores every row and file, and no ping. */
async function checkIdleBackup(instance: Instance, workload: Workload, runSection: ScriptRunner) {
  const original = await readSnapshot(instance.options);
  const pingCount = original.rowsByTable.location_pings?.length;
  assert.ok(pingCount, 'the demo department must have pings');

  await runSection('Backup', 'idle-backup');
  await destroyData(instance);
  await runSection('Restore', 'idle-backup');

  const restored = await readSnapshot(instance.options);
  const rowsByTable = { ...original.rowsByTable, location_pings: [] };
  assert.deepEqual(restored, { ...original, rowsByTable });
  await restartInstance(instance);
  await createIncident(workload.admin.client, { type: 'fire', address: '1 Main Street' });
  await verifyIncidentNumbers(instance.options.databaseUrl);

  return {
    tableCount: Object.keys(rowsByTable).length,
    rowCount: Object.values(rowsByTable).flat().length,
    fileCount: restored.files.length,
    omittedPingCount: pingCount,
  };
}

/** A backup during writes restores one point in time, with the files of each of its images. */
async function checkBusyBackup(instance: Instance, workload: Workload, runSection: ScriptRunner) {
  const { databaseUrl, mediaDirectory } = instance.options;
  const initialWriteCount = workload.ledger.writeCount;
  let isBackedUp = false;
  await Promise.all([
    workload.runUntil(() => isBackedUp),
    runSection('Backup', 'busy-backup').finally(() => (isBackedUp = true)),
  ]);
  await destroyData(instance);
  await runSection('Restore', 'busy-backup');

  await verifyIncidentNumbers(databaseUrl);
  assert.deepEqual(
    await queryLines(databaseUrl, 'SELECT id FROM incidents WHERE NOT is_imported ORDER BY 1'),
    await queryLines(
      databaseUrl,
      "SELECT entity_id FROM activity_entries WHERE action = 'incident_opened' ORDER BY 1",
    ),
  );
  const storedImages = new Set(listStoredImages(mediaDirectory));
  const imageRows = await listImageRows(databaseUrl);
  assert.deepEqual(
    imageRows.filter((row) => !storedImages.has(row)),
    [],
  );
  return {
    writeCount: workload.ledger.writeCount - initialWriteCount,
    imageCount: imageRows.length,
  };
}

runScript(async () => {
  const { values } = parseArgs({ options: { binary: { type: 'string' } } });
  await withEnvironment(async (environment) => {
    const instance = await startDocumentedInstance(environment);
    await seedDemoDepartment(instance.serverUrl, instance.options.databaseUrl);
    const workload = await createWorkload(instance, { groupCount: 2 });
    const notes = `Quotes ' ", a backslash \\, a NUL \0 and 🚒`;
    await createIncident(workload.admin.client, { type: 'fire', address: 'Größe 1', notes });

    const runSection = await createScriptRunner(environment, instance);
    console.log(
      'Identical after a restore:',
      await checkIdleBackup(instance, workload, runSection),
    );
    console.log('Consistent during writes:', await checkBusyBackup(instance, workload, runSection));
  }, values.binary);
});
