import { assignApparatus, unassignApparatus } from '@/api/apparatus';
import type { AssignApparatusRequest, IncidentDetail } from '@/api/schema';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { invalidateApparatus } from '@/services/apparatus/apparatus-cache';
import { cacheIncident } from '@/services/incidents/incident-cache';

/** Returns the writes to the apparatus of one incident. Each rejects when offline. */
export function useAssignmentActions(incidentId: string) {
  const { client, queryClient } = useDepartmentServices();

  async function cacheResponse(apparatusId: string, request: Promise<IncidentDetail>) {
    cacheIncident(queryClient, await request);
    void invalidateApparatus(queryClient, apparatusId);
  }

  return {
    assignApparatus: (id: string, times?: AssignApparatusRequest) =>
      cacheResponse(id, assignApparatus(client, incidentId, id, times)),
    unassignApparatus: (id: string) => cacheResponse(id, unassignApparatus(client, incidentId, id)),
  };
}
