import { z } from 'zod';

import type { IncidentStatus } from '@/api/schema';
import { t } from '@/translations';

import { type DateRange, formatDate, formatDateRange } from './dates';
import { INCIDENT_TYPES } from './incidents';

export const INCIDENT_STATUSES = ['open', 'active', 'closed'] as const satisfies IncidentStatus[];

function createParamSchema<Value>(schema: z.ZodType<Value>) {
  return schema.optional().catch(undefined).optional();
}

const searchParamsSchema = z.object({
  from: createParamSchema(z.iso.date()),
  to: createParamSchema(z.iso.date()),
  type: createParamSchema(z.enum(INCIDENT_TYPES)),
  status: createParamSchema(z.enum(INCIDENT_STATUSES)),
  stationId: createParamSchema(z.guid()),
  weekday: createParamSchema(z.coerce.number().int().min(0).max(6)),
  hour: createParamSchema(z.coerce.number().int().min(0).max(23)),
  responseTime: createParamSchema(z.enum(['within_goal', 'over_goal', 'missing'])),
  memberId: createParamSchema(z.guid()),
  apparatusId: createParamSchema(z.guid()),
  isImported: createParamSchema(z.stringbool()),
});

export type SearchFilter = z.output<typeof searchParamsSchema>;

/** Ignores each route parameter that is unknown or invalid. */
export function parseSearchParams(params: object): SearchFilter {
  return searchParamsSchema.parse(params);
}

export function buildSearchParams(filter: SearchFilter): Record<string, string> {
  const entries = Object.entries(filter).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
}

export function isFilterEmpty(filter: SearchFilter): boolean {
  return Object.values(filter).every((value) => value === undefined);
}

export function describeDateBounds({ from, to }: Partial<DateRange>): string | undefined {
  if (from && to) return formatDateRange({ from, to });
  if (from) return t('search.dates.fromDate', { date: formatDate(from) });
  return to && t('search.dates.toDate', { date: formatDate(to) });
}
