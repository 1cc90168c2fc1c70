/** A server on loopback with its own database, media directory and log, for one check. */

import { createReadStream } from 'node:fs';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { ApiServer } from '@dev/api-users';
import { unpooledHttpAdapter } from '@dev/http-adapter';
import { createDatabase, dropDatabase, getDatabaseUrl } from '@dev/scripts/database';
import { findFreePort, LOOPBACK_HOST } from '@dev/scripts/ports';
import { isRunning } from '@dev/scripts/process-readiness';
import { startServerProcess } from '@dev/scripts/server-process';

import { killProcess, trackProcess } from '../support/processes';
import { type SmtpServer, startSmtpServer } from './smtp-server';

export interface CheckedServer extends ApiServer {
  pid: number;
  databaseUrl: URL;
  smtpServer: SmtpServer;
  readLogLines: () => AsyncIterable<string>;
}

interface Options {
  /** Defaults to the debug build. */
  binaryPath?: string;
  variables?: Record<string, string>;
}

/** Runs `check` against a new server, and then removes the server with all of its data. */
export async function runWithServer<Result>(
  options: Options,
  check: (server: CheckedServer) => Promise<Result>,
): Promise<Result> {
  const cleanups: (() => unknown)[] = [];
  try {
    const directory = await mkdtemp(path.join(tmpdir(), 'watchdesk-inputs-'));
    cleanups.push(() => rm(directory, { recursive: true }));

    const logPath = path.join(directory, 'server.log');
    const logFile = await open(logPath, 'a');
    cleanups.push(() => logFile.close());

    const databaseUrl = getDatabaseUrl(`_inputs_${process.pid}`);
    await createDatabase(databaseUrl);
    cleanups.push(() => dropDatabase(databaseUrl));

    const smtpServer = await startSmtpServer(LOOPBACK_HOST);
    cleanups.push(smtpServer.close);

    const serverUrl = `http://${LOOPBACK_HOST}:${await findFreePort()}`;
    const child = await startServerProcess({
      ...options,
      databaseUrl,
      bindHost: LOOPBACK_HOST,
      publicUrl: new URL(serverUrl),
      mediaDirectory: path.join(directory, 'media'),
      smtpPort: smtpServer.port,
      allowedOrigins: [],
      output: logFile.fd,
    });
    trackProcess(child);
    cleanups.push(() => isRunning(child) && killProcess(child));
    if (!child.pid) throw new Error('the server process has no pid');

    return await check({
      serverUrl,
      httpAdapter: unpooledHttpAdapter,
      pid: child.pid,
      databaseUrl,
      smtpServer,
      readLogLines: () => createInterface({ input: createReadStream(logPath) }),
    });
  } finally {
    for (const cleanUp of cleanups.reverse()) await cleanUp();
  }
}
