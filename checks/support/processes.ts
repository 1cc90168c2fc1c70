import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 120_000;

const runningProcesses = new Set<ChildProcess>();
process.on('exit', () => runningProcesses.forEach((child) => child.kill('SIGKILL')));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

export const isRunning = (child: ChildProcess) =>
  child.exitCode === null && child.signalCode === null;

/** Kills `child` when this process exits, also after a failed check. */
export function trackProcess(child: ChildProcess): ChildProcess {
  runningProcesses.add(child);
  return child.on('exit', () => runningProcesses.delete(child));
}

export async function killProcess(child: ChildProcess, signal: NodeJS.Signals = 'SIGKILL') {
  if (!isRunning(child)) {
    throw new Error(`${child.spawnfile} had exited with ${child.exitCode ?? child.signalCode}`);
  }
  child.kill(signal);
  await once(child, 'exit');
}

/** Polls `predicate`, and returns the milliseconds until it was true. */
export async function waitUntil(
  description: string,
  predicate: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<number> {
  const startTime = performance.now();
  while (!(await predicate())) {
    if (performance.now() - startTime > timeoutMs) {
      throw new Error(`timed out after ${timeoutMs} ms waiting until ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return Math.round(performance.now() - startTime);
}
