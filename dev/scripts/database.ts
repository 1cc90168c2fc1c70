import { existsSync } from 'node:fs';

import { createConnection } from 'mysql2/promise';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/watchdesk_dev';

/** Returns `DATABASE_URL`, with `nameSuffix` added to the name of its database. */
export function getDatabaseUrl(nameSuffix = ''): URL {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname += nameSuffix;
  return url;
}

async function runDatabaseStatement(statement: string, url: URL) {
  const connection = await createConnection(new URL('/', url).href).catch((cause: Error) => {
    throw new Error(
      `Cannot connect to MySQL at ${url.host} (${cause.message}). Start it, or set DATABASE_URL in .env.`,
    );
  });
  try {
    await connection.query(`${statement} ??`, [url.pathname.slice(1)]);
  } finally {
    await connection.end();
  }
}

export const createDatabase = (url: URL) =>
  runDatabaseStatement('CREATE DATABASE IF NOT EXISTS', url);
export const dropDatabase = (url: URL) => runDatabaseStatement('DROP DATABASE IF EXISTS', url);
