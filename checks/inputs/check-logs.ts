/**
 * Makes requests, MySQL and the mail server fail in ways that quote members' values, and checks
 * that the most detailed log holds none. `check-schema.ts` checks the log of every operation.
 */

import { parseArgs } from 'node:util';

import { type ApiMember, createAdmin, TEST_PASSWORD } from '@dev/api-users';
import { runScript } from '@dev/scripts/run-script';
import { waitUntil } from '@dev/scripts/wait-until';
import type { Connection } from 'mysql2/promise';

import { hasErrorCode } from '@/lib/errors';

import { withConnection } from '../support/sql';
import { buildCredentialHeaders } from './credentials';
import { findLogLeaks } from './log-leaks';
import { HOSTILE_TEXT, POSITION } from './markers';
import { type CheckedServer, runWithServer } from './server';

const { values: options } = parseArgs({ options: { binary: { type: 'string' } } });

/** Shows that a failure happened and was logged. */
function waitForLogLine(server: CheckedServer, pattern: RegExp) {
  return waitUntil(`a log line matches ${pattern}`, async () => {
    for await (const line of server.readLogLines()) if (pattern.test(line)) return true;
    return false;
  });
}

async function sendMalformedRequests(admin: ApiMember) {
  const { accessToken, refreshToken } = admin.session;
  const json = JSON.stringify({ password: TEST_PASSWORD, email: HOSTILE_TEXT, type: POSITION.lat });
  const requests = [
    { method: 'GET', target: `/${refreshToken}?token=${accessToken}` },
    { method: 'GET', target: `/incidents/${refreshToken}` },
    { method: 'GET', target: `/incidents?limit=${POSITION.lat}` },
    { method: 'POST', target: '/auth/login', body: json },
    { method: 'POST', target: '/auth/login', body: json.slice(0, -1) },
    { method: 'POST', target: '/incidents', body: json },
    { method: 'POST', target: '/media', body: json },
  ];
  const headers = { ...buildCredentialHeaders(admin), 'Content-Type': 'application/json' };
  for (const { target, ...request } of requests) {
    const response = await fetch(admin.server.serverUrl + target, { ...request, headers });
    if (response.ok) throw new Error(`${request.method} ${target} must fail`);
  }
}

/** Opens an incident while MySQL runs `statement` before each insert. */
async function openIncidentWithTrigger(admin: ApiMember, database: Connection, statement: string) {
  await database.query(`CREATE TRIGGER fault BEFORE INSERT ON incidents FOR EACH ROW ${statement}`);
  const body = { type: 'fire', address: HOSTILE_TEXT, notes: HOSTILE_TEXT, ...POSITION } as const;
  await admin.client.request('post', '/incidents', { body }).catch((error: unknown) => {
    if (!hasErrorCode(error, 'internal_error')) throw error;
  });
  await database.query('DROP TRIGGER fault');
}

async function causeDatabaseFailures(server: CheckedServer, admin: ApiMember) {
  const failures = [
    { statement: 'DO SLEEP(1.1)', pattern: /slow statement.*INSERT INTO incidents/ },
    {
      statement: 'INSERT INTO faults (day) VALUES (NEW.lat)',
      pattern: /Incorrect date/,
    },
    { statement: 'INSERT INTO faults (number) VALUES (NEW.notes)', pattern: /Incorrect integer/ },
  ];
  await withConnection(server.databaseUrl, async (database) => {
    await database.query('CREATE TABLE faults (day DATE, number INT)');
    for (const { statement, pattern } of failures) {
      await openIncidentWithTrigger(admin, database, statement);
      await waitForLogLine(server, pattern);
    }
  });
}

async function causeMailFailure(server: CheckedServer, { client, session }: ApiMember) {
  server.smtpServer.rejectMessages();
  await client.request('post', '/auth/magic', { body: { email: session.user.email } });
  await waitForLogLine(server, /mail delivery failed/);
}

async function checkLogs(server: CheckedServer) {
  const admin = await createAdmin(server);
  await sendMalformedRequests(admin);
  await causeDatabaseFailures(server, admin);
  await causeMailFailure(server, admin);

  const leaks: string[] = [];
  for await (const line of server.readLogLines()) leaks.push(...findLogLeaks(line));
  if (leaks.length > 0) throw new Error(leaks.join('\n'));
  console.log('The log of failed requests, statements and mail holds no values');
}

const variables = { RUST_LOG: 'trace' };
runScript(() => runWithServer({ binaryPath: options.binary, variables }, checkLogs));
