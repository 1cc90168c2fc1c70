/**
 * Drives every operation of `server/openapi.json` with generated requests, and validates each
 * response. It runs whole rounds until it has sent `--requests`, or with `--quick` a sample of one.
 */

import { parseArgs } from 'node:util';

import { runScript } from '@dev/scripts/run-script';

import { findLogLeaks } from './log-leaks';
import { Fuzzer } from './schema/fuzzer';
import { findMailFaults } from './schema/text-safety';
import { type CheckedServer, runWithServer } from './server';

/** An import, an export, a mail or a pooled connection can fail without a 5xx. */
const FAILURE_LOG_LINE = /"level":"ERROR"|"target":"sqlx_core::pool::connection"/;

const QUICK_VARIANT_COUNT = 1;

const { values: options } = parseArgs({
  options: {
    requests: { type: 'string', default: '20000' },
    seed: { type: 'string', default: '1' },
    quick: { type: 'boolean' },
    binary: { type: 'string' },
  },
});

async function checkSchema(server: CheckedServer) {
  const fuzzer = await Fuzzer.create(server, Number(options.seed));
  if (options.quick) {
    await fuzzer.runRound(QUICK_VARIANT_COUNT);
  } else {
    while (fuzzer.results.requestCount < Number(options.requests)) await fuzzer.runRound();
  }

  const { messages } = server.smtpServer;
  const faults = [...fuzzer.results.listFaults(), ...messages.flatMap(findMailFaults)];
  let lineCount = 0;
  for await (const line of server.readLogLines()) {
    lineCount++;
    faults.push(...findLogLeaks(line));
    if (FAILURE_LOG_LINE.test(line)) faults.push(line);
  }

  console.log(fuzzer.results.formatSummary());
  console.log(`${messages.length} mails and ${lineCount} log lines were checked`);
  if (faults.length > 0) throw new Error(`${faults.length} faults:\n${faults.join('\n')}`);
}

// At the debug level SQLx logs the text of every statement, as it does for a slow one by default.
const variables = { RUST_LOG: options.quick ? 'info' : 'debug' };
runScript(() => runWithServer({ binaryPath: options.binary, variables }, checkSchema));
