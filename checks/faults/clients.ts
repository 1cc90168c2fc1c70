import { setTimeout as sleep } from 'node:timers/promises';

import { type ApiMember, type ApiServer, refreshSession } from '@dev/api-users';

import { type ApiClient, createApiClient } from '@/api/client';
import { hasErrorCode, NetworkError } from '@/lib/errors';

// The backoff of the app's sync queue.
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

export interface RetryCounts {
  noResponse: number;
  serviceUnavailable: number;
}

/** Returns the app's client for `member` on `server`, which can be any instance or a proxy. */
export function connectMember({ session, member }: ApiMember, server: ApiServer): ApiClient {
  const credentials = {
    getAccessToken: () => session.accessToken,
    refreshTokens: () => refreshSession({ server, session }),
  };
  return createApiClient({ ...server, credentials, departmentId: member.departmentId });
}

/** Retries as the app's sync queue does, except that a 500 fails the check. */
export function withRetries(
  client: ApiClient,
  counts: RetryCounts = { noResponse: 0, serviceUnavailable: 0 },
): ApiClient {
  return {
    async request(method, route, parts, overrides) {
      let delayMs = INITIAL_RETRY_DELAY_MS;
      for (;;) {
        try {
          return await client.request(method, route, parts, overrides);
        } catch (error) {
          if (error instanceof NetworkError) counts.noResponse++;
          else if (hasErrorCode(error, 'service_unavailable')) counts.serviceUnavailable++;
          else throw error;
        }
        await sleep(delayMs);
        delayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS);
      }
    },
  };
}
