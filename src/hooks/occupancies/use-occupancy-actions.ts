import {
  createOccupancy,
  fetchOccupancy,
  removeOccupancy,
  restoreOccupancy,
  updateOccupancy,
} from '@/api/occupancies';
import { createPrePlan, deletePrePlan, updatePrePlan } from '@/api/pre-plans';
import type {
  CreateOccupancyRequest,
  OccupancyDetail,
  PrePlan,
  PrePlanContent,
  UpdateOccupancyRequest,
} from '@/api/schema';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { hasChanges, pickChangedFields } from '@/lib/changed-fields';
import { ignoreNotFound } from '@/lib/errors';
import { incidentKeys } from '@/services/incidents/incident-cache';
import { inspectionKeys } from '@/services/inspections/inspection-cache';
import { cacheOccupancy } from '@/services/occupancies/occupancy-cache';

/** Returns the writes to an occupancy and its pre-plan. Each rejects when offline. */
export function useOccupancyActions() {
  const { client, queryClient, prePlanStore } = useDepartmentServices();

  function applyChange(occupancy: OccupancyDetail) {
    cacheOccupancy(queryClient, occupancy);
    void queryClient.invalidateQueries({ queryKey: inspectionKeys.all });
    void queryClient.invalidateQueries({ queryKey: incidentKeys.all });
    prePlanStore.refreshInBackground();
    return occupancy;
  }

  function applyPrePlan(occupancy: OccupancyDetail, prePlan: PrePlan | null) {
    applyChange({ ...occupancy, prePlan, hasPrePlan: prePlan !== null });
  }

  return {
    reloadOccupancy: (id: string) => fetchOccupancy(client, id).then(applyChange),
    createOccupancy: (body: CreateOccupancyRequest) =>
      createOccupancy(client, body).then(applyChange),
    updateOccupancy: (id: string, body: UpdateOccupancyRequest) =>
      updateOccupancy(client, id, body).then(applyChange),
    restoreOccupancy: (id: string) => restoreOccupancy(client, id).then(applyChange),

    async removeOccupancy(occupancy: OccupancyDetail) {
      await removeOccupancy(client, occupancy.id);
      applyChange({ ...occupancy, removedAt: new Date().toISOString() });
    },

    async createPrePlan(occupancy: OccupancyDetail, id: string, content: PrePlanContent) {
      applyPrePlan(
        occupancy,
        await createPrePlan(client, { ...content, id, occupancyId: occupancy.id }),
      );
    },

    async updatePrePlan(occupancy: OccupancyDetail, base: PrePlan, content: PrePlanContent) {
      const changes = pickChangedFields<PrePlanContent>(base, content);
      if (!hasChanges(changes)) return;

      const body = { ...changes, version: base.version };
      applyPrePlan(occupancy, await updatePrePlan(client, base.id, body));
    },

    async deletePrePlan(occupancy: OccupancyDetail, { id, version }: PrePlan) {
      await ignoreNotFound(deletePrePlan(client, id, version));
      applyPrePlan(occupancy, null);
    },
  };
}
