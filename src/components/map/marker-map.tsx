import Scan from 'lucide-react-native/icons/scan';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { MapViewProps } from '@/adapters/map';
import { IconButton } from '@/components/ui/icon-button';
import { useServices } from '@/hooks/common/use-services';
import { useTheme } from '@/hooks/common/use-theme';
import type { Coordinates } from '@/lib/coordinates';
import type { Size } from '@/lib/geometry';
import { fitCamera } from '@/lib/map-camera';
import { FLOATING_SHADOW } from '@/lib/theme';
import { t } from '@/translations';

export interface MarkerMapProps extends Pick<MapViewProps, 'markers' | 'onPress' | 'onLoadError'> {
  /** What the camera fits. The default is every marker. */
  cameraTargets?: Coordinates[];
  isInteractive?: boolean;
  bottomInset?: number;
}

/** A map that fills its parent. Its camera fits the targets until the user moves it. */
export function MarkerMap({
  markers,
  cameraTargets = markers.map(({ coordinates }) => coordinates),
  isInteractive = true,
  bottomInset = 0,
  ...handlers
}: MarkerMapProps) {
  const { MapView } = useServices().adapters.map;
  const { colorScheme } = useTheme();
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const [isFitting, setIsFitting] = useState(true);
  // The camera is centered on the whole view, so the inset is taken from both edges.
  const visibleSize = { width: size.width, height: size.height - 2 * bottomInset };

  return (
    <View
      className="flex-1 overflow-hidden bg-neutral-tint"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <MapView
        camera={isFitting ? fitCamera(cameraTargets, visibleSize) : null}
        markers={markers}
        colorScheme={colorScheme}
        isInteractive={isInteractive}
        bottomInset={bottomInset}
        onUserMove={() => setIsFitting(false)}
        {...handlers}
      />
      {!isFitting && (
        <View className="absolute right-3 top-3 rounded-full bg-surface" style={FLOATING_SHADOW}>
          <IconButton
            icon={Scan}
            color="primary"
            label={t('map.recenter')}
            onPress={() => setIsFitting(true)}
          />
        </View>
      )}
    </View>
  );
}
