import { Fragment } from 'react';
import { View } from 'react-native';

import type { MapAdapter, MapViewProps } from '@/adapters/map';

/** Renders the markers. A test finds it by its label, reads `camera` and fires its events. */
function FakeMapView({ markers, ...props }: MapViewProps) {
  return (
    <View aria-label="Map view" {...props}>
      {markers.map(({ id, element }) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </View>
  );
}

export function createFakeMap(): MapAdapter {
  return { isConfigured: true, MapView: FakeMapView, openMapsApp: jest.fn(async () => {}) };
}
