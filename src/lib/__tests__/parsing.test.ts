import { parseCoordinates } from '../coordinates';
import { parseMoney } from '../money';

test.each([
  ['1500', 1500],
  ['$1,500.50', 1500.5],
  ['1,500', 1500],
  ['1500,5', 1500.5],
  ['0', 0],
])('parseMoney reads %s', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

test.each(['', '-5', '1.500', '1,50,0', '1e3', '1000000000000'])(
  'parseMoney rejects "%s"',
  (text) => {
    expect(parseMoney(text)).toBeUndefined();
  },
);

test.each(['44.52, -89.57', '(44.52,-89.57)', '44.52 −89.57', '44.52° N, 89.57° W'])(
  'parseCoordinates reads %s',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 44.52, lng: -89.57 });
  },
);

test.each(['91.0, 10.0', '10.0, 181.0', '44,52', '44.52', '-44.52 N, 89.57 W'])(
  'parseCoordinates rejects %s',
  (text) => {
    expect(parseCoordinates(text)).toBeUndefined();
  },
);
