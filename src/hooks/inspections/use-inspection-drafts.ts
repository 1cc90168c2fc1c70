import { useStore } from 'zustand';

import type { Inspection } from '@/api/schema';
import { useClientId } from '@/hooks/common/use-client-id';
import { useNow } from '@/hooks/common/use-now';
import { useDepartmentServices, useMembership, useToday } from '@/hooks/departments/use-department';
import { buildNewInspectionValues } from '@/lib/inspection-form';
import type { OccupancySummary } from '@/lib/occupancies';
import type { InspectionDraft } from '@/stores/inspection-drafts';

import { usePendingInspections } from './use-inspections';

/** Returns the drafts that have unsaved edits or no pending save. */
export function useUnfinishedInspections(): InspectionDraft[] {
  const { drafts } = useStore(useDepartmentServices().inspectionDrafts.store);
  const pending = usePendingInspections();
  return drafts.filter(
    ({ record, hasUnsavedEdits }) => hasUnsavedEdits || !pending.some(({ id }) => id === record.id),
  );
}

/** Returns the unfinished new inspection of `occupancy` that follows `previous`, or a blank one. */
export function useNewInspectionDraft(
  occupancy: OccupancySummary,
  previous?: Inspection,
): InspectionDraft {
  const id = useClientId();
  const { member } = useMembership();
  const today = useToday();
  const now = useNow();
  const previousInspectionId = previous?.id ?? null;
  const unfinished = useUnfinishedInspections().find(
    ({ record, edit }) =>
      edit === null &&
      record.occupancyId === occupancy.id &&
      record.previousInspectionId === previousInspectionId,
  );
  if (unfinished) return unfinished;

  return {
    record: {
      id,
      occupancyId: occupancy.id,
      occupancyName: occupancy.name,
      occupancyAddress: occupancy.address,
      previousInspectionId,
      nextInspectionId: null,
      followUpStatus: null,
      inspectorName: member.name,
      createdAt: new Date(now).toISOString(),
      createdBy: member.id,
      canEdit: true,
    },
    values: buildNewInspectionValues(today, member.id, previous?.violations),
    hasUnsavedEdits: false,
    edit: null,
  };
}
