import type { ComponentType, ReactElement } from 'react';

import type { Coordinates } from '@/lib/coordinates';
import type { MapCamera } from '@/lib/map-camera';
import type { ColorScheme } from '@/lib/theme';

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** The fraction of the element's height that lies above `coordinates`. */
  anchorY: number;
  element: ReactElement;
}

export interface MapViewProps {
  /** Null leaves the camera where the user has moved it. */
  camera: MapCamera | null;
  markers: MapMarker[];
  colorScheme: ColorScheme;
  isInteractive: boolean;
  /** The height at the bottom that another view covers. The attribution stays above it. */
  bottomInset: number;
  onPress?: (coordinates: Coordinates) => void;
  onUserMove: () => void;
  onLoadError: () => void;
}

export interface MapAdapter {
  /** False when the build has no access token. `MapView` must not be mounted then. */
  isConfigured: boolean;
  MapView: ComponentType<MapViewProps>;
  /** Shows the address in the phone's own maps app. */
  openMapsApp: (address: string, coordinates: Coordinates | null) => Promise<void>;
}
