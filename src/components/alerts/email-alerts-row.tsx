import Mail from 'lucide-react-native/icons/mail';

import { SwitchRow } from '@/components/common/switch-row';
import { IconTile } from '@/components/ui/icon-tile';
import { useEmailAlerts } from '@/hooks/alerts/use-email-alerts';
import { useUser } from '@/hooks/session/use-account';
import { t } from '@/translations';

export function EmailAlertsRow() {
  const { emailVerified } = useUser();
  const { isEnabled, setEnabled } = useEmailAlerts();
  const needsVerification = isEnabled && !emailVerified;
  return (
    <SwitchRow
      title={t('alerts.email.title')}
      subtitle={t(needsVerification ? 'alerts.email.unverified' : 'alerts.email.hint')}
      leading={<IconTile icon={Mail} tone={needsVerification ? 'warning' : 'neutral'} />}
      value={isEnabled}
      onChange={setEnabled}
    />
  );
}
