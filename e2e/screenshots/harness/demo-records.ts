import type { ApiClient } from '@/api/client';
import { fetchIncidents } from '@/api/incidents';
import type { Incident } from '@/api/schema';

/** Returns a `getParams` for the newest incident that has all of `fields`. */
export function findIncident(fields: Partial<Pick<Incident, 'status' | 'type' | 'reportStatus'>>) {
  const hasFields = (incident: Incident) =>
    Object.entries(fields).every(([key, value]) => incident[key as keyof Incident] === value);
  return async (client: ApiClient) => ({
    id: (await fetchIncidents(client, {})).items.find(hasFields)!.id,
  });
}
