import { useIsFocused } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';

import { Text } from '@/components/ui/text';
import { useBackHandler } from '@/hooks/common/use-back-handler';
import { t } from '@/translations';

import { AuthLayout, AuthLink } from './auth-layout';
import { SendMailButton } from './send-mail-button';

interface MagicLinkSentProps {
  email: string;
  onResend: () => Promise<unknown>;
  onBack: () => void;
}

export function MagicLinkSent({ email, onResend, onBack }: MagicLinkSentProps) {
  useBackHandler(useIsFocused(), onBack);
  return (
    <AuthLayout
      icon={MailCheck}
      title={t('auth.magicLink.sentTitle')}
      subtitle={t('auth.magicLink.sentMessage', { email })}
    >
      <Text variant="secondary">{t('auth.magicLink.sentHint')}</Text>
      <SendMailButton label={t('auth.link.resend')} onSend={onResend} />
      <AuthLink
        prompt={t('auth.magicLink.wrongAddress')}
        label={t('auth.backToSignIn')}
        onPress={onBack}
      />
    </AuthLayout>
  );
}
