import { type MouseEvent, type PointerEvent, useRef, useState, type WheelEvent } from 'react';

import type { MapAdapter, MapViewProps } from '@/adapters/map';
import { Text } from '@/components/ui/text';
import { getWorldSize, type MapCamera, projectCoordinates, unprojectPoint } from '@/lib/map-camera';

import { StreetBackdrop } from './street-backdrop';

const DRAG_THRESHOLD = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;
const MAX_ZOOM = 19;

/** Draws the app's markers at their projected positions. Drag to pan, and scroll to zoom. */
function BrowserMapView({
  camera: fittedCamera,
  markers,
  colorScheme,
  isInteractive,
  bottomInset,
  onPress,
  onUserMove,
}: MapViewProps) {
  const [userCamera, setUserCamera] = useState<MapCamera>({ lat: 0, lng: 0, zoom: 0 });
  const camera = fittedCamera ?? userCamera;
  const dragRef = useRef({ x: 0, y: 0, camera, hasMoved: false });
  const center = projectCoordinates(camera);
  const worldSize = getWorldSize(camera.zoom);

  function getCoordinatesAtOffset(origin: MapCamera, offsetX: number, offsetY: number) {
    const { x, y } = projectCoordinates(origin);
    return unprojectPoint({ x: x + offsetX / worldSize, y: y + offsetY / worldSize });
  }

  function moveCamera(changes: Partial<MapCamera>) {
    if (!isInteractive) return;
    setUserCamera({ ...camera, ...changes });
    onUserMove();
  }

  function handlePointerDown({ clientX, clientY }: PointerEvent) {
    dragRef.current = { x: clientX, y: clientY, camera, hasMoved: false };
  }

  function handlePointerMove({ buttons, clientX, clientY }: PointerEvent) {
    const drag = dragRef.current;
    const [offsetX, offsetY] = [drag.x - clientX, drag.y - clientY];
    if (buttons === 0 || Math.hypot(offsetX, offsetY) < DRAG_THRESHOLD) return;
    drag.hasMoved = true;
    moveCamera(getCoordinatesAtOffset(drag.camera, offsetX, offsetY));
  }

  function handleWheel({ deltaY }: WheelEvent) {
    const zoom = camera.zoom - deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL;
    moveCamera({ zoom: Math.max(0, Math.min(MAX_ZOOM, zoom)) });
  }

  function handleClick({ currentTarget, clientX, clientY }: MouseEvent) {
    if (dragRef.current.hasMoved) return;
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onPress?.(
      getCoordinatesAtOffset(camera, clientX - left - width / 2, clientY - top - height / 2),
    );
  }

  return (
    <div
      role="region"
      aria-label="Map"
      style={{
        position: 'absolute',
        inset: 0,
        userSelect: 'none',
        touchAction: isInteractive ? 'none' : 'auto',
        cursor: onPress ? 'pointer' : 'grab',
      }}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onWheel={handleWheel}
      onClick={handleClick}
    >
      <StreetBackdrop camera={camera} colorScheme={colorScheme} />
      <Text className="absolute right-2 text-2xs text-muted" style={{ bottom: bottomInset + 4 }}>
        Preview: streets are not real
      </Text>
      {markers.map(({ id, coordinates, anchorY, element }) => {
        const { x, y } = projectCoordinates(coordinates);
        return (
          <div
            key={id}
            style={{
              position: 'absolute',
              width: 'max-content',
              left: `calc(50% + ${Math.round((x - center.x) * worldSize)}px)`,
              top: `calc(50% + ${Math.round((y - center.y) * worldSize)}px)`,
              transform: `translate(-50%, ${-100 * anchorY}%)`,
            }}
          >
            {element}
          </div>
        );
      })}
    </div>
  );
}

export const browserMap: MapAdapter = {
  isConfigured: true,
  MapView: BrowserMapView,
  openMapsApp: async (address) => window.alert(`On a phone this opens ${address} in the maps app.`),
};
