/** Calendar dates, as `YYYY-MM-DD` strings that belong to no time zone. */

import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { t } from '@/translations';

/** Both dates are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

const DATE_PATTERNS = {
  medium: 'MMM d, yyyy',
  monthDay: 'MMM d',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  weekday: 'EEEE, MMMM d',
  weekdayWithYear: 'EEEE, MMMM d, yyyy',
  weekdayInitial: 'EEEEE',
  weekdayName: 'EEEE',
  shortWeekdayName: 'EEE',
  day: 'd',
  monthInitial: 'MMMMM',
  year: 'yyyy',
  quarterYear: 'QQQ yyyy',
};

function toDateString(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function formatDate(date: string, style: keyof typeof DATE_PATTERNS = 'medium'): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

function isSameYear(first: string, second: string): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** Omits the year when it is the current one. */
export function formatShortDate(date: string, today: string): string {
  return formatDate(date, isSameYear(date, today) ? 'monthDay' : 'medium');
}

/** States a year that both dates share once, as in `Jan 1 – Dec 31, 2026`. */
export function formatDateRange({ from, to }: DateRange): string {
  return from === to ? formatDate(to) : `${formatShortDate(from, to)} – ${formatDate(to)}`;
}

export function formatDayHeading(date: string, today: string): string {
  if (date === today) return t('common.today');
  if (date === addDaysToDate(today, -1)) return t('common.yesterday');
  return formatDate(date, isSameYear(date, today) ? 'weekday' : 'weekdayWithYear');
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toDateString(addDays(parseISO(date), dayCount));
}

export function addMonthsToDate(date: string, monthCount: number): string {
  return toDateString(addMonths(parseISO(date), monthCount));
}

/** The result is negative when `to` precedes `from`. */
export function countDaysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function getWeekRange(date: string): DateRange {
  const day = parseISO(date);
  return { from: toDateString(startOfWeek(day)), to: toDateString(endOfWeek(day)) };
}

export function getMonthRange(date: string): DateRange {
  const day = parseISO(date);
  return { from: toDateString(startOfMonth(day)), to: toDateString(endOfMonth(day)) };
}

export function isDateInRange(date: string, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

export function listDates({ from, to }: DateRange): string[] {
  const dates = [];
  for (let date = from; date <= to; date = addDaysToDate(date, 1)) dates.push(date);
  return dates;
}

export function isRangeReversed({
  from,
  to,
}: {
  from?: string | null;
  to?: string | null;
}): boolean {
  return Boolean(from && to && to < from);
}
