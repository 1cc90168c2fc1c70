import {
  closeIncident,
  createIncident,
  reopenIncident,
  updateIncident,
  voidIncident,
} from '@/api/incidents';
import type { CreateIncidentRequest, IncidentDetail, UpdateIncidentRequest } from '@/api/schema';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { reloadOnRejection } from '@/lib/errors';
import { cacheIncident, incidentKeys } from '@/services/incidents/incident-cache';

/** Returns the writes that need the server's answer at once. Each rejects when offline. */
export function useIncidentActions() {
  const { client, queryClient } = useDepartmentServices();

  async function cacheResponse(request: Promise<IncidentDetail>) {
    const incident = await reloadOnRejection(request, () =>
      queryClient.invalidateQueries({ queryKey: incidentKeys.all }),
    );
    cacheIncident(queryClient, incident);
    return incident;
  }

  return {
    createIncident: (body: CreateIncidentRequest) => cacheResponse(createIncident(client, body)),
    updateIncident: (id: string, body: UpdateIncidentRequest) =>
      cacheResponse(updateIncident(client, id, body)),
    closeIncident: (id: string, { forceClear = false } = {}) =>
      cacheResponse(closeIncident(client, id, forceClear)),
    reopenIncident: (id: string) => cacheResponse(reopenIncident(client, id)),
    voidIncident: (id: string) => cacheResponse(voidIncident(client, id)),
  };
}
