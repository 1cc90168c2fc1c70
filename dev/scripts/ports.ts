import { randomInt } from 'node:crypto';

import getPort from 'get-port';

export const LOOPBACK_HOST = '127.0.0.1';

/**
 * Returns a free port below the ephemeral range, so that no outgoing connection can take it before
 * the caller listens on it. The random start keeps concurrent runs apart.
 */
export function findFreePort(): Promise<number> {
  return getPort({
    host: LOOPBACK_HOST,
    port: getPort.makeRange(randomInt(20_000, 30_000), 32_000),
  });
}
