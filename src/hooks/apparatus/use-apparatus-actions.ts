import { createApparatus, removeApparatus, updateApparatus } from '@/api/apparatus';
import type { Apparatus, ApparatusStatus } from '@/api/schema';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import type { ApparatusFields } from '@/lib/apparatus-forms';
import { ignoreNotFound } from '@/lib/errors';
import { incidentKeys } from '@/services/incidents/incident-cache';

import { useApparatusWrites } from './use-apparatus-writes';

/** Returns the writes to one apparatus. Each rejects when offline. */
export function useApparatusActions(id: string) {
  const { client, queryClient } = useDepartmentServices();
  const { runWrite, saveRecord } = useApparatusWrites(id);

  // An incident embeds the number, the kind and `removedAt` of each apparatus.
  function refreshIncidents() {
    void queryClient.invalidateQueries({ queryKey: incidentKeys.all });
  }

  return {
    saveApparatus: (fields: ApparatusFields, original?: Apparatus) =>
      saveRecord({
        id,
        fields,
        original,
        createRecord: () => createApparatus(client, { id, ...fields }),
        updateRecord: (changes) => updateApparatus(client, id, changes),
      }).then(refreshIncidents),
    setApparatusStatus: (status: ApparatusStatus) =>
      runWrite(updateApparatus(client, id, { status })),
    removeApparatus: () =>
      runWrite(ignoreNotFound(removeApparatus(client, id))).then(refreshIncidents),
  };
}
