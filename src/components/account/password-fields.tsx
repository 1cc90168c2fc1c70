import type { FieldValues } from 'react-hook-form';

import type { TextFieldProps } from '@/components/forms/text-field';
import { PasswordField } from '@/components/forms/typed-text-fields';
import { useUser } from '@/hooks/session/use-account';
import { useUserRefresh } from '@/hooks/session/use-account-actions';
import { MIN_PASSWORD_LENGTH } from '@/lib/auth-forms';
import { t } from '@/translations';

type UnlabeledFieldProps<Values extends FieldValues> = Omit<TextFieldProps<Values>, 'label'>;

/** Renders nothing while the server does not ask this session for the current password. */
export function CurrentPasswordField<Values extends FieldValues>(
  props: UnlabeledFieldProps<Values>,
) {
  useUserRefresh();
  if (!useUser().currentPasswordRequired) return null;
  return (
    <PasswordField
      label={t('account.password.current')}
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: UnlabeledFieldProps<Values>) {
  return (
    <PasswordField
      label={t('account.password.new')}
      hint={t('auth.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
