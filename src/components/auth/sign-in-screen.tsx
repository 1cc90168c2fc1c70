import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { Notice } from '@/components/common/notice';
import { SubmitButton } from '@/components/forms/form-screen';
import { EmailField, PasswordField } from '@/components/forms/typed-text-fields';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useSessionState } from '@/hooks/session/use-account';
import { useSignIn } from '@/hooks/session/use-sign-in';
import { signInSchema } from '@/lib/auth-forms';
import { t } from '@/translations';

import { AuthLayout, AuthLink } from './auth-layout';

export function SignInScreen() {
  const signIn = useSignIn();
  const { wasRevoked } = useSessionState();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = useFormSubmit(form, (values) => signIn((authApi) => authApi.signIn(values)), {
    fieldsByErrorCode: { invalid_credentials: 'password' },
  });

  return (
    <AuthLayout title={t('common.appName')} subtitle={t('auth.tagline')}>
      {wasRevoked && <Notice title={t('auth.revoked.title')} message={t('auth.revoked.message')} />}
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
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} submitLabel={t('auth.signIn')} onSubmit={submitForm} />
      <AuthLink
        prompt={t('auth.newHere')}
        label={t('auth.createAnAccount')}
        onPress={() => router.push('/sign-up')}
      />
    </AuthLayout>
  );
}
