/** The geometry of the photo viewer. Its functions are worklets, which run on the UI thread. */

import type { Point, Size } from './geometry';

/** `x` and `y` are the offset of the image's center from the viewport's. */
export type ZoomTransform = Point & { scale: number };

const MAX_SCALE = 8;

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** Keeps the pixel under `origin` in place. `origin` is measured from the viewport's center. */
export function scaleAroundPoint(
  transform: ZoomTransform,
  factor: number,
  origin: Point,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, transform.scale * factor));
  const ratio = scale / transform.scale;
  return {
    scale,
    x: origin.x + (transform.x - origin.x) * ratio,
    y: origin.y + (transform.y - origin.y) * ratio,
  };
}

/** Stops each edge of the image at the viewport's, and centers an axis on which the image fits. */
export function clampTranslation(
  { scale, x, y }: ZoomTransform,
  image: Size,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const pixelSize = scale * Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * pixelSize - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * pixelSize - viewport.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}
