import type { ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

export const isRunning = (child: ChildProcess) =>
  child.exitCode === null && child.signalCode === null;

/** Resolves with `child` once `healthUrl` answers, and rejects if `child` exits first. */
export async function waitUntilReady(
  child: ChildProcess,
  healthUrl: string,
): Promise<ChildProcess> {
  while (isRunning(child)) {
    await sleep(POLL_INTERVAL_MS);
    const response = await fetch(healthUrl).catch(() => undefined);
    if (response?.ok && isRunning(child)) return child;
  }
  throw new Error(
    `${child.spawnargs.join(' ')} exited with ${child.exitCode ?? child.signalCode} during start-up`,
  );
}
