import { z } from 'zod';

import type { InspectionContent, InspectionResult } from '@/api/schema';
import { t } from '@/translations';

import { addDaysToDate, formatDate } from './dates';
import { INSPECTION_RESULTS } from './inspections';
import { longTextSchema } from './validation';

const DEFAULT_FOLLOW_UP_DAYS = 30;

interface InspectionDateLimits {
  today: string;
  /** The date of the inspection that this one follows up. */
  previousDate?: string;
  /** The date of the inspection that follows this one up. */
  nextDate?: string;
}

const fieldsSchema = z.object({
  date: z.string(),
  inspectorId: z.string(),
  result: z.enum(INSPECTION_RESULTS).nullable(),
  violations: longTextSchema,
  followUpDate: z.string().nullable(),
  photoKeys: z.array(z.string()),
});

export type InspectionFormValues = z.input<typeof fieldsSchema>;

function findDateError(date: string, { today, previousDate, nextDate }: InspectionDateLimits) {
  if (date > today) return t('inspections.form.dateInFuture');
  if (previousDate && date < previousDate)
    return t('inspections.form.dateBeforePrevious', { date: formatDate(previousDate) });
  if (nextDate && date > nextDate)
    return t('inspections.form.dateAfterNext', { date: formatDate(nextDate) });
  return undefined;
}

function findFollowUpDateError({ result, date, followUpDate }: InspectionFormValues) {
  if (!requiresFollowUp(result)) return undefined;
  if (followUpDate === null) return t('inspections.form.followUpRequired');
  return followUpDate < date ? t('inspections.form.followUpBeforeDate') : undefined;
}

export function requiresFollowUp(result: InspectionResult | null): boolean {
  return result === 'fail' || result === 'reinspect';
}

/** Has every rule of the server, because a queued inspection is sent after its form has closed. */
export function createInspectionSchema(limits: InspectionDateLimits) {
  // The rules are a refinement, because zod skips a transform while any field is invalid.
  return fieldsSchema
    .superRefine((values, context) => {
      const { result, violations } = values;
      const messagesByField = {
        date: findDateError(values.date, limits),
        result: result === null && t('inspections.form.resultRequired'),
        violations:
          result === 'fail' && violations === '' && t('inspections.form.violationsRequired'),
        followUpDate: findFollowUpDateError(values),
      };
      for (const [field, message] of Object.entries(messagesByField)) {
        if (message) context.addIssue({ code: 'custom', path: [field], message });
      }
    })
    .transform(({ result, followUpDate, ...fields }): InspectionContent => ({
      ...fields,
      result: result!,
      followUpDate: requiresFollowUp(result) ? followUpDate : null,
    }));
}

export function buildNewInspectionValues(
  today: string,
  inspectorId: string,
  violations = '',
): InspectionFormValues {
  return {
    date: today,
    inspectorId,
    result: null,
    violations,
    followUpDate: addDaysToDate(today, DEFAULT_FOLLOW_UP_DAYS),
    photoKeys: [],
  };
}

export function pickInspectionContent(inspection: InspectionContent): InspectionContent {
  const { date, inspectorId, result, violations, followUpDate, photoKeys } = inspection;
  return { date, inspectorId, result, violations, followUpDate, photoKeys };
}

/**
 * Returns a follow-up's violations after its result changes. Pass clears the copied violations and
 * another result restores them. Text that the inspector edited is kept.
 */
export function reconcileViolations(
  { result, violations }: InspectionFormValues,
  previousViolations: string,
): string {
  if (result === 'pass') return violations === previousViolations ? '' : violations;
  return violations || previousViolations;
}
