/** What starts and ends a sharing session. */

import { matchQuery, type QueryClient } from '@tanstack/react-query';

import type { Incident } from '@/api/schema';
import { isRejection } from '@/lib/errors';
import { incidentKeys } from '@/services/incidents/incident-cache';
import type { SharingSession } from '@/stores/location-sharing';
import { isMutationOfKind, type QueuedMutation } from '@/stores/sync-queue';

/** The member's own Responding starts a session, and any other own status ends that incident's. */
export function applyQueuedMutation(
  sessions: SharingSession[],
  mutation: QueuedMutation,
): SharingSession[] {
  if (!isMutationOfKind(mutation, 'statusChange')) return sessions;
  const { id: mutationId, departmentId, createdAt: startedAt } = mutation;
  const { incidentId, memberId, recordedBy, state } = mutation.payload;
  if (memberId !== recordedBy) return sessions;

  const others = sessions.filter((session) => session.incidentId !== incidentId);
  return state === 'responding'
    ? [...others, { mutationId, departmentId, incidentId, startedAt }]
    : others;
}

/** Reports, after each poll, the incidents to which the server says that the member is responding. */
export function addRespondingListener(
  queryClient: QueryClient,
  listener: (incidentIds: string[]) => void,
): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    if (!matchQuery({ queryKey: incidentKeys.inProgress }, query)) return;

    if (action.type === 'success' && !action.manual) {
      const incidents: Incident[] = query.state.data;
      listener(incidents.filter(({ ownState }) => ownState === 'responding').map(({ id }) => id));
    } else if (action.type === 'error' && isRejection(action.error)) {
      listener([]);
    }
  });
}
