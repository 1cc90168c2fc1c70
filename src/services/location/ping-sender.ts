import type { ApiClient } from '@/api/client';
import { createPing } from '@/api/pings';
import { hasErrorCode, isRejection } from '@/lib/errors';
import { isPingDue, PING_INTERVAL_MS, type PingAttempt, type Position } from '@/lib/location';
import type { SharingSession } from '@/stores/location-sharing';

interface PingSenderOptions {
  getClient: (departmentId: string) => ApiClient;
  /** The server no longer accepts this member's pings for the session's incident. */
  onRejected: (session: SharingSession) => void;
}

/** Sends pings beside the sync queue. A failed ping is replaced by the latest position. */
export function createPingSender({ getClient, onRejected }: PingSenderOptions) {
  const lastAttempts = new WeakMap<SharingSession, PingAttempt>();

  return {
    async sendPingIfDue(session: SharingSession, position: Position) {
      const now = Date.now();
      const { measuredAt, ...fields } = position;
      // The system's first update can be a cached position from long before the response.
      if (measuredAt < session.startedAt - PING_INTERVAL_MS) return;
      if (!isPingDue(lastAttempts.get(session), position, now)) return;

      const attempt: PingAttempt = { position, startedAt: now, status: 'sending' };
      lastAttempts.set(session, attempt);
      try {
        const ageMs = Math.max(0, Math.round(now - measuredAt));
        await createPing(getClient(session.departmentId), session.incidentId, { ...fields, ageMs });
        attempt.status = 'acknowledged';
      } catch (error) {
        attempt.status = 'failed';
        if (isRejection(error) && !hasErrorCode(error, 'validation_failed')) onRejected(session);
      }
    },

    /** Makes a failed ping due at once. */
    resetFailedAttempt(session: SharingSession) {
      if (lastAttempts.get(session)?.status === 'failed') lastAttempts.delete(session);
    },
  };
}
