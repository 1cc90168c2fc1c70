import { parseCoordinates } from '../coordinates';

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
