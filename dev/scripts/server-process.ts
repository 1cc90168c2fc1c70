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
  /** Settings that add to the others, or override them. */
  variables?: Record<string, string>;
  /** The file descriptor that receives stdout and stderr. By default they are inherited. */
  output?: number;
}

/** Starts the server, and resolves once it has migrated and answers. */
export async function startServerProcess(options: ServerOptions): Promise<ChildProcess> {
  const { binaryPath = DEBUG_BINARY_PATH, output = 'inherit' } = options;
  const { port } = options.publicUrl;
  const server = spawn(binaryPath, {
    stdio: ['ignore', output, output],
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
      ...options.variables,
    },
  });

  return waitUntilReady(server, `http://127.0.0.1:${port}/health`);
}
