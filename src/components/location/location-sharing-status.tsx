import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { View } from 'react-native';

import type { Incident } from '@/api/schema';
import { Notice } from '@/components/common/notice';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsOffline, usePreference, useServices } from '@/hooks/common/use-services';
import { useSharingStatus } from '@/hooks/location/use-sharing-status';
import { useAccount } from '@/hooks/session/use-account';
import { t } from '@/translations';

/** While the member is responding, says that their location is shared, or why it is not. */
export function LocationSharingStatus({ incident }: { incident: Incident }) {
  const { openSettings } = useServices().adapters.location;
  const { requestAccess } = useAccount().locationSharing;
  const [, setIsEnabled] = usePreference('isLocationSharingEnabled');
  const status = useSharingStatus(incident.id);
  const isOffline = useIsOffline();

  if (incident.ownState !== 'responding') return null;
  if (status === 'stopped' || status === 'awaitingPosition')
    return <SharingLine text={t('location.awaitingPosition')} />;
  if (status === 'receiving' || status === 'unacknowledged') {
    const isDelivered = status === 'receiving' && !isOffline;
    return <SharingLine text={t(isDelivered ? 'location.sharing' : 'location.pending')} />;
  }

  const actions = {
    preferenceDisabled: () => setIsEnabled(true),
    undetermined: requestAccess,
    startFailed: requestAccess,
    denied: () => void openSettings(),
    servicesDisabled: () => void openSettings(),
    noSession: undefined,
  };
  return (
    <Notice
      icon={LocateOff}
      title={t('location.notShared')}
      message={t(`location.reasons.${status}`)}
      onPress={actions[status]}
    />
  );
}

function SharingLine({ text }: { text: string }) {
  return (
    <View role="status" aria-live="polite" className="flex-row items-center gap-2 px-1">
      <Icon as={LocateFixed} color="primary" size={16} />
      <Text variant="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
