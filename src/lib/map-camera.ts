/** The Web Mercator projection, with the zoom levels of Mapbox. */

import type { Coordinates } from './coordinates';
import type { Point, Size } from './geometry';

export interface MapCamera extends Coordinates {
  zoom: number;
}

/** A point on the world's square: both axes run from 0 to 1, from the north-west corner. */
type WorldPoint = Point;

const TILE_SIZE = 512;
const MAX_LATITUDE = 85;
const MAX_FIT_ZOOM = 15;
const UNITED_STATES_CAMERA: MapCamera = { lat: 39.8, lng: -98.6, zoom: 2.5 };

/** Keeps a pin's label inside the view. */
const FIT_PADDING: Size = { width: 84, height: 56 };

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function projectCoordinates({ lat, lng }: Coordinates): WorldPoint {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  const radians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (radians * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

function fitAxis(values: number[], viewLength: number, padding: number) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const usableLength = Math.max(viewLength - 2 * padding, padding);
  return { center: (min + max) / 2, zoom: Math.log2(usableLength / (TILE_SIZE * (max - min))) };
}

/** Returns the closest camera that shows all of `targets` in a view of `size`. */
export function fitCamera(targets: Coordinates[], size: Size): MapCamera {
  if (targets.length === 0) return UNITED_STATES_CAMERA;
  const points = targets.map(projectCoordinates);
  const horizontal = fitAxis(
    points.map(({ x }) => x),
    size.width,
    FIT_PADDING.width,
  );
  const vertical = fitAxis(
    points.map(({ y }) => y),
    size.height,
    FIT_PADDING.height,
  );
  return {
    ...unprojectPoint({ x: horizontal.center, y: vertical.center }),
    zoom: Math.max(0, Math.min(horizontal.zoom, vertical.zoom, MAX_FIT_ZOOM)),
  };
}
