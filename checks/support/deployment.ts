import type { ChildProcess } from 'node:child_process';
import { existsSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import type { ApiServer } from '@dev/api-users';
import { unpooledHttpAdapter } from '@dev/http-adapter';
import { createDatabase } from '@dev/scripts/database';
import { findFreePort, LOOPBACK_HOST } from '@dev/scripts/ports';
import { waitUntilReady } from '@dev/scripts/process-readiness';
import { type ServerOptions, spawnServerProcess } from '@dev/scripts/server-process';

import type { Environment } from './environment';
import { trackProcess } from './processes';

export const WORKER_COUNT = 2;

/** The settings that the instances on one database and one media directory share. */
export type Deployment = Omit<ServerOptions, 'publicUrl'>;

export interface Instance extends ApiServer {
  options: ServerOptions;
  process: ChildProcess;
}

/** Creates an empty database and media directory. Its instances log to `<name>.log`. */
export async function createDeployment(
  { directory, mysql, smtpPort, binaryPath }: Environment,
  name: string,
): Promise<Deployment> {
  if (!existsSync(binaryPath)) {
    throw new Error(`${binaryPath} does not exist. Run npm run build:server first.`);
  }
  const databaseUrl = new URL(name, mysql.url);
  const mediaDirectory = path.join(directory, `${name}-media`);
  await createDatabase(databaseUrl);
  mkdirSync(mediaDirectory);
  return {
    binaryPath,
    databaseUrl,
    mediaDirectory,
    smtpPort,
    bindHost: LOOPBACK_HOST,
    allowedOrigins: [],
    variables: { WORKER_COUNT: `${WORKER_COUNT}` },
    output: openSync(path.join(directory, `${name}.log`), 'a'),
  };
}

/** Spawns an instance on a free port, without waiting for its start-up. */
export async function spawnInstance(deployment: Deployment): Promise<Instance> {
  const serverUrl = `http://${LOOPBACK_HOST}:${await findFreePort()}`;
  const options = { ...deployment, publicUrl: new URL(serverUrl) };
  const process = trackProcess(spawnServerProcess(options));
  return { serverUrl, httpAdapter: unpooledHttpAdapter, options, process };
}

export async function startInstance(deployment: Deployment): Promise<Instance> {
  const instance = await spawnInstance(deployment);
  await waitUntilReady(instance.process, `${instance.serverUrl}/health`);
  return instance;
}

/** Starts a killed instance again on the same port. */
export async function restartInstance(instance: Instance) {
  instance.process = trackProcess(spawnServerProcess(instance.options));
  await waitUntilReady(instance.process, `${instance.serverUrl}/health`);
}

export async function isHealthy({ serverUrl }: Instance): Promise<boolean> {
  const response = await fetch(`${serverUrl}/health`);
  await response.body?.cancel();
  return response.ok;
}
