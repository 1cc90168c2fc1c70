import { useQuery } from '@tanstack/react-query';

import { resolveDefect } from '@/api/equipment';
import {
  createMaintenanceEntry,
  deleteMaintenanceEntry,
  fetchMaintenanceLog,
  updateMaintenanceEntry,
} from '@/api/maintenance';
import type { MaintenanceEntry } from '@/api/schema';
import { useApparatusWrites } from '@/hooks/apparatus/use-apparatus-writes';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import type { MaintenanceFields } from '@/lib/apparatus-forms';
import { ignoreNotFound } from '@/lib/errors';
import { apparatusKeys } from '@/services/apparatus/apparatus-cache';

export function useMaintenanceEntries(apparatusId: string) {
  const { client } = useDepartmentServices();
  return usePagedQuery({
    queryKey: apparatusKeys.maintenance(apparatusId),
    fetchPage: (page) => fetchMaintenanceLog(client, apparatusId, page),
  });
}

export function useMaintenanceTotals(apparatusId: string) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: apparatusKeys.maintenanceTotals(apparatusId),
    queryFn: async () =>
      (await fetchMaintenanceLog(client, apparatusId, { limit: 1 })).yearlyTotals,
    ...usePolling(),
  });
}

export function useMaintenanceActions(apparatusId: string) {
  const { client } = useDepartmentServices();
  const { runWrite, saveRecord } = useApparatusWrites(apparatusId);
  return {
    saveEntry: (id: string, fields: MaintenanceFields, original?: MaintenanceEntry) =>
      saveRecord({
        id,
        fields,
        original,
        createRecord: () => createMaintenanceEntry(client, apparatusId, { id, ...fields }),
        updateRecord: (changes) => updateMaintenanceEntry(client, apparatusId, id, changes),
      }),
    resolveDefectWithEntry: (defectId: string, id: string, fields: MaintenanceFields) =>
      saveRecord({
        id,
        fields,
        async createRecord(isRepeat) {
          const maintenance = { id, ...fields };
          await resolveDefect(client, apparatusId, defectId, { maintenance });
          // The response lacks the entry, which a repeated create returns.
          return isRepeat ? createMaintenanceEntry(client, apparatusId, maintenance) : fields;
        },
        updateRecord: (changes) => updateMaintenanceEntry(client, apparatusId, id, changes),
      }),
    deleteEntry: (id: string) =>
      runWrite(ignoreNotFound(deleteMaintenanceEntry(client, apparatusId, id))),
  };
}
