/** Usage: npm run check:install -- [CARGO_OPTION...] */

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { runScript } from '@dev/scripts/run-script';

import { fetchNerisCatalog } from '@/api/neris';
import { fetchBoardReportHtml } from '@/api/statistics';

import { verifyInvariants } from '../faults/invariants';
import { createWorkload } from '../faults/workload';
import { createDeployment, startInstance } from '../support/deployment';
import { type Environment, withEnvironment } from '../support/environment';
import { killProcess } from '../support/processes';
import { readCodeBlock } from './documented-commands';

/** Returns the path of the installed binary. The git URL names this repository's `HEAD`. */
function installBinary(command: string, rootDirectory: string): string {
  const options = ['--root', rootDirectory, ...process.argv.slice(2)];
  execFileSync('sh', ['-c', `${command} "$@"`, 'sh', ...options], {
    stdio: 'inherit',
    env: { ...process.env, REPOSITORY_URL: pathToFileURL('.').href },
  });
  return path.join(rootDirectory, 'bin/watchdesk-server');
}

/** Uses what the binary embeds, from an empty working directory. */
async function verifyBinary(environment: Environment, name: string) {
  const workingDirectory = await mkdtemp(path.join(environment.directory, 'empty-'));
  const deployment = await createDeployment(environment, name);
  const instance = await startInstance({ ...deployment, workingDirectory });
  const workload = await createWorkload(instance, { groupCount: 1 });
  await workload.runUntil(() => workload.ledger.writeCount > 0);
  await verifyInvariants(instance, workload);

  const { client } = workload.admin;
  const page = await fetchBoardReportHtml(client, { from: '2026-01-01', to: '2026-12-31' });
  assert.match(String(page), /<\/html>/);
  await fetchNerisCatalog(client);
  await killProcess(instance.process);
}

runScript(() =>
  withEnvironment(async (environment) => {
    for (const [index, command] of readCodeBlock('Build').split('\n').entries()) {
      const name = `install_${index}`;
      const binaryPath = installBinary(command, path.join(environment.directory, name));
      await verifyBinary({ ...environment, binaryPath }, name);
      console.log(`Passed: ${command}`);
    }
  }),
);
