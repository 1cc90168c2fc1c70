import axios, { type AxiosResponseTransformer } from 'axios';

import type { ApiClient } from './client';
import type { CreatePingRequest } from './schema';

export function createPing(client: ApiClient, incidentId: string, body: CreatePingRequest) {
  return client.request('post', '/incidents/{id}/pings', { path: { id: incidentId }, body });
}

/** `clockOffsetMs` is the server's clock minus the phone's, which corrects each ping's age. */
export async function fetchLatestPings(client: ApiClient) {
  let clockOffsetMs = 0;
  const readClockOffset: AxiosResponseTransformer = (body: unknown, headers) => {
    if (headers.date) clockOffsetMs = Date.parse(headers.date) - Date.now();
    return body;
  };
  const transformResponse = [readClockOffset].concat(axios.defaults.transformResponse ?? []);
  const { items } = await client.request('get', '/pings', {}, { transformResponse });
  return { pings: items, clockOffsetMs };
}
