/** What must hold after any fault, once every write is acknowledged. */

import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import type { ApiClient } from '@/api/client';
import { fetchIncidents } from '@/api/incidents';
import { fetchAllPages } from '@/api/pagination';
import { fetchStatistics } from '@/api/statistics';
import { DAY_MS, toZonedDate } from '@/lib/instants';

import type { Deployment, Instance } from '../support/deployment';
import { listFiles } from '../support/files';
import { queryLines, queryNumber } from '../support/sql';
import { connectMember } from './clients';
import type { Workload } from './workload';
import { STREET_NAME } from './writer';

export async function verifyInvariants(
  instance: Instance,
  { admin, ledger }: Workload,
  { databaseUrl, mediaDirectory }: Deployment = instance.options,
) {
  await ledger.verifyRows(databaseUrl);
  await verifyIncidentNumbers(databaseUrl);
  await verifyResponderCounts(databaseUrl);
  await verifyDerivedCounts(databaseUrl, connectMember(admin, instance));
  await verifyMediaFiles(databaseUrl, mediaDirectory);
}

export async function verifyIncidentNumbers(databaseUrl: URL) {
  const years = await queryLines(
    databaseUrl,
    `SELECT number_year, last_sequence, COUNT(id) AS incident_count
     FROM incident_number_sequences LEFT JOIN incidents USING (department_id, number_year)
     GROUP BY department_id, number_year, last_sequence
     HAVING incident_count <> last_sequence OR COUNT(DISTINCT number_sequence) <> last_sequence
         OR MIN(number_sequence) <> 1 OR MAX(number_sequence) <> last_sequence`,
  );
  assert.ok(years.length === 0, `gap or duplicate in (year, last number, count): ${years}`);
}

async function verifyResponderCounts(databaseUrl: URL) {
  const ids = await queryLines(
    databaseUrl,
    `WITH entries AS (
       SELECT incident_id, state, ROW_NUMBER() OVER
         (PARTITION BY incident_id, member_id ORDER BY timeline_index DESC) AS recency
       FROM responder_statuses)
     SELECT id FROM incidents LEFT JOIN entries ON incident_id = id AND recency = 1
     GROUP BY id, responding_count, on_scene_count, total_responded
     HAVING responding_count <> SUM(state <=> 'responding')
         OR on_scene_count <> SUM(state <=> 'on_scene') OR total_responded <> COUNT(state)`,
  );
  assert.ok(ids.length === 0, `responder counts differ from the timeline of incidents ${ids}`);
}

/** Statistics and search read tables of their own, which must agree with the records. */
async function verifyDerivedCounts(databaseUrl: URL, client: ApiClient) {
  const expectedCount = await queryNumber(
    databaseUrl,
    'SELECT COUNT(*) FROM incidents WHERE NOT is_imported',
  );
  const statistics = await fetchStatistics(client, {
    from: toZonedDate(Date.now() - DAY_MS, 'UTC'),
    to: toZonedDate(Date.now(), 'UTC'),
  });
  const matches = await fetchAllPages((page) =>
    fetchIncidents(client, { search: STREET_NAME, ...page }),
  );
  assert.deepEqual(
    {
      statistics: statistics.incidentCount,
      responseTimes: statistics.responseTime.count,
      search: matches.length,
    },
    { statistics: expectedCount, responseTimes: expectedCount, search: expectedCount },
  );
}

export function listImageRows(databaseUrl: URL): Promise<string[]> {
  return queryLines(databaseUrl, 'SELECT media_key, byte_count FROM media ORDER BY media_key');
}

/** Returns the key and the total size of each image's files, in the form of `listImageRows`. */
export function listStoredImages(mediaDirectory: string): string[] {
  const byteCountsByKey = new Map<string, number>();
  for (const file of listFiles(mediaDirectory).filter((file) => !file.startsWith('imports'))) {
    const key = path.basename(file, '.jpg').replace('-thumbnail', '').replaceAll('-', '');
    const { size } = statSync(path.join(mediaDirectory, file));
    byteCountsByKey.set(key, (byteCountsByKey.get(key) ?? 0) + size);
  }
  return [...byteCountsByKey].map((entry) => entry.join(' ')).sort();
}

async function verifyMediaFiles(databaseUrl: URL, mediaDirectory: string) {
  assert.deepEqual(
    listStoredImages(mediaDirectory),
    await listImageRows(databaseUrl),
    'the files in MEDIA_DIRECTORY differ from the media rows',
  );
  assert.deepEqual(
    await queryLines(databaseUrl, 'SELECT SUM(byte_count) FROM media_usage'),
    await queryLines(databaseUrl, 'SELECT SUM(byte_count) FROM media'),
    'media_usage differs from the sum of the media rows',
  );
}
