import { addMonthsToDate, type DateRange, formatDate, getMonthRange } from '@/lib/dates';

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

export function getPresetRange(preset: (typeof RANGE_PRESETS)[number], today: string): DateRange {
  if (preset === 'thisMonth') return getMonthRange(today);
  if (preset === 'lastMonth') return getMonthRange(addMonthsToDate(today, -1));
  const year = formatDate(preset === 'thisYear' ? today : addMonthsToDate(today, -12), 'year');
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}
