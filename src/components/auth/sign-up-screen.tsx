import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '@/components/forms/form-screen';
import { EmailField, OwnNameField, PasswordField } from '@/components/forms/typed-text-fields';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useSignIn } from '@/hooks/session/use-sign-in';
import { MIN_PASSWORD_LENGTH, signUpSchema } from '@/lib/auth-forms';
import { t } from '@/translations';

import { AuthLayout, AuthLink } from './auth-layout';
import { ServerFooter } from './server-footer';

export function SignUpScreen() {
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { name: '', email: '', password: '' },
  });
  const submitForm = useFormSubmit(form, (values) => signIn((authApi) => authApi.signUp(values)), {
    fieldsByErrorCode: { email_taken: 'email' },
  });

  return (
    <AuthLayout
      title={t('auth.createAnAccount')}
      subtitle={t('auth.signUpSubtitle')}
      footer={<ServerFooter />}
    >
      <OwnNameField
        control={form.control}
        name="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} submitLabel={t('auth.signUp')} onSubmit={submitForm} />
      <AuthLink
        prompt={t('auth.haveAccount')}
        label={t('auth.signIn')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </AuthLayout>
  );
}
