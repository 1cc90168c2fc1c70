import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { ErrorNotice, Notice } from '@/components/common/notice';
import { SubmitButton } from '@/components/forms/form-screen';
import { EmailField, PasswordField } from '@/components/forms/typed-text-fields';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useSessionState } from '@/hooks/session/use-account';
import { useAuthRequest } from '@/hooks/session/use-auth-request';
import { useMagicLinkRequest, useSignIn } from '@/hooks/session/use-sign-in';
import { signInSchema } from '@/lib/auth-forms';
import { describeError } from '@/lib/errors';
import { t } from '@/translations';

import { AuthLayout, AuthLink } from './auth-layout';
import { MagicLinkSent } from './magic-link-sent';
import { ServerFooter } from './server-footer';

export function SignInScreen() {
  const signIn = useSignIn();
  const { recipient, requestLink, clearRecipient } = useMagicLinkRequest();
  const { wasRevoked } = useSessionState();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = useFormSubmit(form, (values) => signIn((authApi) => authApi.signIn(values)), {
    fieldsByErrorCode: { invalid_credentials: 'password' },
  });
  const linkRequest = useAuthRequest(async () => {
    form.clearErrors();
    const isEmailValid = await form.trigger('email', { shouldFocus: true });
    if (isEmailValid) await requestLink(form.getValues('email').trim());
  });

  if (recipient) {
    return (
      <MagicLinkSent
        email={recipient}
        onResend={() => requestLink(recipient)}
        onBack={clearRecipient}
      />
    );
  }
  return (
    <AuthLayout title={t('common.appName')} subtitle={t('auth.tagline')} footer={<ServerFooter />}>
      {wasRevoked && <Notice title={t('auth.revoked.title')} message={t('auth.revoked.message')} />}
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={() => form.clearErrors('email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View className="gap-1.5">
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        {/* Not the field's `hint`, which an error replaces. */}
        <Text variant="secondary">{t('auth.forgotPassword')}</Text>
      </View>
      <SubmitButton control={form.control} submitLabel={t('auth.signIn')} onSubmit={submitForm} />
      <Button
        variant="outline"
        icon={Mail}
        label={t('auth.magicLink.request')}
        isBusy={linkRequest.status === 'pending'}
        onPress={linkRequest.startRequest}
      />
      {linkRequest.status === 'error' && <ErrorNotice message={describeError(linkRequest.error)} />}
      <AuthLink
        prompt={t('auth.newHere')}
        label={t('auth.createAnAccount')}
        onPress={() => router.navigate('/sign-up')}
      />
    </AuthLayout>
  );
}
