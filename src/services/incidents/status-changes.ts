import { randomUUID } from 'expo-crypto';

import { changeStatus } from '@/api/incidents';
import type { Incident, Member, ResponderState } from '@/api/schema';
import type { DepartmentServices } from '@/services/department';
import type { MutationHandler } from '@/services/sync/mutation-handlers';
import { getMutationAgeMs } from '@/services/sync/sync-queue';
import { isMutationOfKind } from '@/stores/sync-queue';
import { t } from '@/translations';

import { cacheIncident } from './incident-cache';

interface StatusChange {
  incident: Pick<Incident, 'id' | 'number'>;
  state: ResponderState;
  member: Pick<Member, 'id' | 'name' | 'rank'>;
  /** The signed-in member, when they enter the status of another. */
  recorder?: Pick<Member, 'id' | 'name'>;
}

export function enqueueStatusChange(
  department: DepartmentServices,
  { incident, state, member, recorder = member }: StatusChange,
): void {
  const now = new Date().toISOString();
  department.syncQueue.enqueueMutation(department.departmentId, {
    kind: 'statusChange',
    label: t(
      recorder.id === member.id ? 'incidents.statusChangeLabel' : 'map.memberStatus.mutationLabel',
      {
        name: member.name,
        state: t(`incidents.states.${state}`),
        number: incident.number,
      },
    ),
    payload: {
      id: randomUUID(),
      incidentId: incident.id,
      memberId: member.id,
      memberName: member.name,
      memberRank: member.rank,
      state,
      changedAt: now,
      occurredAt: now,
      recordedBy: recorder.id,
      recordedByName: recorder.name,
      isForced: false,
      isHistorical: false,
    },
  });
}

export const statusChangeHandler: MutationHandler<'statusChange'> = {
  async send(mutation, { client, queryClient, syncQueue }) {
    const { id, incidentId, memberId, state } = mutation.payload;
    const ageMs = getMutationAgeMs(mutation);
    cacheIncident(
      queryClient,
      await changeStatus(client, incidentId, { id, memberId, state, ageMs }),
    );
    // This status supersedes the earlier rejected ones of the same member and incident.
    syncQueue.removeMutations(
      (other) =>
        other.status === 'rejected' &&
        other.createdAt <= mutation.createdAt &&
        isMutationOfKind(other, 'statusChange') &&
        other.payload.incidentId === incidentId &&
        other.payload.memberId === memberId,
    );
  },
};
