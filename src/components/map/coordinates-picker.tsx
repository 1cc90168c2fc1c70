import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/empty-state';
import { Button } from '@/components/ui/button';
import { SheetScrollContent } from '@/components/ui/sheet-scroll-content';
import { Text } from '@/components/ui/text';
import { useMapAvailability } from '@/hooks/map/use-map-availability';
import { useRecentCoordinates } from '@/hooks/map/use-recent-coordinates';
import { type Coordinates, formatCoordinates } from '@/lib/coordinates';
import { t } from '@/translations';

import { MarkerMap } from './marker-map';
import { buildSelectionMarker } from './markers';

interface CoordinatesPickerProps {
  value: Coordinates | undefined;
  onChange: (coordinates: Coordinates) => void;
}

export function CoordinatesPicker({ value, onChange }: CoordinatesPickerProps) {
  const map = useMapAvailability();
  const recentCoordinates = useRecentCoordinates();
  const insets = useSafeAreaInsets();
  // The camera ignores later values, so that a tap does not move the map.
  const [initialValue] = useState(value);

  if (!map.isAvailable) {
    return (
      <SheetScrollContent>
        <EmptyState
          icon={MapPinOff}
          tone="neutral"
          title={t('map.unavailable.title')}
          message={t('map.picker.unavailable')}
        >
          <Button variant="outline" label={t('common.retry')} onPress={map.retryLoading} />
        </EmptyState>
      </SheetScrollContent>
    );
  }
  return (
    <>
      <Text variant="secondary" className="px-4 pb-3">
        {value
          ? t('map.picker.placed', { coordinates: formatCoordinates(value) })
          : t('map.picker.hint')}
      </Text>
      <MarkerMap
        markers={value ? [buildSelectionMarker(value)] : []}
        cameraTargets={initialValue ? [initialValue] : recentCoordinates}
        bottomInset={insets.bottom}
        onPress={onChange}
        onLoadError={map.recordFailure}
      />
    </>
  );
}
