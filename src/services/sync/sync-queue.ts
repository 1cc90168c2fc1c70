import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand';

import { ApiError, describeError, isRejection, NetworkError } from '@/lib/errors';
import type {
  MutationKind,
  NewMutation,
  QueuedMutation,
  SyncQueueState,
} from '@/stores/sync-queue';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { appendMutation, findNextMutation, rejectMutation } from './queue-order';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;
const MAX_INTERNAL_ERRORS = 5;

type MutationPredicate = (mutation: QueuedMutation) => boolean;

interface SyncQueueOptions {
  store: StoreApi<SyncQueueState>;
  isReady: MutationPredicate;
  send: (mutation: QueuedMutation) => Promise<void>;
}

export interface EnqueueOptions {
  /** Replaces the record's last mutation, if that has the same kind and was never attempted. */
  replacesPrevious?: boolean;
  /** Waits this long before sending, unless another mutation is queued first. */
  debounceMs?: number;
}

export type SyncQueue = ReturnType<typeof createSyncQueue>;

/** Sends stored mutations one at a time, first in, first out, until the server acknowledges each. */
export function createSyncQueue({ store, isReady, send }: SyncQueueOptions) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;
  let isStopped = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let backoffEndsAt = 0;
  let debounce = { id: '', endsAt: 0 };
  const toastSuppressors = new Set<MutationPredicate>();

  // The debounce timer would not fire in the background.
  const appStateSubscription = AppState.addEventListener('change', () => {
    debounce.endsAt = 0;
    sendDueMutations();
  });

  function updateMutations(update: (mutations: QueuedMutation[]) => QueuedMutation[]) {
    // After sign-out, the stored queue can belong to a new instance.
    if (!isStopped) store.setState(({ mutations }) => ({ mutations: update(mutations) }));
  }

  function updateMutation(id: string, changes: Partial<QueuedMutation>) {
    updateMutations((mutations) =>
      mutations.map((mutation) => (mutation.id === id ? { ...mutation, ...changes } : mutation)),
    );
  }

  function removeMutations(predicate: MutationPredicate) {
    updateMutations((mutations) => mutations.filter((mutation) => !predicate(mutation)));
    sendDueMutations();
  }

  /** Sends what is past its backoff and debounce. It needs no timer, which Android can suspend. */
  function sendDueMutations() {
    queueMicrotask(sendNextMutation);
  }

  /** Ends the backoff, and starts the next one from its initial delay. */
  function resumeSending() {
    backoffEndsAt = 0;
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    sendDueMutations();
  }

  function handleTimeout() {
    // The deadlines are cleared, not compared, because the phone's clock can have been set back.
    backoffEndsAt = 0;
    debounce.endsAt = 0;
    sendDueMutations();
  }

  async function sendNextMutation() {
    if (isSending || isStopped) return;
    clearTimeout(timer);
    const mutation = findNextMutation(store.getState().mutations, isReady);
    if (!mutation) return;
    const dueAt = Math.max(backoffEndsAt, mutation.id === debounce.id ? debounce.endsAt : 0);
    if (Date.now() < dueAt) {
      timer = setTimeout(handleTimeout, dueAt - Date.now());
      return;
    }

    isSending = true;
    try {
      if (!mutation.wasAttempted) updateMutation(mutation.id, { wasAttempted: true });
      await send(mutation);
      updateMutations((mutations) => mutations.filter(({ id }) => id !== mutation.id));
      resumeSending();
    } catch (error) {
      if (!isStopped) handleFailure(mutation, error);
    } finally {
      isSending = false;
    }
  }

  function handleFailure(mutation: QueuedMutation, error: unknown) {
    const internalErrorCount = mutation.internalErrorCount + Number(isInternalError(error));
    if (isRejection(error)) {
      updateMutations((mutations) => rejectMutation(mutations, mutation, error.code));
    } else if (internalErrorCount >= MAX_INTERNAL_ERRORS) {
      updateMutation(mutation.id, { status: 'failed', errorCode: 'internal_error' });
    } else {
      const retryCause = error instanceof NetworkError ? 'noResponse' : 'error';
      updateMutation(mutation.id, { internalErrorCount, retryCause });
      backoffEndsAt = Date.now() + retryDelayMs;
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      sendDueMutations();
      return;
    }
    if (!isRejection(error) || ![...toastSuppressors].some((matches) => matches(mutation))) {
      showToast(
        t('sync.notSentToast', { label: mutation.label, reason: describeError(error) }),
        'danger',
      );
    }
    resumeSending();
  }

  return {
    store,
    removeMutations,
    resumeSending,
    sendDueMutations,

    /** Stores the mutation before it returns, so that it survives the app being killed. */
    enqueueMutation<Kind extends MutationKind>(
      departmentId: string,
      mutation: NewMutation<Kind>,
      { replacesPrevious = false, debounceMs = 0 }: EnqueueOptions = {},
    ) {
      const queued: QueuedMutation = {
        ...mutation,
        id: randomUUID(),
        departmentId,
        createdAt: Date.now(),
        status: 'pending',
        wasAttempted: false,
        internalErrorCount: 0,
      };
      updateMutations((mutations) => appendMutation(mutations, queued, replacesPrevious));
      debounce = { id: queued.id, endsAt: queued.createdAt + debounceMs };
      // A debounced mutation is queued on each keystroke, which must not each cause an attempt.
      if (debounceMs > 0) sendDueMutations();
      else resumeSending();
    },

    /** For a screen that shows the rejections itself. Call the returned function to undo it. */
    suppressRejectionToasts(matches: MutationPredicate): () => void {
      toastSuppressors.add(matches);
      return () => void toastSuppressors.delete(matches);
    },

    retryMutation(id: string) {
      updateMutation(id, { status: 'pending', internalErrorCount: 0, errorCode: undefined });
      resumeSending();
    },

    stopSending() {
      isStopped = true;
      clearTimeout(timer);
      appStateSubscription.remove();
    },
  };
}

/** A 500, or an exception in the app itself: either may recur for this one mutation forever. */
function isInternalError(error: unknown): boolean {
  return error instanceof ApiError ? error.status === 500 : !(error instanceof NetworkError);
}

/** Returns `ageMs` for an attempt that starts now. */
export function getMutationAgeMs(mutation: QueuedMutation): number {
  return Math.max(0, Date.now() - mutation.createdAt);
}
