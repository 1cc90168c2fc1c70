/** The ordering rules of the sync queue, as pure functions. */

import type { ErrorCode } from '@/api/schema';
import type { QueuedMutation } from '@/stores/sync-queue';

function isSameRecord(first: QueuedMutation, second: QueuedMutation): boolean {
  return first.recordKey !== undefined && first.recordKey === second.recordKey;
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

/** Returns the oldest pending mutation that is ready and follows no queued one of its record. */
export function findNextMutation(
  mutations: QueuedMutation[],
  isReady: (mutation: QueuedMutation) => boolean,
): QueuedMutation | undefined {
  const queuedMutations = mutations.filter(({ status }) => status !== 'rejected');
  return queuedMutations.find(
    (mutation, index) =>
      mutation.status === 'pending' &&
      !queuedMutations.slice(0, index).some((earlier) => isSameRecord(earlier, mutation)) &&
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

/** Returns whether a failed mutation of the same record precedes `mutation`. */
export function isBlockedByFailure(mutations: QueuedMutation[], mutation: QueuedMutation): boolean {
  return mutations
    .slice(0, mutations.indexOf(mutation))
    .some((earlier) => earlier.status === 'failed' && isSameRecord(earlier, mutation));
}

/** Returns `discarded` and, unless it is rejected, the later mutations that depend on it. */
export function listMutationsToDiscard(
  mutations: QueuedMutation[],
  discarded: QueuedMutation,
): QueuedMutation[] {
  const dependents = mutations
    .slice(mutations.indexOf(discarded) + 1)
    .filter((later) => discarded.status !== 'rejected' && isSameRecord(discarded, later));
  return [discarded, ...dependents];
}
