/** A time zone's offset from UTC, by the server's rules. Those of the system can be outdated. */

import type { UtcOffsetPeriod } from '@/api/schema';

import { resolveSupportedTimeZone } from './time-zones';

type OffsetLookup = (epochMs: number, timeZone: string) => number;

const periodsByZone = new Map<string, { startMs: number; endMs: number; offsetMs: number }[]>();

// Constructing a formatter is far slower than using one.
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

export function registerUtcOffsets(timeZone: string, periods: UtcOffsetPeriod[] = []): void {
  periodsByZone.set(
    timeZone,
    periods.map(({ startsAt, endsAt, offsetSeconds }) => ({
      startMs: Date.parse(startsAt),
      endMs: Date.parse(endsAt),
      offsetMs: offsetSeconds * 1000,
    })),
  );
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: resolveSupportedTimeZone(timeZone),
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

const getSystemOffsetMs: OffsetLookup = (epochMs, timeZone) => {
  const minuteStartMs = new Date(epochMs).setUTCSeconds(0, 0);
  const parts = getFormatter(timeZone).formatToParts(minuteStartMs);
  const getPart = (name: string) => Number(parts.find(({ type }) => type === name)?.value);
  // Hermes on Android formats `h23` with the pattern `kk`, in which the first hour is 24.
  const hour = getPart('hour') % 24;
  return (
    Date.UTC(getPart('year'), getPart('month') - 1, getPart('day'), hour, getPart('minute')) -
    minuteStartMs
  );
};

/** Uses the system's rules outside the registered periods. */
export const getUtcOffsetMs: OffsetLookup = (epochMs, timeZone) =>
  periodsByZone.get(timeZone)?.find(({ startMs, endMs }) => startMs <= epochMs && epochMs < endMs)
    ?.offsetMs ?? getSystemOffsetMs(epochMs, timeZone);

/** Returns the instant that has, by `getTarget`, the wall-clock time of `date` by `getSource`. */
function convertRules(
  date: Date,
  timeZone: string,
  getSource: OffsetLookup,
  getTarget: OffsetLookup,
): Date {
  const wallClockMs = date.getTime() + getSource(date.getTime(), timeZone);
  // The estimate can be on the other side of a clock change.
  const estimateMs = wallClockMs - getTarget(date.getTime(), timeZone);
  return new Date(wallClockMs - getTarget(estimateMs, timeZone));
}

/** Returns the value for which the system's date picker shows the wall-clock time of `instant`. */
export function toPickerValue(instant: Date, timeZone: string): Date {
  return convertRules(instant, timeZone, getUtcOffsetMs, getSystemOffsetMs);
}

export function fromPickerValue(value: Date, timeZone: string): Date {
  return convertRules(value, timeZone, getSystemOffsetMs, getUtcOffsetMs);
}

/**
 * A wall-clock time occurs twice when daylight saving time ends. Returns the occurrence of `value`
 * with the UTC offset of `reference` if it is nearer to `reference`, and otherwise `value`.
 */
export function resolveRepeatedTime(value: Date, reference: Date, timeZone: string): Date {
  const valueMs = value.getTime();
  const referenceMs = reference.getTime();
  const offsetMs = getSystemOffsetMs(referenceMs, timeZone);
  const candidateMs = valueMs + getSystemOffsetMs(valueMs, timeZone) - offsetMs;
  const isOccurrence = getSystemOffsetMs(candidateMs, timeZone) === offsetMs;
  const isNearer = Math.abs(candidateMs - referenceMs) < Math.abs(valueMs - referenceMs);
  return isOccurrence && isNearer ? new Date(candidateMs) : value;
}
