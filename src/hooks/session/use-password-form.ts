import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { buildPasswordChangeSchema } from '@/lib/account-forms';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { useUser } from './use-account';
import { useAccountActions } from './use-account-actions';

export function usePasswordForm(onSaved?: () => void) {
  const { setPassword } = useAccountActions();
  const form = useForm({
    resolver: zodResolver(buildPasswordChangeSchema(useUser())),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitForm = useFormSubmit(form, async (request) => {
    await setPassword(request);
    showToast(t('account.password.saved'));
    onSaved?.();
  });
  return { control: form.control, submitForm };
}
