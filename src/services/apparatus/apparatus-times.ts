import { assignApparatus } from '@/api/apparatus';
import { fetchIncident } from '@/api/incidents';
import type { AssignedApparatus, Incident } from '@/api/schema';
import { isTimeApplicable } from '@/lib/apparatus-assignments';
import { alignPickedTime, type TimeField } from '@/lib/response-times';
import type { DepartmentServices } from '@/services/department';
import { cacheIncident } from '@/services/incidents/incident-cache';
import type { MutationHandler } from '@/services/sync/mutation-handlers';
import { t } from '@/translations';

import { invalidateApparatus } from './apparatus-cache';

/** Queues the current time as the `field` of `assignment`. */
export function enqueueApparatusTime(
  department: DepartmentServices,
  incident: Pick<Incident, 'id' | 'number'>,
  assignment: AssignedApparatus,
  field: TimeField,
): void {
  department.syncQueue.enqueueMutation(department.departmentId, {
    kind: 'apparatusTime',
    label: t('apparatus.times.mutationLabel', {
      unitNumber: assignment.unitNumber,
      label: t(`incidents.times.${field}`),
      number: incident.number,
    }),
    payload: {
      incidentId: incident.id,
      apparatusId: assignment.id,
      assignedAt: assignment.assignedAt,
      field,
      time: alignPickedTime(assignment, field, new Date().toISOString()),
    },
  });
}

export const apparatusTimeHandler: MutationHandler<'apparatusTime'> = {
  async send({ payload }, { client, queryClient }) {
    const { incidentId, apparatusId, field, time } = payload;
    // The PUT alone would assign an unassigned apparatus again, or overwrite a corrected time.
    let incident = await fetchIncident(client, incidentId);
    if (incident.apparatus.some((assignment) => isTimeApplicable(payload, assignment))) {
      incident = await assignApparatus(client, incidentId, apparatusId, { [field]: time });
    }
    cacheIncident(queryClient, incident);
    void invalidateApparatus(queryClient, apparatusId);
  },
};
