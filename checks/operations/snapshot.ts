import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Deployment } from '../support/deployment';
import { listFiles } from '../support/files';
import { queryLines } from '../support/sql';

/** The parts of the schema that a dump has to reproduce. */
const SCHEMA_QUERIES = [
  `SELECT table_name, column_name, column_type, is_nullable, column_default, collation_name, extra
   FROM information_schema.columns WHERE table_schema = DATABASE()`,
  `SELECT table_name, index_name, seq_in_index, column_name, non_unique
   FROM information_schema.statistics WHERE table_schema = DATABASE()`,
  `SELECT table_name, constraint_name, referenced_table_name, delete_rule
   FROM information_schema.referential_constraints WHERE constraint_schema = DATABASE()`,
];

/** Reads the schema, every row, and the hash of every media file. */
export async function readSnapshot({ databaseUrl, mediaDirectory }: Deployment) {
  const readSortedRows = async (sql: string) => (await queryLines(databaseUrl, sql)).sort();
  const rowsByTable: Record<string, string[]> = {};
  for (const table of await queryLines(databaseUrl, 'SHOW TABLES')) {
    rowsByTable[table] = await readSortedRows(`SELECT * FROM ${table}`);
  }
  const files = listFiles(mediaDirectory).map((file) => {
    const content = readFileSync(path.join(mediaDirectory, file));
    return `${file} ${createHash('sha256').update(content).digest('hex')}`;
  });
  return { schema: await Promise.all(SCHEMA_QUERIES.map(readSortedRows)), rowsByTable, files };
}
