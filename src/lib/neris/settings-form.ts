import { z } from 'zod';

import { shortTextSchema } from '@/lib/validation';
import { t } from '@/translations';

const requiredTextSchema = shortTextSchema.min(1, t('errors.fields.required'));

/** The server checks the format of `nerisId`. */
export const nerisSettingsSchema = z.object({
  nerisId: requiredTextSchema,
  defaultCity: requiredTextSchema,
  defaultState: requiredTextSchema,
});
