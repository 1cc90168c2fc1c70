/**
 * Drives every operation of `server/openapi.json` with generated requests, and validates each
 * response. The departments run their rounds concurrently. `--quick` runs a sample of one round.
 */

import { parseArgs } from 'node:util';

import { runScript } from '@dev/scripts/run-script';

import { findLogLeaks } from './log-leaks';
import { Fuzzer } from './schema/fuzzer';
import { Results } from './schema/results';
import { findMailFaults } from './schema/text-safety';
import { type CheckedServer, runWithServer } from './server';

/** An import, an export, a mail or a pooled connection can fail without a 5xx. */
const FAILURE_LOG_LINE = /"level":"ERROR"|while testing the connection/;

const QUICK_VARIANT_COUNT = 1;

const { values: options } = parseArgs({
  options: {
    departments: { type: 'string', default: '4' },
    rounds: { type: 'string', default: '2' },
    seed: { type: 'string', default: '1' },
    quick: { type: 'boolean' },
    binary: { type: 'string' },
  },
});

async function sendRequests(server: CheckedServer, results: Results) {
  const departmentCount = Number(options.departments);
  const createFuzzer = (index: number) =>
    Fuzzer.create(server, results, Number(options.seed) * departmentCount + index);
  if (options.quick) return (await createFuzzer(0)).runRound(QUICK_VARIANT_COUNT);

  const runs = Array.from({ length: departmentCount }, async (_, index) => {
    const fuzzer = await createFuzzer(index);
    for (let round = 0; round < Number(options.rounds); round++) await fuzzer.runRound();
  });
  await Promise.all(runs);
}

async function checkSchema(server: CheckedServer) {
  const results = new Results();
  await sendRequests(server, results);

  const { messages } = server.smtpServer;
  const faults = [...results.listFaults(), ...messages.flatMap(findMailFaults)];
  let lineCount = 0;
  for await (const line of server.readLogLines()) {
    lineCount++;
    faults.push(...findLogLeaks(line));
    if (FAILURE_LOG_LINE.test(line)) faults.push(line);
  }

  console.log(results.formatSummary());
  console.log(`${messages.length} mails and ${lineCount} log lines were checked`);
  if (faults.length > 0) throw new Error(`${faults.length} faults:\n${faults.join('\n')}`);
}

// At the debug level SQLx logs the text of every statement, as it does for a slow one by default.
const variables = { RUST_LOG: options.quick ? 'info' : 'debug' };
runScript(() => runWithServer({ binaryPath: options.binary, variables }, checkSchema));
