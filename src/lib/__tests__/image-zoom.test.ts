import { clampTranslation, IDENTITY_TRANSFORM, scaleAroundPoint } from '../image-zoom';

test('the pixel under the focal point stays in place', () => {
  const { scale, x } = scaleAroundPoint(IDENTITY_TRANSFORM, 3, { x: 50, y: 0 });

  expect(50 * scale + x).toBe(50);
});

test('the image cannot be made smaller than the viewport', () => {
  expect(scaleAroundPoint(IDENTITY_TRANSFORM, 0.5, { x: 50, y: 50 })).toEqual(IDENTITY_TRANSFORM);
});

test('a translation is clamped to the edge of the image, and to 0 on an axis that fits', () => {
  const image = { width: 1600, height: 800 };
  const viewport = { width: 400, height: 800 };

  expect(clampTranslation({ scale: 2, x: 999, y: 999 }, image, viewport)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});
