import { useStore } from 'zustand';

import { usePreference } from '@/hooks/common/use-services';
import { useAccount } from '@/hooks/session/use-account';
import { useSyncQueue } from '@/hooks/sync/use-queued-mutations';
import type { SubscriptionStatus } from '@/services/location/location-subscription';

type SharingStatus = SubscriptionStatus | 'preferenceDisabled' | 'noSession' | 'unacknowledged';

/** Says whether this phone shares its position with an incident, and if not, why. */
export function useSharingStatus(incidentId: string): SharingStatus {
  const { locationSharing } = useAccount();
  const [isEnabled] = usePreference('isLocationSharingEnabled');
  const { status } = useStore(locationSharing.subscriptionStore);
  const session = useStore(locationSharing.store, ({ sessions }) =>
    sessions.find((other) => other.incidentId === incidentId),
  );
  const isQueued = useSyncQueue((mutations) =>
    mutations.some(({ id }) => id === session?.mutationId),
  );

  if (!session) return 'noSession';
  if (!isEnabled) return 'preferenceDisabled';
  return status === 'receiving' && isQueued ? 'unacknowledged' : status;
}
