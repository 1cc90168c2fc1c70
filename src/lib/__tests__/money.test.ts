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
