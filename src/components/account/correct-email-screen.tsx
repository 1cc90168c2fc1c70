import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useLeaveScreen } from '@/components/common/navigation';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { EmailField } from '@/components/forms/typed-text-fields';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useUser } from '@/hooks/session/use-account';
import { useAccountActions } from '@/hooks/session/use-account-actions';
import { buildEmailCorrectionSchema } from '@/lib/account-forms';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { CurrentPasswordField } from './password-fields';

export function CorrectEmailScreen() {
  const leaveScreen = useLeaveScreen();
  const user = useUser();
  const { correctEmail } = useAccountActions();
  const form = useForm({
    resolver: zodResolver(buildEmailCorrectionSchema(user)),
    defaultValues: { email: user.email, currentPassword: '' },
  });
  const submitForm = useFormSubmit(
    form,
    async (request) => {
      await correctEmail(request);
      showToast(t('auth.link.sent'));
      leaveScreen();
    },
    { fieldsByErrorCode: { email_taken: 'email' } },
  );

  return (
    <FormScreen
      title={t('account.email.correct')}
      control={form.control}
      submitLabel={t('account.email.submit')}
      onSubmit={submitForm}
    >
      <Section>
        <EmailField
          control={form.control}
          name="email"
          label={t('auth.email')}
          hint={t('account.email.hint')}
        />
        <CurrentPasswordField control={form.control} name="currentPassword" />
      </Section>
    </FormScreen>
  );
}
