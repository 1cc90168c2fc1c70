import { addDaysToDate, addMonthsToDate, type DateRange, formatDate, getMonthRange } from './dates';

const RANGE_UNITS = {
  month: { monthCount: 1, dateStyle: 'monthYear' },
  quarter: { monthCount: 3, dateStyle: 'quarterYear' },
  year: { monthCount: 12, dateStyle: 'year' },
} as const;

export const RANGE_KINDS = ['month', 'quarter', 'year', 'custom'] as const;

export type RangeUnit = keyof typeof RANGE_UNITS;
export type RangeKind = (typeof RANGE_KINDS)[number];

export interface RangeSelection extends DateRange {
  kind: RangeKind;
}

/** Returns the calendar month, quarter or year that contains `date`. */
export function selectCalendarRange(unit: RangeUnit, date: string): RangeSelection {
  const { monthCount } = RANGE_UNITS[unit];
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const from = addMonthsToDate(getMonthRange(date).from, -(monthIndex % monthCount));
  return { kind: unit, from, to: addDaysToDate(addMonthsToDate(from, monthCount), -1) };
}

/** A custom range keeps the dates. Any other contains the earlier of `range.to` and `today`. */
export function changeRangeKind(range: DateRange, kind: RangeKind, today: string): RangeSelection {
  if (kind === 'custom') return { ...range, kind };
  return selectCalendarRange(kind, range.to < today ? range.to : today);
}

export function formatCalendarRange(unit: RangeUnit, date: string): string {
  return formatDate(date, RANGE_UNITS[unit].dateStyle);
}
