import { drawPng } from '../images';

const PIXELS_PER_UNIT = 10;
const COLORS = {
  paper: 0xffffff,
  floor: 0xf1f5f9,
  wall: 0x1e293b,
  shelf: 0xcbd5e1,
  door: 0x16a34a,
  hazard: 0xdc2626,
  shutoff: 0xf59e0b,
  hydrant: 0x2563eb,
};

type Rectangle = [
  color: keyof typeof COLORS,
  left: number,
  top: number,
  width: number,
  height: number,
];

/** A store with a stockroom and an office at the rear. Later rectangles cover earlier ones. */
const RECTANGLES: Rectangle[] = [
  ['wall', 12, 14, 116, 68],
  ['floor', 13, 15, 70, 20],
  ['floor', 84, 15, 24, 20],
  ['floor', 109, 15, 18, 20],
  ['floor', 13, 36, 114, 45],
  ...[58, 92, 114].map((left): Rectangle => ['floor', left, 35, 8, 1]),
  ...[22, 36, 50, 64, 78].map((left): Rectangle => ['shelf', left, 43, 5, 28]),
  ...[17, 20, 23, 26, 29].map((top): Rectangle => ['shelf', 111, top, 14, 1]),
  ['shelf', 98, 66, 22, 5],
  ['door', 62, 80, 14, 3],
  ['door', 58, 13, 9, 3],
  ['door', 11, 54, 3, 8],
  ['hazard', 16, 18, 18, 6],
  ['hazard', 88, 6, 16, 6],
  ['shutoff', 129, 40, 3, 4],
  ['shutoff', 129, 47, 3, 4],
  ['hydrant', 5, 87, 4, 4],
];

export function drawFloorPlan() {
  return drawPng(140 * PIXELS_PER_UNIT, 96 * PIXELS_PER_UNIT, (pixelX, pixelY) => {
    const x = pixelX / PIXELS_PER_UNIT;
    const y = pixelY / PIXELS_PER_UNIT;
    const rectangle = RECTANGLES.findLast(
      ([, left, top, width, height]) =>
        x >= left && x < left + width && y >= top && y < top + height,
    );
    return COLORS[rectangle?.[0] ?? 'paper'];
  });
}
