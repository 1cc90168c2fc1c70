import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { AssignedApparatus, Incident } from '@/api/schema';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { usePendingPayloads } from '@/hooks/sync/use-queued-mutations';
import type { RecordedTime } from '@/lib/apparatus-assignments';
import type { TimeField } from '@/lib/response-times';
import { enqueueApparatusTime } from '@/services/apparatus/apparatus-times';
import { isMutationOfKind, type QueuedMutation } from '@/stores/sync-queue';

/** Records the times of one assignment through the sync queue. */
export function useApparatusTimes(incident: Incident, assignment: AssignedApparatus) {
  const department = useDepartmentServices();
  const isOfAssignment = ({ incidentId, apparatusId }: RecordedTime) =>
    incidentId === incident.id && apparatusId === assignment.id;

  return {
    pendingFields: usePendingPayloads('apparatusTime')
      .filter(isOfAssignment)
      .map(({ field }) => field),

    isTimeMutation: (mutation: QueuedMutation) =>
      isMutationOfKind(mutation, 'apparatusTime') && isOfAssignment(mutation.payload),

    recordTime(field: TimeField) {
      enqueueApparatusTime(department, incident, assignment, field);
      void impactAsync(ImpactFeedbackStyle.Heavy);
    },
  };
}
