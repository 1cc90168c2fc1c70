import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/common/use-services';

/** Tracks whether a map can be shown. One that failed to load is tried again on reconnection. */
export function useMapAvailability() {
  const { adapters, connectivity } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => connectivity.addRetryListener(() => setHasFailed(false)), [connectivity]);

  return {
    isAvailable: adapters.map.isConfigured && !hasFailed,
    hasFailed,
    recordFailure: () => setHasFailed(true),
    retryLoading: () => setHasFailed(false),
  };
}
