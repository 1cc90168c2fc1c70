import { SendMailButton } from '@/components/auth/send-mail-button';
import { Section } from '@/components/common/section';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/common/use-services';
import { useAccount, useUser } from '@/hooks/session/use-account';
import { t } from '@/translations';

export function ForgotPasswordSection() {
  const { session } = useServices();
  const { serverUrl } = useAccount();
  const { email, currentPasswordRequired } = useUser();
  if (!currentPasswordRequired) return null;

  return (
    <Section title={t('account.password.forgotTitle')}>
      <Text variant="secondary">{t('account.password.forgotMessage')}</Text>
      <SendMailButton
        label={t('auth.magicLink.request')}
        onSend={() => session.requestMagicLink(serverUrl, email)}
      />
    </Section>
  );
}
