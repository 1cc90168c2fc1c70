import { type ChildProcess, spawn } from 'node:child_process';

import { waitUntilReady } from './process-readiness';

/** Starts MailDev, which accepts all mail on `smtpPort` and shows it on `webPort`. */
export function startMailCatcher(smtpPort: number, webPort: number): Promise<ChildProcess> {
  const options = ['--silent', '--ip', '127.0.0.1', '--smtp', `${smtpPort}`, '--web', `${webPort}`];
  const mailDev = spawn(process.execPath, [require.resolve('maildev/bin/maildev'), ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return waitUntilReady(mailDev, `http://127.0.0.1:${webPort}/healthz`);
}
