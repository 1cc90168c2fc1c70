import type { ApiClient } from '@/api/client';
import { fetchIncidents } from '@/api/incidents';

/** Returns a `getParams` for the newest incident that matches `query`. */
export function findIncident(query: Parameters<typeof fetchIncidents>[1]) {
  return async (client: ApiClient) => ({ id: (await fetchIncidents(client, query)).items[0]!.id });
}
