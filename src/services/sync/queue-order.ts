/** The ordering rules of the sync queue, as pure functions. */

import type { ErrorCode } from '@/api/schema';
import { isMutationOfKind, type QueuedMutation } from '@/stores/sync-queue';

function isSameRecord(first: QueuedMutation, second: QueuedMutation): boolean {
  return first.recordKey !== undefined && first.recordKey === second.recordKey;
}

/** An attempted save cannot be replaced, so one draft can have several. */
function isSaveOfSameDraft(first: QueuedMutation, second: QueuedMutation): boolean {
  return (
    (first.kind === 'reportSave' || first.kind === 'inspectionSave') &&
    first.kind === second.kind &&
    isSameRecord(first, second) &&
    (first.status === 'rejected') === (second.status === 'rejected')
  );
}

/** The server refuses a follow-up that arrives before the inspection that it follows. */
function isFollowUpOf(followUp: QueuedMutation, previous: QueuedMutation): boolean {
  return (
    isMutationOfKind(followUp, 'inspectionSave') &&
    isMutationOfKind(previous, 'inspectionSave') &&
    followUp.payload.inspection.previousInspectionId === previous.payload.inspection.id
  );
}

/** Returns the mutations that must be sent before `mutation`. */
function listPrerequisites(mutations: QueuedMutation[], mutation: QueuedMutation) {
  const mutationIndex = mutations.indexOf(mutation);
  return mutations.filter(
    (other, index) =>
      other.status !== 'rejected' &&
      ((index < mutationIndex && isSameRecord(other, mutation)) || isFollowUpOf(mutation, other)),
  );
}

export function appendMutation(
  mutations: QueuedMutation[],
  added: QueuedMutation,
  replacesPrevious: boolean,
): QueuedMutation[] {
  const previous = mutations.findLast((mutation) => isSameRecord(mutation, added));
  const isReplaced = replacesPrevious && previous?.kind === added.kind && !previous.wasAttempted;
  return [
    ...(isReplaced ? mutations.filter((mutation) => mutation !== previous) : mutations),
    added,
  ];
}

/** Returns the oldest pending mutation that is ready and has no queued prerequisite. */
export function findNextMutation(
  mutations: QueuedMutation[],
  isReady: (mutation: QueuedMutation) => boolean,
): QueuedMutation | undefined {
  return mutations.find(
    (mutation) =>
      mutation.status === 'pending' &&
      listPrerequisites(mutations, mutation).length === 0 &&
      isReady(mutation),
  );
}

/** Rejects `rejected` and the pending mutations of its record, which were built on it. */
export function rejectMutation(
  mutations: QueuedMutation[],
  rejected: QueuedMutation,
  errorCode: ErrorCode,
): QueuedMutation[] {
  return mutations.map((mutation) => {
    const isAffected = mutation.id === rejected.id || isSameRecord(mutation, rejected);
    return isAffected && mutation.status === 'pending'
      ? { ...mutation, status: 'rejected', errorCode }
      : mutation;
  });
}

/** Returns whether `mutation` waits for a failed mutation. */
export function isBlockedByFailure(mutations: QueuedMutation[], mutation: QueuedMutation): boolean {
  return listPrerequisites(mutations, mutation).some(({ status }) => status === 'failed');
}

/** Returns the mutations that the member sees. A draft's oldest save represents its later ones. */
export function listVisibleMutations(mutations: QueuedMutation[]): QueuedMutation[] {
  return mutations.filter(
    (mutation, index) =>
      !mutations.slice(0, index).some((earlier) => isSaveOfSameDraft(earlier, mutation)),
  );
}

/** Returns `discarded`, the saves that it represents and, unless it is rejected, its dependents. */
export function listMutationsToDiscard(
  mutations: QueuedMutation[],
  discarded: QueuedMutation,
): QueuedMutation[] {
  const dependents = mutations
    .slice(mutations.indexOf(discarded) + 1)
    .filter((later) =>
      discarded.status === 'rejected'
        ? isSaveOfSameDraft(discarded, later)
        : isSameRecord(discarded, later),
    );
  return [discarded, ...dependents];
}
