import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { fetchLatestPings } from '@/api/pings';
import { useNow } from '@/hooks/common/use-now';
import { usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices, usePermission } from '@/hooks/departments/use-department';
import { SECOND_MS } from '@/lib/instants';
import { buildLiveLocation } from '@/lib/responder-locations';
import { incidentKeys } from '@/services/incidents/incident-cache';

// Under the incidents' key, so that a status change also refreshes the pings.
const QUERY_KEY = [...incidentKeys.all, 'pings'];

/** Polls each responding member's latest position. It returns none without `view_locations`. */
export function useLiveLocations() {
  const { client, queryClient } = useDepartmentServices();
  const canViewLocations = usePermission('view_locations');
  const isEnabled = useIsFocused() && canViewLocations;
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchLatestPings(client),
    enabled: isEnabled,
    ...usePolling(),
  });
  const now = useNow(isEnabled ? SECOND_MS : undefined);

  return {
    locations:
      canViewLocations && data
        ? data.pings.map((ping) => buildLiveLocation(ping, now + data.clockOffsetMs))
        : [],
    refetchWithIncidents: () => queryClient.invalidateQueries({ queryKey: incidentKeys.all }),
  };
}
