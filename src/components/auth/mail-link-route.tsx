import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ComponentType } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useServices } from '@/hooks/common/use-services';
import { useSessionState } from '@/hooks/session/use-account';
import { type MailLink, parseMailLink } from '@/lib/mail-links';
import { t } from '@/translations';

import { AuthLayout } from './auth-layout';

/** Renders `screen` for the link that opened the app, and remounts it for the next link. */
export function MailLinkRoute({ screen: LinkScreen }: { screen: ComponentType<MailLink> }) {
  const link = parseMailLink(useLocalSearchParams(), useServices().adapters.serverPolicy);
  if (!link) return <InvalidLink message={t('auth.link.incomplete')} />;
  return <LinkScreen key={JSON.stringify(link)} {...link} />;
}

export function InvalidLink({ message }: { message: string }) {
  return (
    <AuthLayout icon={Unlink} tone="warning" title={t('auth.link.invalidTitle')} subtitle={message}>
      <DismissLinkButton />
    </AuthLayout>
  );
}

/** Returns to the screen that the link interrupted. After a cold start there is none. */
export function DismissLinkButton(props: Partial<Pick<ButtonProps, 'label' | 'variant'>>) {
  const isSignedIn = useSessionState().account !== null;

  function dismissLink() {
    if (router.canGoBack()) router.back();
    else router.replace(isSignedIn ? '/' : '/sign-in');
  }

  return (
    <Button
      label={t(isSignedIn ? 'auth.continue' : 'auth.backToSignIn')}
      onPress={dismissLink}
      {...props}
    />
  );
}
