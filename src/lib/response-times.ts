/** The four times that a report, and each apparatus on an incident, records. */

import type { z } from 'zod';

import type { Incident, ResponderState, ResponderStatus } from '@/api/schema';
import { t } from '@/translations';

import { formatTimeRelativeTo, HOUR_MS, toEpochMs, truncateToMinute } from './instants';

export const TIME_FIELDS = ['dispatchedAt', 'enRouteAt', 'onSceneAt', 'clearedAt'] as const;

/** Allows for an estimated time and an inexact clock, and catches a wrong day. */
const MAX_FUTURE_OFFSET_MS = HOUR_MS;

export type TimeField = (typeof TIME_FIELDS)[number];
export type ResponseTimes = Record<TimeField, string | null>;

/** Returns the given times of the fields before `field` that are later than `time`. */
function listConflictingTimes(times: ResponseTimes, field: TimeField, time: string) {
  return TIME_FIELDS.slice(0, TIME_FIELDS.indexOf(field)).flatMap((earlierField) => {
    const earlierTime = times[earlierField];
    return earlierTime && toEpochMs(earlierTime) > toEpochMs(time)
      ? [{ earlierField, earlierTime }]
      : [];
  });
}

/** Compares every pair of given times, and puts each error on the later field. */
export function findTimeOrderErrors(times: ResponseTimes, timeZone: string) {
  return TIME_FIELDS.flatMap((field) => {
    const time = times[field];
    const conflict = time && listConflictingTimes(times, field, time).at(-1);
    if (!conflict) return [];
    const message = t('incidents.times.outOfOrder', {
      later: t(`incidents.times.${field}`),
      earlier: t(`incidents.times.${conflict.earlierField}`).toLowerCase(),
      time: formatTimeRelativeTo(conflict.earlierTime, time, timeZone),
    });
    return [{ field, message }];
  });
}

function findFutureTimeErrors(times: ResponseTimes) {
  return TIME_FIELDS.flatMap((field) => {
    const time = times[field];
    const isFuture = time && toEpochMs(time) > Date.now() + MAX_FUTURE_OFFSET_MS;
    return isFuture ? [{ field, message: t('errors.fields.in_future') }] : [];
  });
}

/** Returns the zod refinement that rejects times that are out of order or in the future. */
export function createResponseTimesRefinement(timeZone: string) {
  return (times: ResponseTimes, context: z.RefinementCtx) => {
    const errors = [...findTimeOrderErrors(times, timeZone), ...findFutureTimeErrors(times)];
    for (const { field, message } of errors) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  };
}

/**
 * Recorded times have seconds and picked times have none. This moves a picked 14:34 up to an
 * earlier field's 14:34:40, so that two times that look equal are not out of order.
 */
export function alignPickedTime(times: ResponseTimes, field: TimeField, picked: string): string {
  const sameMinute = listConflictingTimes(times, field, picked).filter(
    ({ earlierTime }) => truncateToMinute(earlierTime) === truncateToMinute(picked),
  );
  return sameMinute.at(-1)?.earlierTime ?? picked;
}

/**
 * Returns, among the incident's apparatus and responders, the first dispatch, departure and
 * arrival and, once no responder remains, the last clearing.
 */
export function deriveTimesFromTimeline(
  incident: Pick<Incident, 'openedAt' | 'apparatus' | 'responderCount'>,
  timeline: ResponderStatus[],
): ResponseTimes {
  // A member's own Cleared that synced after a force-clear has the real time.
  const entries = timeline.filter(
    (entry, index) =>
      !entry.isForced ||
      !timeline
        .slice(index + 1)
        .some((later) => later.memberId === entry.memberId && later.state === 'cleared'),
  );
  const listTimes = (field: TimeField, state?: ResponderState) =>
    [
      ...incident.apparatus.flatMap((apparatus) => apparatus[field] ?? []),
      ...entries.filter((entry) => entry.state === state).map((entry) => entry.occurredAt),
    ].sort((first, second) => toEpochMs(first) - toEpochMs(second));
  const lastClearedAt = listTimes('clearedAt', 'cleared').at(-1) ?? null;
  const times = {
    dispatchedAt: listTimes('dispatchedAt')[0] ?? incident.openedAt,
    enRouteAt: listTimes('enRouteAt', 'responding')[0] ?? null,
    onSceneAt: listTimes('onSceneAt', 'on_scene')[0] ?? null,
    clearedAt: incident.responderCount === 0 ? lastClearedAt : null,
  };

  // Apparatus can be dispatched after the first responder has left.
  const isDispatchLate = Object.values(times).some(
    (time) => time && toEpochMs(time) < toEpochMs(times.dispatchedAt),
  );
  return isDispatchLate ? { ...times, dispatchedAt: incident.openedAt } : times;
}
