import { z } from 'zod';

import { t } from '@/translations';

import { parseServerUrl, type ServerPolicy } from './server-url';
import { countCharacters } from './text';
import { emailSchema, shortTextSchema } from './validation';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const userNameSchema = shortTextSchema.min(1, t('auth.nameRequired'));

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
    t('auth.passwordTooShort', { minLength: MIN_PASSWORD_LENGTH }),
  )
  .refine(
    (password) => countCharacters(password) <= MAX_PASSWORD_LENGTH,
    t('forms.tooLong', { maxLength: MAX_PASSWORD_LENGTH }),
  );

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, t('auth.passwordRequired')),
});

export const signUpSchema = z.object({
  name: userNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function buildServerAddressSchema(policy: ServerPolicy) {
  return z.object({
    address: z
      .string()
      .transform((text) => parseServerUrl(text, policy))
      .pipe(z.string(t('auth.server.invalid'))),
  });
}
