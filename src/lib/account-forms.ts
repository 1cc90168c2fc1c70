import { z } from 'zod';

import type { User } from '@/api/schema';
import { t } from '@/translations';

import { newPasswordSchema, userNameSchema } from './auth-forms';
import { emailSchema, optionalTextSchema } from './validation';

export const nameSchema = z.object({ name: userNameSchema });
export const profileSchema = nameSchema.extend({ phone: optionalTextSchema });

export function buildCurrentPasswordSchema({ currentPasswordRequired }: User) {
  return z.object({
    currentPassword: z
      .string()
      .refine((password) => password !== '' || !currentPasswordRequired, t('auth.passwordRequired'))
      .transform((password) => password || null),
  });
}

export function buildPasswordChangeSchema(user: User) {
  return buildCurrentPasswordSchema(user).extend({ newPassword: newPasswordSchema });
}

export function buildEmailCorrectionSchema(user: User) {
  return buildCurrentPasswordSchema(user).extend({ email: emailSchema });
}
