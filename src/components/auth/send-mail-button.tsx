import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';

import { ErrorNotice, Notice } from '@/components/common/notice';
import { Button } from '@/components/ui/button';
import { useAuthRequest } from '@/hooks/session/use-auth-request';
import { describeError } from '@/lib/errors';
import { t } from '@/translations';

interface SendMailButtonProps {
  label: string;
  onSend: () => Promise<unknown>;
}

/** A button that has the server mail a link, above the outcome of its last press. */
export function SendMailButton({ label, onSend }: SendMailButtonProps) {
  const { status, error, startRequest } = useAuthRequest(onSend);
  return (
    <>
      <Button
        variant="outline"
        icon={Mail}
        label={label}
        isBusy={status === 'pending'}
        onPress={startRequest}
      />
      {status === 'success' && (
        <Notice tone="success" icon={MailCheck} title={t('auth.link.sent')} />
      )}
      {status === 'error' && <ErrorNotice message={describeError(error)} />}
    </>
  );
}
