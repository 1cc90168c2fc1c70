import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AuthLayout, AuthLink } from '@/components/auth/auth-layout';
import { SignOutSheet } from '@/components/auth/sign-out-sheet';
import { SubmitButton } from '@/components/forms/form-screen';
import { OwnNameField } from '@/components/forms/typed-text-fields';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useUser } from '@/hooks/session/use-account';
import { useAccountActions, useUserRefresh } from '@/hooks/session/use-account-actions';
import { usePasswordForm } from '@/hooks/session/use-password-form';
import { nameSchema } from '@/lib/account-forms';
import { t } from '@/translations';

import { NewPasswordField } from './password-fields';

/** Asks for the name or the password that the user lacks, before it renders `children`. */
export function AccountSetupGate({ children }: { children: ReactNode }) {
  useUserRefresh();
  const { nameRequired, newPasswordRequired } = useUser();
  if (nameRequired) return <NameStep />;
  if (newPasswordRequired) return <NewPasswordStep />;
  return children;
}

function NameStep() {
  const { updateUser } = useAccountActions();
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { name: '' } });
  const submitForm = useFormSubmit(form, updateUser);

  return (
    <AuthLayout
      icon={UserRound}
      title={t('account.setup.nameTitle')}
      subtitle={t('account.setup.nameMessage')}
    >
      <OwnNameField
        control={form.control}
        name="name"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} submitLabel={t('auth.continue')} onSubmit={submitForm} />
      <SignOutLink />
    </AuthLayout>
  );
}

function NewPasswordStep() {
  const { control, submitForm } = usePasswordForm();
  return (
    <AuthLayout
      icon={KeyRound}
      title={t('account.setup.passwordTitle')}
      subtitle={t('account.setup.passwordMessage')}
    >
      <NewPasswordField control={control} name="newPassword" onSubmitEditing={submitForm} />
      <SubmitButton
        control={control}
        submitLabel={t('account.password.save')}
        onSubmit={submitForm}
      />
      <SignOutLink />
    </AuthLayout>
  );
}

function SignOutLink() {
  const { email } = useUser();
  const sheet = useDisclosure();
  return (
    <>
      <AuthLink
        prompt={t('account.setup.otherUser', { email })}
        label={t('auth.signOut.action')}
        onPress={sheet.open}
      />
      <SignOutSheet {...sheet.props} />
    </>
  );
}
