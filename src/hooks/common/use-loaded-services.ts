import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Adapters } from '@/adapters';
import { loadServices, type Services } from '@/services';

/** Loads the services. After a failure on a locked phone, it tries again when the app is opened. */
export function useLoadedServices(adapters: Adapters) {
  const [services, setServices] = useState<Services>();
  const [hasFailed, setHasFailed] = useState(false);

  const startLoading = useCallback(() => {
    loadServices(adapters).then(setServices, () => setHasFailed(true));
  }, [adapters]);

  useEffect(() => {
    startLoading();
    const subscription = AppState.addEventListener('change', startLoading);
    return () => subscription.remove();
  }, [startLoading]);

  return { services, hasFailed, retryLoading: startLoading };
}
