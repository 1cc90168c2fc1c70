import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { isRunning } from '@dev/scripts/process-readiness';

const runningProcesses = new Set<ChildProcess>();
process.on('exit', () => runningProcesses.forEach((child) => child.kill('SIGKILL')));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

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
