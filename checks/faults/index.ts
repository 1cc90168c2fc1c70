/** Usage: npm run check:faults -- [--binary PATH] [SCENARIO...] */

import { parseArgs } from 'node:util';

import { runScript } from '@dev/scripts/run-script';

import { type Environment, withEnvironment } from '../support/environment';
import { checkCrashes } from './scenarios/crashes';
import { checkDatabaseOutages } from './scenarios/database-outages';
import { checkDeadlocks } from './scenarios/deadlocks';
import { checkFrozenInstance } from './scenarios/frozen-instance';
import { checkFullDisk } from './scenarios/full-disk';
import { checkInterruptedImport } from './scenarios/interrupted-import';
import { checkInterruptedMigrations } from './scenarios/interrupted-migrations';
import { checkSmtpOutage } from './scenarios/smtp-outage';

/** Each returns its measurements, or throws when an invariant is broken. */
const SCENARIOS: Record<string, (environment: Environment) => Promise<object>> = {
  crashes: checkCrashes,
  'database-outages': checkDatabaseOutages,
  deadlocks: checkDeadlocks,
  'frozen-instance': checkFrozenInstance,
  'interrupted-import': checkInterruptedImport,
  'interrupted-migrations': checkInterruptedMigrations,
  'smtp-outage': checkSmtpOutage,
  'full-disk': checkFullDisk,
};

function getScenario(name: string) {
  const runScenario = SCENARIOS[name];
  if (runScenario) return { name, runScenario };
  throw new Error(`SCENARIO (${name}) must be one of ${Object.keys(SCENARIOS).join(', ')}`);
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { binary: { type: 'string' } },
    allowPositionals: true,
  });
  const names = positionals.length > 0 ? positionals : Object.keys(SCENARIOS);
  const scenarios = names.map(getScenario);

  await withEnvironment(async (environment) => {
    for (const { name, runScenario } of scenarios) {
      console.log(`\nRunning ${name}`);
      const startTime = performance.now();
      const measurements = await runScenario(environment);
      const seconds = Math.round((performance.now() - startTime) / 1000);
      console.log(`Passed in ${seconds} s:`, measurements);
    }
  }, values.binary);
});
