import { router } from 'expo-router';
import Server from 'lucide-react-native/icons/server';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useState } from 'react';

import { ErrorNotice, Notice } from '@/components/common/notice';
import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/common/use-services';
import { useServerUrl, useSessionState } from '@/hooks/session/use-account';
import { useAuthRequest } from '@/hooks/session/use-auth-request';
import { describeError, hasErrorCode } from '@/lib/errors';
import type { MailLink } from '@/lib/mail-links';
import { formatServerUrl } from '@/lib/server-url';
import { t } from '@/translations';

import { AuthLayout } from './auth-layout';
import { DismissLinkButton, InvalidLink } from './mail-link-route';

/** Anyone can send a link, so one that changes the server or ends a session needs confirmation. */
export function MagicLinkScreen({ token, serverUrl }: MailLink) {
  const { session, preferences } = useServices();
  const { account } = useSessionState();
  const signInServerUrl = useServerUrl();
  // Read once, because signing in changes both while this screen is still visible.
  const [{ signedInEmail, isOtherServer }] = useState({
    signedInEmail: account?.credentials.store.getState().user.email,
    isOtherServer: serverUrl !== (account?.serverUrl ?? signInServerUrl),
  });

  async function redeemLink() {
    await session.signIn(serverUrl, (authApi) => authApi.redeemMagicLink(token));
    if (isOtherServer) preferences.setState({ customServerUrl: serverUrl });
  }

  const { status, error, startRequest } = useAuthRequest(redeemLink, {
    startsOnMount: !isOtherServer && signedInEmail === undefined,
  });
  const isBusy = status === 'pending' || status === 'success';

  useEffect(() => {
    if (status === 'success') router.dismissTo('/');
  }, [status]);

  if (hasErrorCode(error, 'invalid_link'))
    return <InvalidLink message={t('auth.magicLink.invalid')} />;
  return (
    <AuthLayout
      title={t('auth.magicLink.title')}
      subtitle={t('auth.magicLink.subtitle', { server: formatServerUrl(serverUrl) })}
    >
      {isOtherServer && (
        <Notice
          icon={Server}
          title={t('auth.magicLink.otherServerTitle')}
          message={t('auth.magicLink.otherServerMessage', { server: formatServerUrl(serverUrl) })}
        />
      )}
      {signedInEmail !== undefined && (
        <Notice
          tone="neutral"
          icon={UserRound}
          title={t('auth.magicLink.signedInTitle', { email: signedInEmail })}
          message={t('auth.magicLink.signedInMessage')}
        />
      )}
      {status === 'error' && <ErrorNotice message={describeError(error)} />}
      <Button
        label={t(isBusy ? 'auth.magicLink.signingIn' : 'auth.magicLink.confirm')}
        isBusy={isBusy}
        onPress={startRequest}
      />
      {!isBusy && <DismissLinkButton variant="outline" label={t('common.cancel')} />}
    </AuthLayout>
  );
}
