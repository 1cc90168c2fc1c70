import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, render } from '@testing-library/react-native';
import { Linking, Platform, View } from 'react-native';

import type { MapViewProps } from '@/adapters/map';

import { createNativeMap } from '../map';

jest.mock('@rnmapbox/maps', () => ({
  MapView: jest.fn(({ children }) => children),
  Camera: jest.fn(() => null),
  MarkerView: jest.fn(() => null),
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
}));

const COORDINATES = { lat: 44.5, lng: -89.5 };

async function renderMap(overrides: Partial<MapViewProps> = {}) {
  const map = createNativeMap('pk.test');
  const handlers = { onPress: jest.fn(), onUserMove: jest.fn(), onLoadError: jest.fn() };
  render(
    <map.MapView
      isInteractive
      camera={{ ...COORDINATES, zoom: 14 }}
      markers={[{ id: 'incident', coordinates: COORDINATES, anchorY: 0.5, element: <View /> }]}
      colorScheme="light"
      bottomInset={0}
      {...handlers}
      {...overrides}
    />,
  );
  await act(async () => {});
  return { ...handlers, nativeProps: MapView.mock.lastCall?.[0] };
}

beforeEach(() => jest.clearAllMocks());

test.each([undefined, ''])('the token %p leaves the map unconfigured', (token) => {
  expect(createNativeMap(token).isConfigured).toBe(false);
});

test('the native view is not mounted before the token is set', async () => {
  setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  await renderMap();

  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(MapView).not.toHaveBeenCalled();
});

test('a failure to set the token is a load error', async () => {
  setAccessToken.mockRejectedValueOnce(new Error('the native module is unavailable'));

  expect((await renderMap()).onLoadError).toHaveBeenCalled();
});

test('telemetry is disabled', async () => {
  await renderMap();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the camera and the markers get the longitude first', async () => {
  await renderMap();

  expect(Camera.mock.lastCall[0]).toMatchObject({ centerCoordinate: [-89.5, 44.5], zoomLevel: 14 });
  expect(MarkerView.mock.lastCall[0]).toMatchObject({
    coordinate: [-89.5, 44.5],
    allowOverlap: true,
  });
});

test('a null camera sets no position', async () => {
  await renderMap({ camera: null });

  expect(Camera.mock.lastCall[0].centerCoordinate).toBeUndefined();
});

test('a press reports its coordinates', async () => {
  const { nativeProps, onPress } = await renderMap();

  nativeProps.onPress({ geometry: { coordinates: [-89.5, 44.5] } });

  expect(onPress).toHaveBeenCalledWith(COORDINATES);
});

test.each([true, false])(
  'only a gesture counts as a user move (gesture: %s)',
  async (isGestureActive) => {
    const { nativeProps, onUserMove } = await renderMap();

    nativeProps.onCameraChanged({ gestures: { isGestureActive } });

    expect(onUserMove).toHaveBeenCalledTimes(Number(isGestureActive));
  },
);

test('a loading error is reported only until the map has loaded', async () => {
  const { nativeProps, onLoadError } = await renderMap();

  nativeProps.onMapLoadingError();
  nativeProps.onDidFinishLoadingMap();
  nativeProps.onMapLoadingError();

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

test.each([
  [null, { ios: 'maps://?q=A%26B%20%28rear%29', android: 'geo:0,0?q=A%26B%20%28rear%29' }],
  [
    COORDINATES,
    {
      ios: 'maps://?q=A%26B%20%28rear%29&ll=44.5,-89.5',
      android: 'geo:0,0?q=44.5,-89.5(A%26B%20%28rear%29)',
    },
  ],
])("openMapsApp uses the platform's URL scheme with coordinates %j", async (coordinates, urls) => {
  await createNativeMap().openMapsApp('A&B (rear)', coordinates);

  expect(Linking.openURL).toHaveBeenCalledWith(urls[Platform.OS]);
});
