import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';

import { verifyEmail } from '@/api/account';
import { ErrorNotice } from '@/components/common/notice';
import { Button } from '@/components/ui/button';
import { AccountContext, useAccount, useSessionState, useUser } from '@/hooks/session/use-account';
import { useAuthRequest } from '@/hooks/session/use-auth-request';
import { describeError, hasErrorCode } from '@/lib/errors';
import type { MailLink } from '@/lib/mail-links';
import { formatServerUrl } from '@/lib/server-url';
import { t } from '@/translations';

import { AuthLayout } from './auth-layout';
import { DismissLinkButton, InvalidLink } from './mail-link-route';

/** A verification link signs nobody in: it needs a session on the server that sent it. */
export function VerifyEmailScreen({ token, serverUrl }: MailLink) {
  const { account } = useSessionState();

  if (account?.serverUrl !== serverUrl) {
    return (
      <AuthLayout
        icon={LogIn}
        title={t(account ? 'auth.verifyEmail.otherServerTitle' : 'auth.verifyEmail.signInTitle')}
        subtitle={t('auth.verifyEmail.signInMessage', { server: formatServerUrl(serverUrl) })}
      >
        <DismissLinkButton />
      </AuthLayout>
    );
  }
  return (
    <AccountContext value={account}>
      <EmailVerification token={token} />
    </AccountContext>
  );
}

function EmailVerification({ token }: { token: string }) {
  const { client, credentials } = useAccount();
  const { email, emailVerified } = useUser();
  const { status, error, startRequest } = useAuthRequest(
    () => verifyEmail(client, token).then(credentials.storeUser),
    { startsOnMount: !emailVerified },
  );

  if (emailVerified) {
    return (
      <AuthLayout
        icon={BadgeCheck}
        tone="success"
        title={t('auth.verifyEmail.verifiedTitle')}
        subtitle={t('auth.verifyEmail.verifiedMessage', { email })}
      >
        <DismissLinkButton />
      </AuthLayout>
    );
  }
  if (hasErrorCode(error, 'validation_failed')) {
    return <InvalidLink message={t('auth.verifyEmail.invalid', { email })} />;
  }
  return (
    <AuthLayout icon={Mail} title={t('account.email.verify')} subtitle={email}>
      {status === 'error' && <ErrorNotice message={describeError(error)} />}
      <Button
        label={t(status === 'error' ? 'common.retry' : 'auth.verifyEmail.verifying')}
        isBusy={status !== 'error'}
        onPress={startRequest}
      />
      <DismissLinkButton variant="outline" label={t('common.cancel')} />
    </AuthLayout>
  );
}
