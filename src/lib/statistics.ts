import { t } from '@/translations';

import { addDaysToDate, formatDate } from './dates';

const REFERENCE_SUNDAY = '2023-01-01';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function splitSeconds(totalSeconds: number) {
  return { minutes: Math.floor(totalSeconds / 60), seconds: totalSeconds % 60 };
}

/** Returns minutes and seconds, as in `6:12`, or a dash for null. */
export function formatSeconds(totalSeconds: number | null): string {
  if (totalSeconds === null) return t('statistics.noValue');
  const { minutes, seconds } = splitSeconds(totalSeconds);
  return `${minutes}:${padNumber(seconds)}`;
}

/** Names the units, as in `6 min 12 s`. A screen reader reads `6:12` as a time of day. */
export function describeSeconds(totalSeconds: number | null): string {
  if (totalSeconds === null) return t('common.unknown');
  const { minutes, seconds } = splitSeconds(totalSeconds);
  const minutesText = t('common.duration.minutes', { count: minutes });
  const secondsText = t('common.duration.seconds', { count: seconds });
  if (minutes === 0) return secondsText;
  return seconds === 0 ? minutesText : `${minutesText} ${secondsText}`;
}

export function formatNumber(value: number): string {
  return t('statistics.number', { value });
}

export function formatPercent(value: number | null): string {
  return value === null ? t('statistics.noValue') : t('statistics.percent', { value });
}

export function formatIncidentCount(count: number): string {
  return t('statistics.incidentCount', { count });
}

/** The server has rounded `changePercent` to a tenth. Rounding again would turn 8.49 into 9. */
export function describeChange(incidentCount: number, changePercent: number | null): string {
  const noun = t('statistics.change.noun', { count: incidentCount });
  if (changePercent === null) return noun;
  const percent = Math.abs(changePercent);
  if (percent === 0) return t('statistics.change.none', { noun });
  return t(`statistics.change.${changePercent > 0 ? 'increase' : 'decrease'}`, { noun, percent });
}

/** `weekday` 0 is Sunday. */
export function formatWeekday(
  weekday: number,
  style: 'weekdayName' | 'shortWeekdayName' = 'weekdayName',
): string {
  return formatDate(addDaysToDate(REFERENCE_SUNDAY, weekday), style);
}

export function formatHour(hour: number): string {
  return `${padNumber(hour)}:00`;
}

export function formatHourRange(hour: number): string {
  return `${formatHour(hour)}–${padNumber(hour)}:59`;
}
