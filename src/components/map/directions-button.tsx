import Signpost from 'lucide-react-native/icons/signpost';

import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/common/use-services';
import type { Coordinates } from '@/lib/coordinates';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

interface DirectionsButtonProps {
  address: string;
  coordinates: Coordinates | null;
}

export function DirectionsButton({ address, coordinates }: DirectionsButtonProps) {
  const { openMapsApp } = useServices().adapters.map;
  return (
    <Button
      variant="link"
      className="grow"
      icon={Signpost}
      label={t('map.directions')}
      onPress={() =>
        openMapsApp(address, coordinates).catch(() => showToast(t('map.noMapsApp'), 'danger'))
      }
    />
  );
}
