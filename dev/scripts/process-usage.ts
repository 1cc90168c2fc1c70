/** Reads a process's resource usage from Linux's /proc. */

import { readFile, writeFile } from 'node:fs/promises';

const CLOCK_TICK_MS = 10;

/** Returns the user and system time of all threads. */
export async function readCpuMs(processId: number): Promise<number> {
  const stat = await readFile(`/proc/${processId}/stat`, 'utf8');
  const fields = stat.slice(stat.lastIndexOf(')')).split(' ');
  const [userTicks, systemTicks] = [Number(fields[12]), Number(fields[13])];
  return (userTicks + systemTicks) * CLOCK_TICK_MS;
}

/** Returns the largest resident set since the process started or `resetPeakMemory` ran. */
export async function readPeakMemoryBytes(processId: number): Promise<number> {
  const status = await readFile(`/proc/${processId}/status`, 'utf8');
  return Number(/VmHWM:\s+(\d+) kB/.exec(status)?.[1]) * 1024;
}

/** Sets the peak to the current resident set. See `clear_refs` in proc(5). */
export const resetPeakMemory = (processId: number) =>
  writeFile(`/proc/${processId}/clear_refs`, '5');
