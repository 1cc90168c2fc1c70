import { z } from 'zod';

import type { NerisSection, Report, ResponderStatus, SaveReportRequest } from '@/api/schema';
import { t } from '@/translations';

import { MAX_PHOTO_COUNT } from './media';
import { formatMoneyInput } from './money';
import type { ReportedIncident } from './reports';
import {
  createResponseTimesRefinement,
  deriveTimesFromTimeline,
  TIME_FIELDS,
  type TimeField,
} from './response-times';
import { countCharacters } from './text';
import { longTextSchema, moneySchema } from './validation';

const MIN_NARRATIVE_LENGTH = 20;

const timeSchema = z.string().nullable();
const injuriesSchema = z
  .string()
  .trim()
  .regex(/^\d{0,6}$/, t('reports.editor.invalidInjuries'))
  .transform(Number);

const reportFieldsSchema = z.object({
  narrative: longTextSchema.refine(
    (text) => countCharacters(text) >= MIN_NARRATIVE_LENGTH,
    t('reports.editor.narrativeTooShort', { minLength: MIN_NARRATIVE_LENGTH }),
  ),
  actionsTaken: longTextSchema,
  dispatchedAt: timeSchema,
  enRouteAt: timeSchema,
  onSceneAt: timeSchema,
  clearedAt: timeSchema,
  apparatusIds: z.array(z.string()),
  personnelIds: z.array(z.string()),
  propertyLoss: moneySchema,
  injuries: injuriesSchema,
  photoKeys: z.array(z.string()).max(MAX_PHOTO_COUNT, t('errors.fields.too_many')),
  // The section never blocks a save or a submission. The server's checklist holds its rules.
  neris: z.custom<NerisSection | null>(),
});

export type ReportFormValues = z.input<typeof reportFieldsSchema>;
export type ReportField = keyof ReportFormValues;

export const REPORT_FIELDS = Object.keys(reportFieldsSchema.shape) as ReportField[];

export function getFieldLabel(field: ReportField): string {
  return t(isTimeField(field) ? `incidents.times.${field}` : `reports.fields.${field}`);
}

export function isTimeField(field: ReportField): field is TimeField {
  return TIME_FIELDS.some((timeField) => timeField === field);
}

/** The rules for Submit. A draft saves without meeting them. */
export function createSubmissionSchema(timeZone: string) {
  return reportFieldsSchema.superRefine(
    createResponseTimesRefinement(timeZone),
    // By default zod skips this check while another field is invalid.
    { when: () => true },
  );
}

export const reviewCommentSchema = z.object({
  comment: longTextSchema.min(1, t('errors.fields.required')),
});

export function buildPrefilledValues(
  incident: ReportedIncident,
  timeline: ResponderStatus[],
): ReportFormValues {
  // A member whose only entry is Cleared never attended.
  const attendedEntries = timeline.filter(({ state }) => state !== 'cleared');
  return {
    narrative: '',
    actionsTaken: '',
    ...deriveTimesFromTimeline(incident, timeline),
    apparatusIds: incident.apparatus.map(({ id }) => id),
    personnelIds: [...new Set(attendedEntries.map(({ memberId }) => memberId))],
    propertyLoss: '',
    injuries: '0',
    photoKeys: [],
    neris: null,
  };
}

export function buildStoredValues(report: Report): ReportFormValues {
  const { narrative, actionsTaken, dispatchedAt, enRouteAt, onSceneAt, clearedAt } = report;
  return {
    narrative,
    actionsTaken,
    dispatchedAt,
    enRouteAt,
    onSceneAt,
    clearedAt,
    apparatusIds: report.apparatusIds,
    personnelIds: report.personnelIds,
    propertyLoss: formatMoneyInput(report.propertyLoss),
    injuries: String(report.injuries),
    photoKeys: report.photoKeys,
    neris: report.neris,
  };
}

/** What the server can store. Unlike a submission, a draft's narrative can be short. */
const draftSchema = reportFieldsSchema.extend({ narrative: longTextSchema });

export function isStorable(values: ReportFormValues): boolean {
  return draftSchema.safeParse(values).success;
}

/** Takes from `fallback` each field that the server could not store, so that the rest syncs. */
export function buildStorableValues(
  values: ReportFormValues,
  fallback: ReportFormValues,
): ReportFormValues {
  const invalidFields = REPORT_FIELDS.filter(
    (field) => !draftSchema.shape[field].safeParse(values[field]).success,
  );
  return { ...values, ...pickFields(fallback, invalidFields) };
}

/** `values` must be storable. */
export function buildDraftContent(values: ReportFormValues): Omit<SaveReportRequest, 'version'> {
  return draftSchema.parse(values);
}

export function pickFields(
  values: Partial<ReportFormValues>,
  fields: readonly ReportField[],
): Partial<ReportFormValues> {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}
