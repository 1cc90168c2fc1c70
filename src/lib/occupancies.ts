import type { Inspection, Occupancy, PrePlan } from '@/api/schema';

/** What the phone knows of an occupancy whose own record may never have loaded. */
export type OccupancySummary = Pick<Occupancy, 'id' | 'name' | 'address'> & Partial<Occupancy>;

export function getPrePlanOccupancy({ occupancyId, occupancy }: PrePlan): OccupancySummary {
  return { ...occupancy, id: occupancyId, hasPrePlan: true };
}

export function getInspectionOccupancy(inspection: Inspection): OccupancySummary {
  return {
    id: inspection.occupancyId,
    name: inspection.occupancyName,
    address: inspection.occupancyAddress,
  };
}
