import { addMonthsToDate, type DateRange, formatDate, getMonthRange } from '@/lib/dates';
import { hasErrorCode } from '@/lib/errors';
import { t } from '@/translations';

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

export function getPresetRange(preset: (typeof RANGE_PRESETS)[number], today: string): DateRange {
  if (preset === 'thisMonth') return getMonthRange(today);
  if (preset === 'lastMonth') return getMonthRange(addMonthsToDate(today, -1));
  const year = formatDate(preset === 'thisYear' ? today : addMonthsToDate(today, -12), 'year');
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** Returns undefined unless `error` is the server's rejection of the dates. */
export function describeRangeError(error: unknown): string | undefined {
  if (!hasErrorCode(error, 'validation_failed')) return undefined;
  const isReversed = error.fieldErrors.some(({ code }) => code === 'out_of_order');
  return t(isReversed ? 'neris.export.reversedRange' : 'neris.export.longRange');
}
