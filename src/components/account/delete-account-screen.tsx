import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { Notice } from '@/components/common/notice';
import { LabeledValue, Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useUser } from '@/hooks/session/use-account';
import { useAccountActions } from '@/hooks/session/use-account-actions';
import { usePendingCount } from '@/hooks/sync/use-queued-mutations';
import { buildCurrentPasswordSchema } from '@/lib/account-forms';
import { hasErrorCode } from '@/lib/errors';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { ForgotPasswordSection } from './forgot-password-section';
import { CurrentPasswordField } from './password-fields';

export function DeleteAccountScreen() {
  const user = useUser();
  const pendingCount = usePendingCount();
  const { deleteAccount } = useAccountActions();
  const confirmation = useDisclosure();
  const form = useForm({
    resolver: zodResolver(buildCurrentPasswordSchema(user)),
    defaultValues: { currentPassword: '' },
    mode: 'onChange',
  });

  const submitForm = useFormSubmit(form, async (request) => {
    try {
      await deleteAccount(request);
      showToast(t('account.delete.deleted'));
    } catch (error) {
      if (!hasErrorCode(error, 'last_admin')) throw error;
      form.setError('root', { message: t('account.delete.lastAdmin') });
    }
  });

  async function requestConfirmation() {
    if (await form.trigger('currentPassword', { shouldFocus: true })) confirmation.open();
  }

  return (
    <FormScreen
      isDestructive
      title={t('account.delete.action')}
      subtitle={user.email}
      control={form.control}
      submitLabel={t('account.delete.action')}
      onSubmit={requestConfirmation}
    >
      {pendingCount > 0 && <Notice title={t('account.delete.unsent', { count: pendingCount })} />}
      <Section>
        <LabeledValue
          label={t('account.delete.removedLabel')}
          value={t('account.delete.removed')}
        />
        <LabeledValue label={t('account.delete.keptLabel')} value={t('account.delete.kept')} />
        <CurrentPasswordField control={form.control} name="currentPassword" />
      </Section>
      <ForgotPasswordSection />
      <ConfirmSheet
        isDestructive
        title={t('account.delete.confirmTitle')}
        message={t('account.delete.confirmMessage')}
        confirmLabel={t('account.delete.confirm')}
        onConfirm={submitForm}
        {...confirmation.props}
      />
    </FormScreen>
  );
}
