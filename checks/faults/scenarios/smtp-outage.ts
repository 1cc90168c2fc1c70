/** Runs the workload while the mail server refuses connections, and while it never answers. */

import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';

import { startMailCatcher } from '@dev/scripts/mail-catcher';
import { findFreePort, LOOPBACK_HOST } from '@dev/scripts/ports';
import { waitUntil } from '@dev/scripts/wait-until';

import { createAuthApi } from '@/api/auth';

import { createDeployment, startInstance } from '../../support/deployment';
import type { Environment } from '../../support/environment';
import { killProcess, trackProcess } from '../../support/processes';
import { withConnection } from '../../support/sql';
import { verifyInvariants } from '../invariants';
import { createWorkload } from '../workload';

const WRITES_PER_OUTAGE = 100;

export async function checkSmtpOutage(environment: Environment) {
  const [smtpPort, webPort] = [await findFreePort(), await findFreePort()];
  const deployment = await createDeployment({ ...environment, smtpPort }, 'smtp_outage');
  const instance = await startInstance(deployment);

  // Each sign-up, invite and magic link sends a mail, and with this preference each incident.
  const workload = await createWorkload(instance, { groupCount: 1 });
  const { admin, ledger } = workload;
  await createAuthApi(instance).requestMagicLink(admin.session.user.email);
  await withConnection(deployment.databaseUrl, (connection) =>
    connection.query('UPDATE users SET email_verified = TRUE'),
  );
  await admin.client.request('put', '/notification-preferences', {
    body: { emailOnNewIncident: true },
  });
  await workload.runUntil(() => ledger.writeCount >= WRITES_PER_OUTAGE);

  const sockets: Socket[] = [];
  const silentServer = createServer((socket) => sockets.push(socket));
  await once(silentServer.listen(smtpPort, LOOPBACK_HOST), 'connection');
  await workload.runUntil(() => ledger.writeCount >= 2 * WRITES_PER_OUTAGE);
  await verifyInvariants(instance, workload);
  silentServer.close();
  for (const socket of sockets) socket.destroy();

  const mailCatcher = trackProcess(await startMailCatcher(smtpPort, webPort));
  await waitUntil('the mail of each incident is delivered', async () => {
    const response = await fetch(`http://${LOOPBACK_HOST}:${webPort}/email`);
    const mails = (await response.json()) as { subject: string }[];
    const incidentMails = mails.filter(({ subject }) => subject.startsWith('New call'));
    return incidentMails.length === ledger.writeCounts.incidents;
  });

  await killProcess(instance.process);
  await killProcess(mailCatcher);
  return { writeCount: ledger.writeCount, delayedIncidentMailCount: ledger.writeCounts.incidents };
}
