import { execFileSync } from 'node:child_process';

import { getDatabaseUrl } from './database';
import { runScript } from './run-script';

runScript(async () => {
  execFileSync('cargo', ['test', '--locked', ...process.argv.slice(2)], {
    cwd: 'server',
    stdio: 'inherit',
    // With a fixed seed, every run gives the property tests the same cases.
    env: { PROPTEST_RNG_SEED: '1', ...process.env, DATABASE_URL: getDatabaseUrl().href },
  });
});
