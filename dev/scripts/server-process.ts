import { type ChildProcess, spawn } from 'node:child_process';

import { waitUntilReady } from './process-readiness';

export const DEBUG_BINARY_PATH = 'server/target/debug/watchdesk-server';

export interface ServerOptions {
  /** Defaults to the debug build. */
  binaryPath?: string;
  binaryArguments?: string[];
  workingDirectory?: string;
  databaseUrl: URL;
  bindHost: string;
  publicUrl: URL;
  mediaDirectory: string;
  smtpPort: number;
  allowedOrigins: string[];
  /** Settings that add to the others, or override them. */
  variables?: Record<string, string>;
  /** The file descriptor that receives stdout and stderr. By default they are inherited. */
  output?: number;
}

export function spawnServerProcess(options: ServerOptions): ChildProcess {
  const { binaryPath = DEBUG_BINARY_PATH, binaryArguments = [], output = 'inherit' } = options;
  return spawn(binaryPath, binaryArguments, {
    cwd: options.workingDirectory,
    stdio: ['ignore', output, output],
    env: {
      RUST_LOG: 'warn',
      JWT_SECRET: 'development-only-secret-0123456789',
      ...process.env,
      DATABASE_URL: options.databaseUrl.href,
      BIND_ADDRESS: `${options.bindHost}:${options.publicUrl.port}`,
      PUBLIC_URL: options.publicUrl.href,
      MEDIA_DIRECTORY: options.mediaDirectory,
      SMTP_URL: `smtp://127.0.0.1:${options.smtpPort}`,
      MAIL_FROM: 'Watchdesk <watchdesk@example.org>',
      CORS_ALLOWED_ORIGINS: options.allowedOrigins.join(','),
      ...options.variables,
    },
  });
}

/** Starts the server, and resolves once it has migrated and answers. */
export function startServerProcess(options: ServerOptions): Promise<ChildProcess> {
  const healthUrl = `http://127.0.0.1:${options.publicUrl.port}/health`;
  return waitUntilReady(spawnServerProcess(options), healthUrl);
}
