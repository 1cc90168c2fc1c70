import { execFileSync } from 'node:child_process';

import { createDatabase, getDatabaseUrl } from './database';
import { runScript } from './run-script';

runScript(async () => {
  // SQLx creates one database per test, and keeps its list of them in this one.
  const databaseUrl = getDatabaseUrl('_test');
  await createDatabase(databaseUrl);
  execFileSync('cargo', ['test', '--locked', ...process.argv.slice(2)], {
    cwd: 'server',
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL: databaseUrl.href },
  });
});
