import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 120_000;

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
