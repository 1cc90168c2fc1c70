import {
  assignApparatus,
  createApparatus,
  removeApparatus,
  unassignApparatus,
  updateApparatus,
} from '@/api/apparatus';
import type {
  Apparatus,
  ApparatusStatus,
  AssignApparatusRequest,
  IncidentDetail,
} from '@/api/schema';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import type { ApparatusFields } from '@/lib/apparatus-forms';
import { cacheIncident, incidentKeys } from '@/services/incidents/incident-cache';

import { useApparatusWrites } from './use-apparatus-writes';

/** Returns the writes to apparatus and their assignments. Each rejects when offline. */
export function useApparatusActions() {
  const { client, queryClient } = useDepartmentServices();
  const { refreshQueries, runWrite, saveRecord } = useApparatusWrites();

  // An incident embeds the number, the kind and `removedAt` of each apparatus.
  function refreshIncidents() {
    void queryClient.invalidateQueries({ queryKey: incidentKeys.all });
  }

  function cacheAssignments(incident: IncidentDetail) {
    cacheIncident(queryClient, incident);
    void refreshQueries();
  }

  return {
    saveApparatus: (id: string, fields: ApparatusFields, original?: Apparatus) =>
      saveRecord({
        fields,
        original,
        createRecord: () => createApparatus(client, { id, ...fields }),
        updateRecord: (changes) => updateApparatus(client, id, changes),
      }).then(refreshIncidents),
    setApparatusStatus: (id: string, status: ApparatusStatus) =>
      runWrite(updateApparatus(client, id, { status })),
    removeApparatus: (id: string) => runWrite(removeApparatus(client, id)).then(refreshIncidents),
    assignApparatus: (incidentId: string, id: string, times?: AssignApparatusRequest) =>
      assignApparatus(client, incidentId, id, times).then(cacheAssignments),
    unassignApparatus: (incidentId: string, id: string) =>
      unassignApparatus(client, incidentId, id).then(cacheAssignments),
  };
}
