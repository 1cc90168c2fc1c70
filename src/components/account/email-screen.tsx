import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';

import { SendMailButton } from '@/components/auth/send-mail-button';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { Section } from '@/components/common/section';
import { Button } from '@/components/ui/button';
import { useUser } from '@/hooks/session/use-account';
import { useAccountActions, useUserRefresh } from '@/hooks/session/use-account-actions';
import { t } from '@/translations';

export function EmailScreen() {
  useUserRefresh();
  const { email, emailVerified } = useUser();
  const { resendVerificationLink } = useAccountActions();

  return (
    <Screen title={t('auth.email')}>
      <ScrollContent>
        {emailVerified ? (
          <EmptyState
            icon={BadgeCheck}
            tone="success"
            title={t('auth.verifyEmail.verifiedTitle')}
            message={t('auth.verifyEmail.verifiedMessage', { email })}
          />
        ) : (
          <Section>
            <EmptyState
              isCompact
              icon={MailWarning}
              tone="warning"
              title={t('account.email.verify')}
              message={t('account.email.unverifiedMessage', { email })}
            />
            <SendMailButton
              key={email}
              label={t('auth.link.resend')}
              onSend={resendVerificationLink}
            />
            <Button
              variant="link"
              label={t('account.email.correct')}
              onPress={() => router.navigate('/account/correct-email')}
            />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
