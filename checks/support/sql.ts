import { type Connection, createConnection, type RowDataPacket } from 'mysql2/promise';

/** Runs `work` on a new connection. Closing it rolls back an open transaction. */
export async function withConnection<Result>(
  databaseUrl: URL,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const connection = await createConnection({ uri: databaseUrl.href, dateStrings: true });
  try {
    return await work(connection);
  } finally {
    await connection.end();
  }
}

/** Returns each row as its values separated by spaces, with binary values in hexadecimal. */
export function queryLines(databaseUrl: URL, sql: string): Promise<string[]> {
  return withConnection(databaseUrl, async (connection) => {
    const [rows] = await connection.query<RowDataPacket[][]>({ sql, rowsAsArray: true });
    return rows.map((row) => row.map(formatValue).join(' '));
  });
}

export async function queryNumber(databaseUrl: URL, sql: string): Promise<number> {
  const [line] = await queryLines(databaseUrl, sql);
  return Number(line);
}

/** Returns the `CREATE TABLE` statement of each table. */
export async function readSchema(databaseUrl: URL): Promise<string[]> {
  const statements = [];
  for (const table of await queryLines(databaseUrl, 'SHOW TABLES')) {
    statements.push(...(await queryLines(databaseUrl, `SHOW CREATE TABLE ${table}`)));
  }
  return statements;
}

function formatValue(value: unknown): string {
  if (Buffer.isBuffer(value)) return value.toString('hex');
  return typeof value === 'string' ? value : JSON.stringify(value);
}
