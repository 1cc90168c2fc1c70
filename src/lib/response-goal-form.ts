import { z } from 'zod';

import type { ResponseGoal } from '@/api/schema';
import { t } from '@/translations';

import { splitSeconds } from './statistics';

const MAX_GOAL_MINUTES = 120;

/** Blank text counts as 0. */
function createIntegerSchema(min: number, max: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => /^\d*$/.test(text) && Number(text) >= min && Number(text) <= max,
      t('statistics.goal.invalidInteger', { min, max }),
    )
    .transform(Number);
}

export const responseGoalFormSchema = z
  .object({
    minutes: createIntegerSchema(0, MAX_GOAL_MINUTES),
    seconds: createIntegerSchema(0, 59),
    targetPercent: createIntegerSchema(1, 100),
  })
  .transform(({ minutes, seconds, targetPercent }, context): ResponseGoal => {
    const responseSeconds = minutes * 60 + seconds;
    if (responseSeconds === 0 || responseSeconds > MAX_GOAL_MINUTES * 60) {
      const message = t('statistics.goal.invalidTime', { max: MAX_GOAL_MINUTES });
      context.addIssue({ code: 'custom', path: ['minutes'], message });
    }
    return { responseSeconds, targetPercent };
  });

export type ResponseGoalFormInput = z.input<typeof responseGoalFormSchema>;

export function buildResponseGoalValues(goal: ResponseGoal): ResponseGoalFormInput {
  const { minutes, seconds } = splitSeconds(goal.responseSeconds);
  return {
    minutes: String(minutes),
    seconds: String(seconds),
    targetPercent: String(goal.targetPercent),
  };
}
