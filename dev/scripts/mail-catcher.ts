import { type ChildProcess, spawn } from 'node:child_process';

/** Starts MailDev, which accepts all mail on `smtpPort` and shows it on `webPort`. */
export function startMailCatcher(smtpPort: number, webPort: number): ChildProcess {
  const options = ['--silent', '--ip', '127.0.0.1', '--smtp', `${smtpPort}`, '--web', `${webPort}`];
  return spawn(process.execPath, [require.resolve('maildev/bin/maildev'), ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
