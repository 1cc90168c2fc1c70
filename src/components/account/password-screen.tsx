import { useLeaveScreen } from '@/components/common/navigation';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { Text } from '@/components/ui/text';
import { useUser } from '@/hooks/session/use-account';
import { usePasswordForm } from '@/hooks/session/use-password-form';
import { t } from '@/translations';

import { ForgotPasswordSection } from './forgot-password-section';
import { CurrentPasswordField, NewPasswordField } from './password-fields';

export function PasswordScreen() {
  const leaveScreen = useLeaveScreen();
  const { email, hasPassword } = useUser();
  const { control, submitForm } = usePasswordForm(() => leaveScreen());

  return (
    <FormScreen
      title={t(hasPassword ? 'account.password.change' : 'account.password.set')}
      subtitle={email}
      control={control}
      submitLabel={t('account.password.save')}
      onSubmit={submitForm}
    >
      <Section>
        <Text className="text-muted">{t('account.password.otherDevices')}</Text>
        <CurrentPasswordField control={control} name="currentPassword" />
        <NewPasswordField control={control} name="newPassword" onSubmitEditing={submitForm} />
      </Section>
      <ForgotPasswordSection />
    </FormScreen>
  );
}
