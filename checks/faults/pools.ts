/** Observes the server's connection pools from MySQL's side. */

import type { ApiMember } from '@dev/api-users';
import { waitUntil } from '@dev/scripts/wait-until';

import { createIncident } from '@/api/incidents';

import { type Instance, WORKER_COUNT } from '../support/deployment';
import { queryNumber, withConnection } from '../support/sql';
import { connectMember, withRetries } from './clients';

const CONNECTIONS_PER_WORKER = 10;
export const CONNECTIONS_PER_INSTANCE = WORKER_COUNT * CONNECTIONS_PER_WORKER;

/** Shorter than the session's `wait_timeout`, which would end an abandoned transaction. */
const TIMEOUT_MS = 10_000;

/** Runs `work` while every request that opens an incident has to wait for a row lock. */
export function withLockedNumberSequence<Result>(databaseUrl: URL, work: () => Promise<Result>) {
  return withConnection(databaseUrl, async (connection) => {
    await connection.beginTransaction();
    await connection.query('SELECT * FROM incident_number_sequences FOR UPDATE');
    return work();
  });
}

export function waitForLockWaiters(databaseUrl: URL, count: number) {
  const sql = 'SELECT COUNT(DISTINCT requesting_thread_id) FROM performance_schema.data_lock_waits';
  const hasCount = async () => (await queryNumber(databaseUrl, sql)) === count;
  return waitUntil(`${count} connections wait for a lock`, hasCount, TIMEOUT_MS);
}

/** Fails if a connection is inside a transaction, or if a pool has lost one of its slots. */
export async function verifyPools(instance: Instance, dispatcher: ApiMember) {
  const { databaseUrl } = instance.options;
  const sql = `SELECT COUNT(*) FROM performance_schema.events_transactions_current
               WHERE state = 'ACTIVE' AND autocommit = 'NO'`;
  const isIdle = async () => (await queryNumber(databaseUrl, sql)) === 0;
  await waitUntil('no connection is inside a transaction', isIdle, TIMEOUT_MS);

  // The server assigns connections to its workers in turn, so these requests fill every pool.
  const client = withRetries(connectMember(dispatcher, instance));
  const requests = await withLockedNumberSequence(databaseUrl, async () => {
    const requests = Array.from({ length: CONNECTIONS_PER_INSTANCE }, () =>
      createIncident(client, { type: 'other', address: '1 Main Street' }),
    );
    await waitForLockWaiters(databaseUrl, CONNECTIONS_PER_INSTANCE);
    return requests;
  });
  await Promise.all(requests);
}
