import { useState } from 'react';

import { useServices } from '@/hooks/common/use-services';
import type { Position } from '@/lib/location';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

/** Reads the phone's position once, on request, and tells the member when it cannot. */
export function useCurrentPosition(onPosition: (position: Position) => void) {
  const { location } = useServices().adapters;
  const [isLocating, setIsLocating] = useState(false);

  async function requestPosition() {
    setIsLocating(true);
    try {
      const access = await location.requestAccess();
      if (access === 'granted') onPosition(await location.getCurrentPosition());
      else showToast(t('location.current.noAccess'), 'danger');
    } catch {
      showToast(t('location.current.failed'), 'danger');
    }
    setIsLocating(false);
  }

  return { isLocating, requestPosition };
}
