/**
 * Tries each input limit at its edge and far over it, on a server whose memory is capped. It needs
 * Linux, for `prlimit` and `/proc`.
 */

import { execFileSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { createAdmin } from '@dev/api-users';
import { readPeakMemoryBytes, resetPeakMemory } from '@dev/scripts/process-usage';
import { runScript } from '@dev/scripts/run-script';

import type { LimitCase } from './limits/cases';
import { CSV_CASES } from './limits/csv-cases';
import { IMAGE_CASES, MEDIA_QUOTA_BYTES } from './limits/image-cases';
import { JSON_CASES } from './limits/json-cases';
import { RATE_CASES } from './limits/rate-cases';
import { MIB } from './limits/requests';
import { WORKBOOK_CASES } from './limits/workbook-cases';
import { type CheckedServer, runWithServer } from './server';

/** An allocation past this aborts the server. */
const MEMORY_CAP_MIB = 1024;

const CASES = [...JSON_CASES, ...RATE_CASES, ...IMAGE_CASES, ...WORKBOOK_CASES, ...CSV_CASES];

const { values: options } = parseArgs({
  options: { binary: { type: 'string' }, filter: { type: 'string', default: '' } },
});

/** Prints one line, and returns whether the response is the expected one. */
async function runCase(server: CheckedServer, { name, expected, sendRequest }: LimitCase) {
  const admin = await createAdmin(server);
  await resetPeakMemory(server.pid);
  const { status, text, durationMs } = await sendRequest(admin).catch(async (error: Error) => {
    for await (const line of server.readLogLines()) console.error(line);
    throw new Error(`${name}: ${error.message}`);
  });
  const peakMib = Math.round((await readPeakMemoryBytes(server.pid)) / MIB);
  console.log(
    `${status} ${`${durationMs} ms`.padStart(9)} ${`${peakMib} MiB`.padStart(8)}  ${name}`,
  );

  const isExpected = status === expected.status && text.includes(expected.text ?? '');
  if (!isExpected)
    console.error(`  expected ${JSON.stringify(expected)}, received ${text.slice(0, 300)}`);
  return isExpected;
}

async function checkLimits(server: CheckedServer) {
  execFileSync('prlimit', [`--pid=${server.pid}`, `--data=${MEMORY_CAP_MIB * MIB}`, '--core=0']);
  const cases = CASES.filter(({ name }) => new RegExp(options.filter).test(name));
  let failureCount = 0;
  for (const limitCase of cases) {
    if (!(await runCase(server, limitCase))) failureCount++;
  }
  if (failureCount > 0) throw new Error(`${failureCount} of ${cases.length} cases failed`);
  console.log(`${cases.length} cases passed with memory capped at ${MEMORY_CAP_MIB} MiB`);
}

const variables = {
  MEDIA_QUOTA_BYTES: `${MEDIA_QUOTA_BYTES}`,
  TRUSTED_PROXIES: '127.0.0.1',
  // `prlimit` would otherwise count the 1 GiB of address space that mimalloc reserves at start-up.
  MIMALLOC_ARENA_EAGER_COMMIT: '0',
};
runScript(() => runWithServer({ binaryPath: options.binary, variables }, checkLimits));
