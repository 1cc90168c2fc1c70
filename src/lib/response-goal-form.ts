import { z } from 'zod';

import type { ResponseGoal } from '@/api/schema';
import { t } from '@/translations';

import { splitSeconds } from './statistics';

const MAX_GOAL_MINUTES = 120;

function toTotalSeconds({ minutes, seconds }: { minutes: number; seconds: number }): number {
  return minutes * 60 + seconds;
}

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
  .refine((time) => toTotalSeconds(time) > 0 && toTotalSeconds(time) <= MAX_GOAL_MINUTES * 60, {
    path: ['minutes'],
    error: t('statistics.goal.invalidTime', { max: MAX_GOAL_MINUTES }),
    // By default zod also skips this check while `targetPercent` is invalid.
    when: ({ issues }) => issues.every(({ path }) => path?.[0] === 'targetPercent'),
  })
  .transform(({ targetPercent, ...time }): ResponseGoal => {
    return { responseSeconds: toTotalSeconds(time), targetPercent };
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
