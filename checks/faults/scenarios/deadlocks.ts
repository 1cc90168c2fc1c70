/** Causes real deadlocks under clients that do not retry, an import and its undo. */

import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { waitForImport } from '@dev/imports';
import type { Connection } from 'mysql2/promise';

import type { ApiClient } from '@/api/client';
import { commitImport, undoImport } from '@/api/imports';

import { createDeployment, startInstance } from '../../support/deployment';
import type { Environment } from '../../support/environment';
import { killProcess } from '../../support/processes';
import { queryNumber, withConnection } from '../../support/sql';
import { uploadIncidentFile } from '../imports';
import { verifyInvariants } from '../invariants';
import { verifyPools } from '../pools';
import { createWorkload } from '../workload';

const MIN_WRITE_COUNT = 500;
const IMPORT_ROW_COUNT = 1500;
const MIN_DEADLOCK_COUNT = 100;
const LOCK_DURATION_MS = 100;
const PAUSE_STEP_COUNT = 6;

/** The tables that requests lock before the acting member's row. */
const PARENT_TABLES = [
  'incident_number_sequences',
  'incidents',
  'apparatus',
  'occupancies',
  'media_cleanups',
  'imports',
];

export async function checkDeadlocks(environment: Environment) {
  const instance = await startInstance(await createDeployment(environment, 'deadlocks'));
  const { databaseUrl } = instance.options;
  const workload = await createWorkload(instance, {
    groupCount: 2,
    createClient: ({ client }) => withoutTimeout(client),
  });
  const { admin, ledger } = workload;
  const progress = { deadlockCount: 0, isImporting: true };
  const isFinished = () =>
    ledger.writeCount >= MIN_WRITE_COUNT && progress.deadlockCount >= MIN_DEADLOCK_COUNT;

  async function causeDeadlocks(connection: Connection) {
    const sql = "SELECT count FROM information_schema.innodb_metrics WHERE name = 'lock_deadlocks'";
    const initialCount = await queryNumber(databaseUrl, sql);
    // InnoDB rolls back a transaction that has changed a non-transactional table last.
    await connection.query('CREATE TABLE deadlock_priority (value INT) ENGINE = MyISAM');
    await connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED');
    for (let index = 0; progress.isImporting || !isFinished(); index++) {
      await lockInReverseOrder(connection);
      progress.deadlockCount = (await queryNumber(databaseUrl, sql)) - initialCount;
      // Without some long pauses, an import batch would deadlock on every attempt on a slow machine.
      await sleep(LOCK_DURATION_MS * 2 ** (index % PAUSE_STEP_COUNT));
    }
  }

  await Promise.all([
    importAndUndo(withoutTimeout(admin.client)).finally(() => (progress.isImporting = false)),
    workload.runUntil(isFinished),
    withConnection(databaseUrl, causeDeadlocks),
  ]);

  const { deadlockCount } = progress;
  await verifyInvariants(instance, workload);
  await verifyPools(instance, admin);
  await killProcess(instance.process);
  return { writeCount: ledger.writeCount, importRowCount: IMPORT_ROW_COUNT, deadlockCount };
}

/** On a slow machine, the waits that this scenario causes can exceed the app's timeout. */
function withoutTimeout(client: ApiClient): ApiClient {
  return {
    request: (method, route, parts, overrides) =>
      client.request(method, route, parts, { ...overrides, timeout: 0 }),
  };
}

async function lockInReverseOrder(connection: Connection) {
  await connection.beginTransaction();
  await connection.query('INSERT INTO deadlock_priority VALUES (1)');
  await connection.query('SELECT * FROM members FOR UPDATE');
  await sleep(LOCK_DURATION_MS);
  for (const table of PARENT_TABLES) {
    await connection.query(`SELECT 1 FROM ${table} FORCE INDEX (PRIMARY) FOR UPDATE`);
  }
  await connection.commit();
}

async function importAndUndo(client: ApiClient) {
  const { id } = await uploadIncidentFile(client, IMPORT_ROW_COUNT);
  await commitImport(client, id);
  const imported = await waitForImport(client, id);
  assert.deepEqual([imported.status, imported.createdCount], ['completed', IMPORT_ROW_COUNT]);

  await undoImport(client, id);
  const undone = await waitForImport(client, id);
  assert.deepEqual([undone.status, undone.deletedCount], ['undone', IMPORT_ROW_COUNT]);
}
