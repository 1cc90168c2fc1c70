import Mail from 'lucide-react-native/icons/mail';

import { ListRow } from '@/components/common/list-row';
import { SwitchRow } from '@/components/common/switch-row';
import { IconTile } from '@/components/ui/icon-tile';
import { useEmailAlerts } from '@/hooks/alerts/use-email-alerts';
import { useUser } from '@/hooks/session/use-account';
import { t } from '@/translations';

export function EmailAlertsRow() {
  const { emailVerified } = useUser();
  const { isEnabled, setEnabled, hasLoadFailed, refetch } = useEmailAlerts();

  if (isEnabled === undefined) {
    return (
      <ListRow
        title={t('alerts.email.title')}
        subtitle={t(hasLoadFailed ? 'alerts.email.loadFailed' : 'alerts.email.hint')}
        leading={<IconTile icon={Mail} tone="neutral" />}
        onPress={hasLoadFailed ? refetch : undefined}
      />
    );
  }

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
