import type { DateRangeCount, PeriodCount, PeriodInterval } from '@/api/schema';

import { type DateRange, formatDate, formatDateRange } from './dates';
import { formatIncidentCount } from './statistics';
import { formatCalendarRange, selectCalendarRange } from './statistics-ranges';

const MAX_INITIAL_LABEL_COUNT = 12;

const AXIS_LABEL_STYLES = {
  day: { dateStyle: 'day', maxLabelCount: 8 },
  week: { dateStyle: 'monthDay', maxLabelCount: 4 },
  month: { dateStyle: 'shortMonthYear', maxLabelCount: 3 },
  year: { dateStyle: 'year', maxLabelCount: 5 },
} as const;

export const HEATMAP_OPACITIES = [0.25, 0.5, 0.75, 1];

/** Incident counts as `[weekday][hour]`. */
export type HeatmapCounts = number[][];

/** An omitted index selects every weekday, or every hour. */
export interface HeatmapSelection {
  weekday?: number;
  hour?: number;
}

/** Returns a bound of at least `maxCount` whose half, the middle tick, is a round integer. */
export function calculateAxisMax(maxCount: number): number {
  const half = Math.max(1, maxCount / 2);
  const step = Math.max(1, 10 ** Math.floor(Math.log10(half)) / 2);
  return 2 * Math.ceil(half / step) * step;
}

/** Returns one entry for each period. It is null where a label would overlap its neighbor. */
export function buildAxisLabels(periods: DateRange[], interval: PeriodInterval) {
  if (interval === 'month' && periods.length <= MAX_INITIAL_LABEL_COUNT) {
    return periods.map(({ from }) => formatDate(from, 'monthInitial'));
  }
  const { dateStyle, maxLabelCount } = AXIS_LABEL_STYLES[interval];
  const stride = Math.ceil(periods.length / maxLabelCount);
  return periods.map(({ from }, index) => (index % stride ? null : formatDate(from, dateStyle)));
}

/** Names a whole calendar month or year, and gives the dates of any other range. */
export function formatPeriod(range: DateRange): string {
  const unit = (['month', 'year'] as const).find((candidate) => {
    const { from, to } = selectCalendarRange(candidate, range.from);
    return from === range.from && to === range.to;
  });
  return unit ? formatCalendarRange(unit, range.from) : formatDateRange(range);
}

/** Returns `2026`, or `2025–2026` for a range that spans years, shifted by `yearOffset`. */
export function formatYears({ from, to }: DateRange, yearOffset = 0): string {
  const years = [from, to].map((date) => Number(formatDate(date, 'year')) + yearOffset);
  return [...new Set(years)].join('–');
}

function describeRangeCount(range: DateRangeCount): string {
  return `${formatPeriod(range)}: ${formatIncidentCount(range.incidentCount)}`;
}

export function describePeriods(periods: PeriodCount[]): string {
  return periods
    .map((period) => (period.previousYear ? [period, period.previousYear] : [period]))
    .map((ranges) => ranges.map(describeRangeCount).join('; '))
    .join('. ');
}

export function sumHeatmapCounts(counts: HeatmapCounts, { weekday, hour }: HeatmapSelection) {
  return counts
    .filter((_, index) => weekday === undefined || index === weekday)
    .flatMap((row) => row.filter((_, index) => hour === undefined || index === hour))
    .reduce((sum, count) => sum + count, 0);
}

/** Returns the cell with the highest count. Of equal cells, it returns the first. */
export function findPeakCell(counts: HeatmapCounts): HeatmapSelection {
  const maxCount = Math.max(...counts.flat());
  const weekday = counts.findIndex((row) => row.includes(maxCount));
  return { weekday, hour: counts[weekday]?.indexOf(maxCount) };
}

/** Returns 0 only when `count` is 0, so that a single incident stays visible. */
export function getHeatmapOpacity(count: number, maxCount: number): number {
  return HEATMAP_OPACITIES[Math.ceil((count / maxCount) * HEATMAP_OPACITIES.length) - 1] ?? 0;
}
