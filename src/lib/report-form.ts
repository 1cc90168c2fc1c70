import { z } from 'zod';

import type { Incident, Report, ResponderStatus, SaveReportRequest } from '@/api/schema';
import { t } from '@/translations';

import { formatMoneyInput } from './money';
import { deriveTimesFromTimeline, findTimeOrderErrors } from './response-times';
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
  personnelIds: z.array(z.string()),
  propertyLoss: moneySchema,
  injuries: injuriesSchema,
});

export type ReportFormValues = z.input<typeof reportFieldsSchema>;

/** The rules for Submit. A draft saves without meeting them. */
export function createSubmissionSchema(timeZone: string) {
  return reportFieldsSchema.superRefine(
    (values, context) => {
      for (const { field, message } of findTimeOrderErrors(values, timeZone)) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    },
    // By default zod skips this check while another field is invalid.
    { when: () => true },
  );
}

export function buildPrefilledValues(
  incident: Incident,
  timeline: ResponderStatus[],
): ReportFormValues {
  // A member whose only entry is Cleared never attended.
  const attendedEntries = timeline.filter(({ state }) => state !== 'cleared');
  return {
    narrative: '',
    actionsTaken: '',
    ...deriveTimesFromTimeline(incident, timeline),
    personnelIds: [...new Set(attendedEntries.map(({ memberId }) => memberId))],
    propertyLoss: '',
    injuries: '0',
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
    personnelIds: report.personnelIds,
    propertyLoss: formatMoneyInput(report.propertyLoss),
    injuries: String(report.injuries),
  };
}

export type DraftContent = Omit<SaveReportRequest, 'version'>;

/** Omits a field that the server could not store, so that the rest of the draft still syncs. */
export function buildDraftContent(values: ReportFormValues): DraftContent {
  return {
    ...values,
    narrative: longTextSchema.safeParse(values.narrative).data,
    actionsTaken: longTextSchema.safeParse(values.actionsTaken).data,
    propertyLoss: moneySchema.safeParse(values.propertyLoss).data,
    injuries: injuriesSchema.safeParse(values.injuries).data,
  };
}
