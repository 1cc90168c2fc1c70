import { once } from 'node:events';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { startMailCatcher } from './mail-catcher';
import { findFreePort, LOOPBACK_HOST } from './ports';
import { type ServerOptions, startServerProcess } from './server-process';

interface LocalStackOptions extends Pick<
  ServerOptions,
  'binaryPath' | 'databaseUrl' | 'variables'
> {
  /** Sends the server's output to a temporary file. By default it is inherited. */
  hasLogFile?: boolean;
}

export interface LocalStack {
  serverUrl: string;
  previewUrl: string;
  mailUrl: string;
  /** The server's. */
  processId: number;
  /** Also deletes the media directory and the log file. The database stays. */
  stop(): Promise<void>;
}

const formatUrl = (port: number) => `http://${LOOPBACK_HOST}:${port}`;

/** Starts the server, a mail catcher and the output of `npm run build:preview`, on free ports. */
export async function startLocalStack({
  hasLogFile,
  ...options
}: LocalStackOptions): Promise<LocalStack> {
  const preview = createServer(sirv('dev/dist', { single: true, dotfiles: true }));
  const [serverPort, previewPort] = [await findFreePort(), await findFreePort()];
  const [smtpPort, mailPort] = [await findFreePort(), await findFreePort()];
  const directory = await mkdtemp(path.join(tmpdir(), 'watchdesk-stack-'));
  const logFile = hasLogFile ? await open(path.join(directory, 'server.log'), 'a') : undefined;

  const mailCatcher = await startMailCatcher(smtpPort, mailPort);
  const server = await startServerProcess({
    ...options,
    bindHost: LOOPBACK_HOST,
    publicUrl: new URL(formatUrl(serverPort)),
    mediaDirectory: path.join(directory, 'media'),
    smtpPort,
    allowedOrigins: [formatUrl(previewPort)],
    output: logFile?.fd,
  }).catch((error: unknown) => {
    mailCatcher.kill();
    throw error;
  });
  await once(preview.listen(previewPort, LOOPBACK_HOST), 'listening');

  return {
    serverUrl: formatUrl(serverPort),
    previewUrl: formatUrl(previewPort),
    mailUrl: formatUrl(mailPort),
    processId: server.pid!,
    async stop() {
      preview.close();
      mailCatcher.kill();
      if (server.kill('SIGINT')) await once(server, 'exit');
      await logFile?.close();
      await rm(directory, { recursive: true });
    },
  };
}
