import { addMonthsToDate, type DateRange, getMonthRange } from '@/lib/dates';
import { selectCalendarRange } from '@/lib/statistics-ranges';

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

export function getPresetRange(preset: (typeof RANGE_PRESETS)[number], today: string): DateRange {
  if (preset === 'thisMonth') return getMonthRange(today);
  if (preset === 'lastMonth') return getMonthRange(addMonthsToDate(today, -1));
  const date = preset === 'thisYear' ? today : addMonthsToDate(today, -12);
  const { from, to } = selectCalendarRange('year', date);
  return { from, to };
}
