/** Instants, shown in a department's time zone and never in the phone's. */

import { t } from '@/translations';

import { formatDate, formatShortDate } from './dates';
import { getUtcOffsetMs } from './utc-offsets';

/** An RFC 3339 string, or milliseconds since the epoch. */
export type Instant = string | number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns `YYYY-MM-DDTHH:mm`. */
function toWallClockTime(instant: Instant, timeZone: string): string {
  const epochMs = toEpochMs(instant);
  return new Date(epochMs + getUtcOffsetMs(epochMs, timeZone)).toISOString().slice(0, 16);
}

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

export function truncateToMinute(instant: Instant): string {
  return new Date(Math.floor(toEpochMs(instant) / MINUTE_MS) * MINUTE_MS).toISOString();
}

export function toZonedDate(instant: Instant, timeZone: string): string {
  return toWallClockTime(instant, timeZone).slice(0, 10);
}

/** Returns 24-hour time, such as `14:32`. */
export function formatTime(instant: Instant, timeZone: string): string {
  return toWallClockTime(instant, timeZone).slice(11);
}

export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatDate(toZonedDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}

/** Returns the time, after as much of the date as differs from the date of `reference`. */
export function formatTimeRelativeTo(
  instant: Instant,
  reference: Instant,
  timeZone: string,
): string {
  const date = toZonedDate(instant, timeZone);
  const referenceDate = toZonedDate(reference, timeZone);
  const time = formatTime(instant, timeZone);
  return date === referenceDate ? time : `${formatShortDate(date, referenceDate)}, ${time}`;
}

/** Returns a duration in its largest whole unit, such as `8 s` or `3 min`. */
export function formatDuration(durationMs: number): string {
  const countUnits = (unitMs: number) => ({ count: Math.max(0, Math.floor(durationMs / unitMs)) });
  if (durationMs < MINUTE_MS) return t('common.duration.seconds', countUnits(SECOND_MS));
  if (durationMs < HOUR_MS) return t('common.duration.minutes', countUnits(MINUTE_MS));
  if (durationMs < DAY_MS) return t('common.duration.hours', countUnits(HOUR_MS));
  return t('common.duration.days', countUnits(DAY_MS));
}

export function formatTimeAgo(instant: Instant, now: number): string {
  const elapsedMs = now - toEpochMs(instant);
  if (elapsedMs < MINUTE_MS) return t('common.justNow');
  return t('common.timeAgo', { duration: formatDuration(elapsedMs) });
}
