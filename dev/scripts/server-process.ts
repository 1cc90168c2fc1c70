import { type ChildProcess, spawn } from 'node:child_process';

import { waitUntilReady } from './process-readiness';

const DEBUG_BINARY_PATH = 'server/target/debug/watchdesk-server';

interface ServerOptions {
  /** Defaults to the debug build. */
  binaryPath?: string;
  databaseUrl: URL;
  bindHost: string;
  publicUrl: URL;
  mediaDirectory: string;
  smtpPort: number;
  allowedOrigins: string[];
}

/** Starts the server, and resolves once it has migrated and answers. */
export async function startServerProcess(options: ServerOptions): Promise<ChildProcess> {
  const { binaryPath = DEBUG_BINARY_PATH } = options;
  const { port } = options.publicUrl;
  const server = spawn(binaryPath, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      RUST_LOG: 'warn',
      JWT_SECRET: 'development-only-secret-0123456789',
      ...process.env,
      DATABASE_URL: options.databaseUrl.href,
      BIND_ADDRESS: `${options.bindHost}:${port}`,
      PUBLIC_URL: options.publicUrl.href,
      MEDIA_DIRECTORY: options.mediaDirectory,
      SMTP_URL: `smtp://127.0.0.1:${options.smtpPort}`,
      MAIL_FROM: 'Watchdesk <watchdesk@example.org>',
      CORS_ALLOWED_ORIGINS: options.allowedOrigins.join(','),
    },
  });

  return waitUntilReady(server, `http://127.0.0.1:${port}/health`);
}
