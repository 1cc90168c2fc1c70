import {
  closeIncident,
  createIncident,
  reopenIncident,
  updateIncident,
  voidIncident,
} from '@/api/incidents';
import type { CreateIncidentRequest, IncidentDetail, UpdateIncidentRequest } from '@/api/schema';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { isRejection } from '@/lib/errors';
import { cacheIncident, incidentKeys } from '@/services/incidents/incident-cache';

/** Returns the writes that need the server's answer at once. Each rejects when offline. */
export function useIncidentActions() {
  const { client, queryClient } = useDepartmentServices();

  async function cacheResponse(request: Promise<IncidentDetail>) {
    try {
      const incident = await request;
      cacheIncident(queryClient, incident);
      return incident;
    } catch (error) {
      // A refusal usually means that the screen is behind, as when a member has just responded.
      if (isRejection(error)) void queryClient.invalidateQueries({ queryKey: incidentKeys.all });
      throw error;
    }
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
