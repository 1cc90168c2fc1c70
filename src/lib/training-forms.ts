import { z } from 'zod';

import type {
  TrainingSessionSummary,
  TrainingTargets,
  UpdateTrainingSessionRequest,
} from '@/api/schema';
import { t } from '@/translations';

import { pickChangedFields } from './changed-fields';
import { parseDecimal } from './decimals';
import { mapCategories, TRAINING_CATEGORIES } from './training';
import { createOptionalParsedSchema, shortTextSchema } from './validation';

const MAX_SESSION_HOURS = 24;
const MAX_TARGET_HOURS = 8760;
const DEFAULT_SESSION_HOURS = '2';

/** The hours that earn full credit in the ISO Fire Suppression Rating Schedule. */
export const ISO_TRAINING_TARGETS: TrainingTargets = {
  company: 192,
  facility: 18,
  officer: 12,
  driver: 12,
  hazmat: 6,
  ems: 0,
  other: 0,
};

/** Blank gives 0. */
const hoursSchema = createOptionalParsedSchema(
  parseDecimal,
  t('training.form.hoursInvalid'),
).transform((hours) => hours ?? 0);

export const sessionFormSchema = z.object({
  topic: shortTextSchema.min(1, t('training.form.topicRequired')),
  category: z.enum(TRAINING_CATEGORIES),
  date: z.string(),
  hours: hoursSchema.refine(
    (hours) => hours > 0 && hours <= MAX_SESSION_HOURS,
    t('training.form.hoursOutOfRange', { maxHours: MAX_SESSION_HOURS }),
  ),
  instructor: shortTextSchema.min(1, t('training.form.instructorRequired')),
  // Sorted, so that the order of selection does not count as a change.
  attendeeIds: z.array(z.string()).transform((ids) => [...ids].sort()),
});

export type SessionFormInput = z.input<typeof sessionFormSchema>;
export type SessionFormOutput = z.output<typeof sessionFormSchema>;

export function buildNewSessionValues(today: string, instructor: string): SessionFormInput {
  return {
    topic: '',
    category: 'company',
    date: today,
    hours: DEFAULT_SESSION_HOURS,
    instructor,
    attendeeIds: [],
  };
}

export function buildSessionValues(session: TrainingSessionSummary): SessionFormInput {
  const { topic, category, date, hours, instructor, attendeeIds } = session;
  return { topic, category, date, hours: String(hours), instructor, attendeeIds };
}

export function buildSessionChanges(
  original: TrainingSessionSummary,
  values: SessionFormOutput,
): UpdateTrainingSessionRequest {
  return pickChangedFields(sessionFormSchema.parse(buildSessionValues(original)), values);
}

const targetSchema = hoursSchema.refine(
  (hours) => hours <= MAX_TARGET_HOURS,
  t('training.targets.outOfRange', { maxHours: MAX_TARGET_HOURS }),
);

export const targetsFormSchema = z.object(mapCategories(() => targetSchema));

export type TargetsFormInput = z.input<typeof targetsFormSchema>;

/** A target of 0 means no target, and shows as a blank field. */
export function buildTargetsValues(targets: TrainingTargets): TargetsFormInput {
  return mapCategories((category) => (targets[category] === 0 ? '' : String(targets[category])));
}
