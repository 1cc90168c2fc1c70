import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, dropDatabase, getDatabaseUrl } from '@dev/scripts/database';
import { startMailCatcher } from '@dev/scripts/mail-catcher';
import { findFreePort } from '@dev/scripts/ports';
import { startServerProcess } from '@dev/scripts/server-process';
import sirv from 'sirv';

const HOST = '127.0.0.1';

/** Starts the built preview, the server, its own database and a mail catcher, on free ports. */
export default async function startTestStack() {
  const ports = {
    server: await findFreePort(),
    preview: await findFreePort(),
    smtp: await findFreePort(),
    mail: await findFreePort(),
  };
  const serverUrl = `http://${HOST}:${ports.server}`;
  const previewUrl = `http://${HOST}:${ports.preview}`;
  const databaseUrl = getDatabaseUrl(`_e2e_${process.pid}`);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'watchdesk-media-'));

  await createDatabase(databaseUrl);
  const mailCatcher = await startMailCatcher(ports.smtp, ports.mail);
  const preview = createServer(sirv('dev/dist', { single: true, dotfiles: true })).listen(
    ports.preview,
    HOST,
  );
  const server = await startServerProcess({
    databaseUrl,
    bindHost: HOST,
    publicUrl: new URL(serverUrl),
    mediaDirectory,
    smtpPort: ports.smtp,
    allowedOrigins: [previewUrl],
  });

  process.env.E2E_SERVER_URL = serverUrl;
  process.env.E2E_PREVIEW_URL = previewUrl;
  process.env.E2E_MAIL_URL = `http://${HOST}:${ports.mail}`;

  return async () => {
    preview.close();
    mailCatcher.kill();
    if (server.kill('SIGINT')) await once(server, 'exit');
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  };
}
