import type { Inspection, OccupancyContent, OccupancyDetail, PrePlan } from '@/api/schema';
import {
  applyPendingInspections,
  listInspectionHistory,
  listOpenFollowUps,
} from '@/lib/inspections';

import type { Caller } from './caller';
import { defineTable } from './database';

export const OCCUPANCIES = defineTable<OccupancyContent & { id: string }>();
export const INSPECTIONS = defineTable<Inspection>();
export const PRE_PLANS = defineTable<PrePlan>();

/** Returns every inspection, with each follow-up that another inspection names closed. */
export function listInspections(caller: Caller): Inspection[] {
  return applyPendingInspections([], caller.getTable(INSPECTIONS).rows);
}

export function buildOccupancyResponse(caller: Caller, id: string): OccupancyDetail {
  const prePlan = caller.getTable(PRE_PLANS).rows.find(({ occupancyId }) => occupancyId === id);
  const history = listInspectionHistory(listInspections(caller), id);
  const [followUp] = listOpenFollowUps(history);
  return {
    ...caller.getTable(OCCUPANCIES).getRow(id),
    departmentId: caller.department.id,
    stationName: null,
    prePlan: prePlan ?? null,
    hasPrePlan: prePlan !== undefined,
    lastInspectionDate: history[0]?.date ?? null,
    lastInspectionResult: history[0]?.result ?? null,
    followUpDate: followUp?.followUpDate ?? null,
    followUpStatus: followUp?.followUpStatus ?? null,
    removedAt: null,
  };
}
