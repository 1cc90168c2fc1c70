import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startMailCatcher } from '@dev/scripts/mail-catcher';
import { findFreePort } from '@dev/scripts/ports';
import { DEBUG_BINARY_PATH } from '@dev/scripts/server-process';

import { type MySqlServer, startMySqlServer } from './mysql-server';
import { killProcess, trackProcess } from './processes';

/** The servers of one run of a check, all on loopback. */
export interface Environment {
  /** Holds the data and the logs. It is kept after a failure. */
  directory: string;
  mysql: MySqlServer;
  smtpPort: number;
  /** The Watchdesk server's binary. */
  binaryPath: string;
}

export async function withEnvironment(
  runCheck: (environment: Environment) => Promise<void>,
  binaryPath = DEBUG_BINARY_PATH,
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'watchdesk-check-'));
  console.log(`Data and logs are in ${directory} until the check passes.`);
  const mysql = await startMySqlServer(directory);
  const smtpPort = await findFreePort();
  const mailCatcher = trackProcess(await startMailCatcher(smtpPort, await findFreePort()));

  await runCheck({ directory, mysql, smtpPort, binaryPath });

  await killProcess(mailCatcher);
  await killProcess(mysql.process);
  await rm(directory, { recursive: true });
}
