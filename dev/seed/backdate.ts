import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createConnection } from 'mysql2/promise';

import type { DemoDepartment } from './department';

/** Sets the times that the server takes from its own clock, and that no request can backdate. */
export async function backdateRecords({ admin }: DemoDepartment, databaseUrl: URL) {
  const statements = await readFile(path.join(__dirname, 'backdate.sql'), 'utf8');
  const connection = await createConnection({ uri: databaseUrl.href, multipleStatements: true });
  try {
    // This level takes no gap locks, which would block the writes of concurrent tests.
    await connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED');
    await connection.query("SET @department_id = UNHEX(REPLACE(?, '-', ''))", [
      admin.member.departmentId,
    ]);
    await connection.query(statements);
  } finally {
    await connection.end();
  }
}
