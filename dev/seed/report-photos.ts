import { drawPng } from '../images';

const WIDTH = 800;
const HEIGHT = 600;
const GROUND_Y = 470;

/** Draws a house in snow with smoke above its chimney. `zoom` moves the camera closer. */
export function drawHousePhoto(zoom: number) {
  return drawPng(WIDTH, HEIGHT, (pixelX, pixelY) => {
    const x = 490 + (pixelX - 490) / zoom;
    const y = 150 + (pixelY - 150) / zoom;
    const isWithin = (left: number, top: number, right: number, bottom: number) =>
      x >= left && x < right && y >= top && y < bottom;

    if (y >= GROUND_Y) return 0xeef2f7;
    if (isWithin(370, 360, 430, GROUND_Y)) return 0x7f1d1d;
    if (isWithin(255, 340, 325, 405) || isWithin(475, 340, 545, 405)) return 0xfde68a;
    if (isWithin(220, 300, 580, GROUND_Y)) return y % 17 < 2 ? 0xb8a88f : 0xd6c7ae;
    if (y < 300 && Math.abs(x - 400) < (y - 170) * 1.65) return 0x3f4856;
    if (isWithin(470, 165, 512, 260)) return y % 10 < 1.5 ? 0x6b2a14 : 0x9a3412;
    const rise = 165 - y;
    const smokeOffset = Math.abs(x - 491 - rise * 0.6 - 9 * Math.sin(rise / 14));
    if (rise > 0 && smokeOffset < 14 - rise / 2.5) return 0xf97316;
    if (rise > 0 && smokeOffset < 16 + rise / 3) return 0x6b7280;
    return 0xb9d3ea;
  });
}
