import type { KeyValueStorage } from '@/adapters/storage';
import { MAX_SHARING_DURATION_MS, type Position } from '@/lib/location';
import type { DepartmentServices } from '@/services/department';
import type { DeviceServices } from '@/services/device';
import type { SyncQueue } from '@/services/sync/sync-queue';
import { createSharingSessionStore, type SharingSession } from '@/stores/location-sharing';
import type { SyncQueueState } from '@/stores/sync-queue';

import { createLocationSubscription } from './location-subscription';
import { createPingSender } from './ping-sender';
import { addRespondingListener, applyQueuedMutation } from './sharing-sessions';

const TICK_INTERVAL_MS = 1000;

interface LocationSharingOptions {
  device: DeviceServices;
  storage: KeyValueStorage;
  syncQueue: SyncQueue;
  getDepartment: (departmentId: string) => DepartmentServices;
}

/** Shares the phone's position with each incident to which its user is responding. */
export function createLocationSharing({
  device,
  storage,
  syncQueue,
  getDepartment,
}: LocationSharingOptions) {
  const store = createSharingSessionStore(storage);
  const subscription = createLocationSubscription(device.adapters.location);
  const pingSender = createPingSender({
    getClient: (departmentId) => getDepartment(departmentId).client,
    onRejected: (rejected) => endSessions((session) => session === rejected),
  });
  let latestPosition: Position | undefined;
  let tickTimer: ReturnType<typeof setInterval> | undefined;
  let pollListenerRemovers: (() => void)[] = [];

  const listSessions = () => store.getState().sessions;
  const isEnabled = () =>
    listSessions().length > 0 && device.preferences.getState().isLocationSharingEnabled;
  const findMutation = ({ mutationId }: SharingSession) =>
    syncQueue.store.getState().mutations.find(({ id }) => id === mutationId);
  const isAcknowledged = (session: SharingSession) => findMutation(session) === undefined;
  const isExpired = ({ startedAt }: SharingSession) =>
    Date.now() - startedAt >= MAX_SHARING_DURATION_MS;

  function setSessions(sessions: SharingSession[], { shouldPrompt = false } = {}) {
    store.setState({ sessions });
    subscription.setEnabled(isEnabled(), { shouldPrompt });
    if (!isEnabled()) latestPosition = undefined;

    clearInterval(tickTimer);
    if (sessions.length > 0) tickTimer = setInterval(processSessions, TICK_INTERVAL_MS);
    pollListenerRemovers.forEach((removeListener) => removeListener());
    pollListenerRemovers = sessions.map(watchServerState);
  }

  /** A rejected ping also ends a session, but a phone that has no position sends none. */
  function watchServerState(session: SharingSession) {
    return addRespondingListener(getDepartment(session.departmentId).queryClient, (incidentIds) => {
      if (isAcknowledged(session) && !incidentIds.includes(session.incidentId)) {
        endSessions((other) => other === session);
      }
    });
  }

  function endSessions(predicate: (session: SharingSession) => boolean) {
    const remaining = listSessions().filter((session) => !predicate(session));
    if (remaining.length < listSessions().length) setSessions(remaining);
  }

  async function processSessions() {
    endSessions((session) => isExpired(session) || findMutation(session)?.status === 'rejected');
    const position = latestPosition;
    if (!position) return;
    const sessions = listSessions().filter(isAcknowledged);
    await Promise.all(sessions.map((session) => pingSender.sendPingIfDue(session, position)));
  }

  function handleQueueChange(queue: SyncQueueState, previousQueue: SyncQueueState) {
    const previousIds = new Set(previousQueue.mutations.map(({ id }) => id));
    const previous = listSessions();
    const sessions = queue.mutations
      .filter(({ id }) => !previousIds.has(id))
      .reduce(applyQueuedMutation, previous);
    if (sessions !== previous) {
      setSessions(sessions, {
        shouldPrompt: sessions.some((session) => !previous.includes(session)),
      });
    }
    void processSessions();
  }

  /** Retries a failed start and a failed ping. It never shows the permission prompt. */
  function resumeSharing() {
    subscription.refreshSubscription();
    listSessions().forEach(pingSender.resetFailedAttempt);
    void processSessions();
  }

  const listenerRemovers = [
    syncQueue.store.subscribe(handleQueueChange),
    device.connectivity.addRetryListener(resumeSharing),
    device.preferences.subscribe((preferences, previous) => {
      if (preferences.isLocationSharingEnabled === previous.isLocationSharingEnabled) return;
      setSessions(listSessions(), { shouldPrompt: true });
    }),
  ];
  setSessions(listSessions().filter((session) => !isExpired(session)));

  return {
    store,
    subscriptionStore: subscription.store,
    resumeSharing,
    requestAccess: () => subscription.refreshSubscription({ shouldPrompt: true }),

    /** Android suspends timers in the background, so each update also does the timers' work. */
    async handlePosition(position: Position) {
      if (isEnabled()) latestPosition = position;
      subscription.recordUpdate();
      syncQueue.sendDueMutations();
      await processSessions();
    },

    endDepartmentSessions(departmentId: string) {
      endSessions((session) => session.departmentId === departmentId);
    },

    stopSharing() {
      listenerRemovers.forEach((removeListener) => removeListener());
      setSessions([]);
    },
  };
}
