import { execFileSync } from 'node:child_process';

import { getDatabaseUrl } from './database';
import { runScript } from './run-script';

runScript(async () => {
  execFileSync('cargo', ['test', '--locked', ...process.argv.slice(2)], {
    cwd: 'server',
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL: getDatabaseUrl().href },
  });
});
