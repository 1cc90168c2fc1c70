import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Linking, Platform } from 'react-native';

import type { MapAdapter, MapViewProps } from '@/adapters/map';
import type { Coordinates } from '@/lib/coordinates';
import type { MapCamera } from '@/lib/map-camera';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const CAMERA_ANIMATION_MS = 500;
const ORNAMENT_MARGIN = 8;

function toCameraStop(camera: MapCamera | null) {
  return camera ? { centerCoordinate: [camera.lng, camera.lat], zoomLevel: camera.zoom } : {};
}

function MapboxMap({
  camera,
  markers,
  colorScheme,
  isInteractive,
  bottomInset,
  onPress,
  onUserMove,
  onLoadError,
}: MapViewProps) {
  const [initialStop] = useState(() => toCameraStop(camera));
  const hasLoadedRef = useRef(false);
  const ornamentBottom = bottomInset + ORNAMENT_MARGIN;

  function handlePress({ geometry }: Feature<Point>) {
    const [lng, lat] = geometry.coordinates;
    if (lat !== undefined && lng !== undefined) onPress?.({ lat, lng });
  }

  return (
    <MapView
      style={{ flex: 1 }}
      styleURL={STYLE_URLS[colorScheme]}
      projection="mercator"
      // Android cannot clip a SurfaceView to a rounded card, or move it with a sheet.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: ornamentBottom, right: ORNAMENT_MARGIN }}
      onPress={handlePress}
      onCameraChanged={({ gestures }) => gestures.isGestureActive && onUserMove()}
      onDidFinishLoadingMap={() => (hasLoadedRef.current = true)}
      // It fires for each failed tile, and one missing tile must not remove a map that has loaded.
      onMapLoadingError={() => !hasLoadedRef.current && onLoadError()}
    >
      <Camera
        defaultSettings={initialStop}
        animationDuration={CAMERA_ANIMATION_MS}
        {...toCameraStop(camera)}
      />
      {markers.map(({ id, coordinates, anchorY, element }) => (
        <MarkerView
          key={id}
          allowOverlap
          coordinate={[coordinates.lng, coordinates.lat]}
          anchor={{ x: 0.5, y: anchorY }}
        >
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** An address names no town, so with `coordinates` it serves only as the pin's label. */
function buildMapsAppUrl(address: string, coordinates: Coordinates | null): string {
  // Android delimits the label with parentheses, which `encodeURIComponent` leaves as they are.
  const query = encodeURIComponent(address).replaceAll('(', '%28').replaceAll(')', '%29');
  const point = coordinates && `${coordinates.lat},${coordinates.lng}`;
  if (Platform.OS === 'ios') return point ? `maps://?q=${query}&ll=${point}` : `maps://?q=${query}`;
  return point ? `geo:0,0?q=${point}(${query})` : `geo:0,0?q=${query}`;
}

export function createNativeMap(accessToken = ''): MapAdapter {
  let initialization: Promise<void> | undefined;

  /** Android crashes if the native view mounts before the access token is set. */
  function InitializedMap(props: MapViewProps) {
    const [isInitialized, setIsInitialized] = useState(false);
    const reportError = useEffectEvent(props.onLoadError);

    useEffect(() => {
      initialization ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
      initialization.then(
        () => setIsInitialized(true),
        () => reportError(),
      );
    }, []);

    return isInitialized ? <MapboxMap {...props} /> : null;
  }

  return {
    isConfigured: accessToken !== '',
    MapView: InitializedMap,
    openMapsApp: (address, coordinates) => Linking.openURL(buildMapsAppUrl(address, coordinates)),
  };
}
