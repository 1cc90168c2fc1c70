import { type ChildProcess, execFileSync, spawn, type StdioOptions } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { seedDemoDepartment } from '../seed';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../seed/logins';
import { createDatabase, getDatabaseUrl } from './database';
import { startMailCatcher } from './mail-catcher';
import { runScript } from './run-script';
import { startServerProcess } from './server-process';

const PORTS = { server: 8080, phone: 8081, preview: 8082, smtp: 1025, mail: 1080 };

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const external = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? external?.address ?? '127.0.0.1';
}

/** Ties the lifetimes of `child` and this process: when either exits, so does the other. */
function superviseProcess(child: ChildProcess) {
  process.on('exit', () => child.kill('SIGINT'));
  child.on('exit', (code) => process.exit(code));
}

function startExpo(options: string[], env: Record<string, string>, stdio: StdioOptions) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...options], {
    stdio,
    // Without these, the Expo CLI needs the internet to start.
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      ...env,
    },
  });
}

function printSummary(lanAddress: string) {
  const logins = Object.entries(DEMO_LOGINS).map(([role, email]) => `    ${email} (${role})`);
  console.log(`
  Watchdesk is running. Ctrl-C stops it.

  Preview   http://localhost:${PORTS.preview}
  Phone     http://${lanAddress}:${PORTS.phone} (in a development build)
  Server    http://${lanAddress}:${PORTS.server}
  Mail      http://127.0.0.1:${PORTS.mail}

  Test logins, with the password ${DEMO_PASSWORD}
${logins.join('\n')}
`);
}

runScript(async () => {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

  const databaseUrl = getDatabaseUrl();
  await createDatabase(databaseUrl);
  execFileSync('cargo', ['build', '--locked'], { cwd: 'server', stdio: 'inherit' });

  const lanAddress = getLanAddress();
  const lanServerUrl = `http://${lanAddress}:${PORTS.server}`;
  const localServerUrl = `http://127.0.0.1:${PORTS.server}`;

  superviseProcess(await startMailCatcher(PORTS.smtp, PORTS.mail));
  superviseProcess(
    await startServerProcess({
      databaseUrl,
      bindHost: '0.0.0.0',
      publicUrl: new URL(lanServerUrl),
      mediaDirectory: '.dev-data/media',
      smtpPort: PORTS.smtp,
      allowedOrigins: ['localhost', '127.0.0.1'].map((host) => `http://${host}:${PORTS.preview}`),
    }),
  );
  superviseProcess(
    startExpo(
      ['--dev-client', '--port', `${PORTS.phone}`],
      { EXPO_PUBLIC_SERVER_URL: lanServerUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
      'inherit',
    ),
  );
  superviseProcess(
    startExpo(
      ['dev', '--web', '--port', `${PORTS.preview}`],
      {
        EXPO_PUBLIC_SERVER_URL: localServerUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: 'localhost',
        BROWSER: 'none',
      },
      ['ignore', 'ignore', 'inherit'],
    ),
  );

  await seedDemoDepartment(localServerUrl, databaseUrl);
  printSummary(lanAddress);
});
